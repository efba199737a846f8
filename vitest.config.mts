import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

/** The content CLI's tests. The app's tests run in Jest. */
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  // Some tests run the speech synthesisers.
  test: { include: ["**/__tests__/**/*.test.ts"], testTimeout: 60_000, hookTimeout: 60_000 },
});
