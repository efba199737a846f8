import { hash } from "node:crypto";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { z } from "zod";

import type { components } from "@/src/api/generated/schema";
import type { Lesson } from "@/src/domain/content";

import { createSilentMp3 } from "./silence";

type CatalogueLesson = components["schemas"]["CatalogueLesson"];
type ErrorBody = components["schemas"]["ErrorBody"];

type Dependencies = {
  lessons: Pick<Lesson, "id" | "audioKey" | "timingHash" | "durationMs">[];
  sleep: (delayMs: number) => Promise<void>;
};

/** Above every real version, so that the app never takes cached silence for real audio. */
const STUB_VERSION_OFFSET = 1_000_000;
const MAX_DELAY_MS = 600_000;
const ERROR_CODE_BY_STATUS = { 404: "not_found", 500: "internal_error" } as const;

const faultsSchema = z.strictObject({
  delayMs: z.coerce.number().min(0).max(MAX_DELAY_MS).optional(),
  status: z.coerce
    .number()
    .pipe(z.literal([404, 500]))
    .optional(),
});

export function createStubApp({ lessons, sleep }: Dependencies) {
  const silence = createSilentMp3(Math.max(...lessons.map((lesson) => lesson.durationMs)));
  const catalogue = lessons.map(({ id, audioKey, timingHash }): CatalogueLesson => ({
    id,
    audioKey,
    // The length determines the bytes, so different bytes always have a different version.
    audioVersion: STUB_VERSION_OFFSET + silence.length,
    sha256: hash("sha256", silence),
    timingHash,
  }));
  let faults: z.infer<typeof faultsSchema> = {};

  const app = new Hono().use(cors());

  // Registered before the fault middleware, so that a fault can always be cleared.
  app.get("/health", (context) => context.json({ faults }));
  app.put("/faults", (context) => {
    const result = faultsSchema.safeParse(context.req.query());
    if (!result.success) {
      return context.json(createErrorBody("invalid_request", z.prettifyError(result.error)), 400);
    }
    faults = result.data;
    return context.json(faults);
  });

  app.use(async (context, next) => {
    const { delayMs, status } = faults;
    context.header("Cache-Control", "no-store");
    if (delayMs) await sleep(delayMs);
    if (!status) return next();
    const message = `Simulated status ${status}`;
    return context.json(createErrorBody(ERROR_CODE_BY_STATUS[status], message), status);
  });

  app.get("/lessons", (context) => context.json(catalogue));
  app.get("/audio/:audioKey", (context) =>
    context.body(silence, 200, { "Content-Type": "audio/mpeg" }),
  );

  return app;
}

function createErrorBody(code: ErrorBody["error"]["code"], message: string): ErrorBody {
  return { error: { code, message } };
}
