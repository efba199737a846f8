export type Product = {
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
};

export type BillingErrorReason = "connection" | "unavailable" | "nothingToRestore" | "failed";

export type BillingResult<Payload = unknown> =
  | ({ status: "success" } & Payload)
  | { status: "cancelled" }
  | { status: "error"; reason: BillingErrorReason };

/** The store's one non-consumable product, which unlocks the book. No method rejects. */
export type BillingService = {
  getProduct: () => Promise<BillingResult<{ product: Product }>>;
  buy: () => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
};
