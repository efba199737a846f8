import { expect, onTestFinished, test, vi } from "vitest";
import { loadConfig, parseConfig } from "../config.ts";

const environment = {
  DATABASE_URL: "postgres://oriole:secret@127.0.0.1:5432/oriole",
  PORT: "8080",
  LOG_LEVEL: "warn",
  AUDIO_CACHE_MB: "2",
};

test("converts the variables to typed values", () => {
  expect(parseConfig(environment)).toEqual({
    databaseUrl: environment.DATABASE_URL,
    port: 8080,
    logLevel: "warn",
    audioCacheByteLimit: 2_097_152,
  });
});

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "oriole"],
  ["DATABASE_URL", "mysql://127.0.0.1/oriole"],
  ["DATABASE_URL", "postgres://127.0.0.1:5432"],
  ["PORT", ""],
  ["PORT", "http"],
  ["PORT", "65536"],
  ["LOG_LEVEL", "verbose"],
  ["AUDIO_CACHE_MB", "0"],
])("names %s in the error when its value is %j", (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
});

test("prefers the process environment to the env files", () => {
  vi.stubEnv("PORT", "8081");
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(loadConfig().port).toBe(8081);
});
