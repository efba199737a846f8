import { defineConfig } from "@playwright/test";
import { createBaseConfig } from "./e2e/support/createBaseConfig";

export default defineConfig(createBaseConfig(), {
  testDir: "e2e",
  outputDir: "artifacts/e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: { screenshot: "only-on-failure" },
});
