import { createStore } from "zustand/vanilla";

import type { SettingsStore } from "@/src/stores/settingsStore";

import type { BillingErrorReason, BillingService } from "./billingService";

export type PurchaseAction = "buy" | "restore";

/** "notSaved": the store confirmed the purchase, but `unlocked` could not be written. */
export type PurchaseErrorReason = BillingErrorReason | "notSaved";

export type PurchaseResult =
  | { status: "success" }
  | { status: "cancelled" }
  | { status: "error"; reason: PurchaseErrorReason };

type Dependencies = { billing: BillingService; settingsStore: SettingsStore };

export function isRetryable(reason: PurchaseErrorReason): boolean {
  return reason !== "nothingToRestore" && reason !== "unavailable";
}

/** A request belongs to the service, so its success is saved even if the screen has closed. */
export function createPurchaseServices({ billing, settingsStore }: Dependencies) {
  const purchaseStore = createStore<{ pendingAction: PurchaseAction | null }>(() => ({
    pendingAction: null,
  }));
  let pendingRequest: Promise<PurchaseResult> | null = null;

  async function requestAndSave(action: PurchaseAction): Promise<PurchaseResult> {
    const result = await billing[action]();
    if (result.status !== "success") return result;
    try {
      await settingsStore.getState().updateSettings({ unlocked: true });
      return result;
    } catch (error) {
      console.warn(`Saving unlocked failed after a successful "${action}"`, error);
      return { status: "error", reason: "notSaved" };
    }
  }

  /** A call during a pending request joins that request, so a double tap buys once. */
  function requestPurchase(action: PurchaseAction): Promise<PurchaseResult> {
    if (pendingRequest) return pendingRequest;
    purchaseStore.setState({ pendingAction: action });
    pendingRequest = requestAndSave(action).finally(() => {
      pendingRequest = null;
      purchaseStore.setState({ pendingAction: null });
    });
    return pendingRequest;
  }

  return { purchaseStore, purchases: { getProduct: billing.getProduct, requestPurchase } };
}
