import { z } from "@hono/zod-openapi";
import type { Context } from "hono";

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  not_found: 404,
  internal_error: 500,
  database_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
      message: z.string(),
    }),
  })
  .openapi("ErrorBody");

export function createErrorResponse<Code extends ErrorCode>(
  context: Context,
  code: Code,
  message: string,
) {
  // A CDN must not store the 404 of a version that is published a moment later.
  return context.json({ error: { code, message } }, STATUS_BY_ERROR_CODE[code], {
    "Cache-Control": "no-store",
  });
}
