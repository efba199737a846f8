import * as v from "valibot";

import { getQueryParameter } from "../getQueryParameter";

const resultNameSchema = v.picklist([
  "success",
  "cancelled",
  "error",
  "connection",
  "unavailable",
  "nothingToRestore",
]);

const optionsSchema = v.object({
  product: v.optional(resultNameSchema, "success"),
  buy: v.optional(resultNameSchema, "success"),
  /** Without a value, a restore succeeds exactly when an earlier purchase did. */
  restore: v.optional(resultNameSchema),
  delayMs: v.pipe(v.optional(v.string(), "800"), v.toNumber()),
});

export type FakeResultName = v.InferOutput<typeof resultNameSchema>;
export type FakeBillingOptions = v.InferOutput<typeof optionsSchema>;

export function getFakeBillingOptions(): FakeBillingOptions {
  return v.parse(optionsSchema, {
    product: getQueryParameter("billingProduct") ?? process.env.EXPO_PUBLIC_BILLING_PRODUCT,
    buy: getQueryParameter("billingBuy") ?? process.env.EXPO_PUBLIC_BILLING_BUY,
    restore: getQueryParameter("billingRestore") ?? process.env.EXPO_PUBLIC_BILLING_RESTORE,
    delayMs: getQueryParameter("billingDelayMs") ?? process.env.EXPO_PUBLIC_BILLING_DELAY_MS,
  });
}
