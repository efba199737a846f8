import * as z from "zod/mini";

import { getQueryParameter } from "../getQueryParameter";

const resultNameSchema = z.enum([
  "success",
  "cancelled",
  "error",
  "connection",
  "unavailable",
  "nothingToRestore",
]);

const optionsSchema = z.object({
  product: z._default(resultNameSchema, "success"),
  buy: z._default(resultNameSchema, "success"),
  /** Without a value, a restore succeeds exactly when an earlier purchase did. */
  restore: z.optional(resultNameSchema),
  delayMs: z._default(z.coerce.number(), 800),
});

export type FakeResultName = z.infer<typeof resultNameSchema>;
export type FakeBillingOptions = z.infer<typeof optionsSchema>;

export function getFakeBillingOptions(): FakeBillingOptions {
  return optionsSchema.parse({
    product: getQueryParameter("billingProduct") ?? process.env.EXPO_PUBLIC_BILLING_PRODUCT,
    buy: getQueryParameter("billingBuy") ?? process.env.EXPO_PUBLIC_BILLING_BUY,
    restore: getQueryParameter("billingRestore") ?? process.env.EXPO_PUBLIC_BILLING_RESTORE,
    delayMs: getQueryParameter("billingDelayMs") ?? process.env.EXPO_PUBLIC_BILLING_DELAY_MS,
  });
}
