import { createRoute, z } from "@hono/zod-openapi";
import { etag } from "hono/etag";
import { audioKeySchema, audioVersionSchema, catalogueLessonSchema } from "../catalogue/schemas.ts";
import { errorBodySchema } from "./errors.ts";

function describeJsonResponse<Schema extends z.ZodType>(description: string, schema: Schema) {
  return { description, content: { "application/json": { schema } } };
}

const databaseUnavailableResponse = describeJsonResponse(
  "The database is unavailable.",
  errorBodySchema,
);

// One spelling for each version (no "01", "1.0" or "1e0"), so that a CDN stores each file once.
const versionParameterSchema = z
  .string()
  .regex(/^[1-9]\d*$/, "expected a positive decimal integer")
  .transform(Number)
  .pipe(audioVersionSchema)
  .openapi({ type: "integer", minimum: 1, description: "The audioVersion to download." });

export const listLessonsRoute = createRoute({
  method: "get",
  path: "/lessons",
  operationId: "listLessons",
  summary: "List the lessons in book order, each with its current audio version",
  middleware: [etag()],
  responses: {
    200: describeJsonResponse("The catalogue, with an ETag.", z.array(catalogueLessonSchema)),
    304: { description: "The catalogue still matches If-None-Match." },
    503: databaseUnavailableResponse,
  },
});

export const getAudioRoute = createRoute({
  method: "get",
  path: "/audio/{audioKey}",
  operationId: "getAudio",
  summary: "Download one published version of a lesson's audio",
  request: {
    params: z.object({ audioKey: audioKeySchema }),
    query: z.object({ v: versionParameterSchema }),
  },
  responses: {
    200: {
      description: "The MP3 file. Its bytes never change.",
      content: { "audio/mpeg": { schema: { type: "string", format: "binary" } } },
    },
    400: describeJsonResponse("audioKey or v is malformed.", errorBodySchema),
    404: describeJsonResponse("This audioKey and version are not published.", errorBodySchema),
    503: databaseUnavailableResponse,
  },
});

export const getHealthRoute = createRoute({
  method: "get",
  path: "/health",
  operationId: "getHealth",
  summary: "Report whether the database is reachable",
  responses: {
    200: describeJsonResponse(
      "The database is reachable.",
      z.object({ database: z.literal("reachable") }).openapi("Health"),
    ),
    503: databaseUnavailableResponse,
  },
});
