import type { BillingService } from "./billingService";

/** The billing service of a build that is connected to no store. */
export function createUnavailableBilling(): BillingService {
  const reportUnavailable = async () => ({ status: "error", reason: "unavailable" }) as const;
  return { getProduct: reportUnavailable, buy: reportUnavailable, restore: reportUnavailable };
}
