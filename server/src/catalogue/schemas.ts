import { z } from "@hono/zod-openapi";

const POSTGRESQL_INTEGER_MAX = 2_147_483_647;

/** An `audioKey` is both a file name and a URL path segment. */
export const audioKeySchema = z
  .string()
  .max(100)
  .regex(/^[a-z0-9][a-z0-9_-]*$/, "expected lowercase letters, digits, hyphens and underscores")
  .openapi({ example: "height-chart" });

export const audioVersionSchema = z.int().min(1).max(POSTGRESQL_INTEGER_MAX);

export const catalogueLessonSchema = z
  .object({
    id: z.string().min(1),
    audioKey: audioKeySchema,
    audioVersion: audioVersionSchema,
    sha256: z
      .string()
      .regex(/^[0-9a-f]{64}$/, "expected 64 lowercase hexadecimal digits")
      .openapi({ description: "Hexadecimal SHA-256 digest of the audio file of `audioVersion`." }),
    timingHash: z
      .string()
      .min(1)
      .openapi({ description: "Digest of the sentence and word timings that the audio matches." }),
  })
  .openapi("CatalogueLesson");

export type CatalogueLesson = z.infer<typeof catalogueLessonSchema>;
export type AudioFileId = Pick<CatalogueLesson, "audioKey" | "audioVersion">;
