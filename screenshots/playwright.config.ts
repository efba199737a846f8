import { defineConfig } from "@playwright/test";

import { createBaseConfig } from "../e2e/support/createBaseConfig";

export default defineConfig(createBaseConfig(), {
  testDir: ".",
  testMatch: process.env.ALL_SCREENS === "1" ? "allScreens.spec.ts" : "readme.spec.ts",
  outputDir: "../artifacts/screenshot-tests",
  fullyParallel: true,
  timeout: 600_000,
  use: { actionTimeout: 30_000, screenshot: "only-on-failure" },
});
