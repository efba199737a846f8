import { hash } from "node:crypto";
import { OpenAPIHono } from "@hono/zod-openapi";
import { DrizzleQueryError, sql } from "drizzle-orm";
import { cors } from "hono/cors";
import type { Logger } from "pino";
import { createCachedAudioLoader } from "../catalogue/audioCache.ts";
import { findAudioBytes, listLessons } from "../catalogue/queries.ts";
import type { Database } from "../database/connection.ts";
import { createErrorResponse } from "./errors.ts";
import { getAudioRoute, getHealthRoute, listLessonsRoute } from "./routes.ts";
import { throttleRequests } from "./throttleRequests.ts";

const REQUESTS_PER_ITERATION = 2;

type Dependencies = { database: Database; logger: Logger; audioCacheByteLimit: number };

export function createApp({ database, logger, audioCacheByteLimit }: Dependencies) {
  const loadAudio = createCachedAudioLoader(
    (id) => findAudioBytes(database, id),
    audioCacheByteLimit,
  );

  const app = new OpenAPIHono({
    defaultHook: (result, context) => {
      if (result.success) return;
      const messages = result.error.issues.map(
        ({ path, message }) => `${path.join(".")}: ${message}`,
      );
      return createErrorResponse(context, "invalid_request", messages.join("; "));
    },
  });

  app.use(async (context, next) => {
    const startMs = performance.now();
    await next();
    const { method, path } = context.req;
    const durationMs = Math.round(performance.now() - startMs);
    logger.info({ method, path, status: context.res.status, durationMs }, "Request handled");
  });
  app.use(throttleRequests(REQUESTS_PER_ITERATION));

  // cors() answers only preflights: on a GET it makes Hono copy the audio file for each request.
  app.options("*", cors({ allowMethods: ["GET", "HEAD"] }));
  app.use(async (context, next) => {
    await next();
    context.res.headers.set("Access-Control-Allow-Origin", "*");
  });

  app.openapi(listLessonsRoute, async (context) => {
    const lessons = await listLessons(database);
    return context.json(lessons, 200, {
      "Cache-Control": "public, max-age=60",
      // Without this header, etag() clones the response and hashes it as a stream.
      ETag: `"${hash("sha256", JSON.stringify(lessons))}"`,
    });
  });

  app.openapi(getAudioRoute, async (context) => {
    const { audioKey } = context.req.valid("param");
    const { v: audioVersion } = context.req.valid("query");
    const bytes = await loadAudio({ audioKey, audioVersion });
    if (!bytes) {
      const message = `audioKey "${audioKey}" has no published audioVersion ${audioVersion}`;
      return createErrorResponse(context, "not_found", message);
    }
    return context.body(bytes, 200, {
      "Content-Type": "audio/mpeg",
      "Content-Length": String(bytes.byteLength),
      "Cache-Control": "public, max-age=31536000, immutable, no-transform",
    });
  });

  app.openapi(getHealthRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ database: "reachable" as const }, 200, { "Cache-Control": "no-store" });
  });

  app.notFound((context) => {
    const { method, path } = context.req;
    return createErrorResponse(context, "not_found", `No route matches ${method} ${path}`);
  });

  app.onError((error, context) => {
    // Every query is fixed and its parameters are validated, so only the database can fail it.
    if (error instanceof DrizzleQueryError) {
      logger.error({ err: error.cause }, "Database query failed");
      return createErrorResponse(context, "database_unavailable", "The database is unavailable");
    }
    logger.error({ err: error }, "Request failed");
    return createErrorResponse(context, "internal_error", "Internal server error");
  });

  return app;
}
