import path from "node:path";
import dotenv from "dotenv";
import { z } from "zod";

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "..");
const BYTES_PER_MB = 1024 * 1024;

const integerSchema = z.string().regex(/^\d+$/, "expected an integer").transform(Number);

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: "expected a postgres:// URL", abort: true })
    .refine((url) => new URL(url).pathname.length > 1, "expected a database name in the URL path"),
  PORT: integerSchema.pipe(z.number().max(65_535)),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]),
  AUDIO_CACHE_MB: integerSchema.pipe(z.int().min(1)),
});

export type Config = ReturnType<typeof parseConfig>;

export function parseConfig(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    port: result.data.PORT,
    logLevel: result.data.LOG_LEVEL,
    audioCacheByteLimit: result.data.AUDIO_CACHE_MB * BYTES_PER_MB,
  };
}

/** Precedence: the process environment, then .env, then .env.example. */
export function loadConfig(): Config {
  const environment = { ...process.env };
  dotenv.config({
    path: [".env", ".env.example"].map((fileName) => path.join(SERVER_DIRECTORY, fileName)),
    processEnv: environment,
    quiet: true,
  });
  return parseConfig(environment);
}
