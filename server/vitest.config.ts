import { defineConfig } from "vitest/config";

export default defineConfig({
  // CREATE DATABASE and DROP DATABASE wait for disk writes, which are slow on a busy machine.
  test: { testTimeout: 30_000, hookTimeout: 60_000, expect: { poll: { timeout: 10_000 } } },
});
