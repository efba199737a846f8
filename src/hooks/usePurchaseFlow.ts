import { useState } from "react";

import {
  isRetryable,
  type PurchaseAction,
  type PurchaseResult,
} from "@/src/services/billing/createPurchaseServices";

import { usePendingPurchaseAction, useProduct, useRequestPurchase } from "./usePurchase";
import { useServices } from "./useServices";

type Outcome = PurchaseResult & { action: PurchaseAction };

/** The steps of the Unlock screen: the connection check, the parental gate, the store and Retry. */
export function usePurchaseFlow() {
  const { getNetworkState } = useServices().device;
  const { productResult, refetchProduct } = useProduct();
  const requestPurchase = useRequestPurchase();
  const pendingAction = usePendingPurchaseAction();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isGateOpen, setIsGateOpen] = useState(false);

  async function runAction(action: PurchaseAction) {
    setOutcome(null);
    setOutcome({ ...(await requestPurchase(action)), action });
  }

  async function startBuying() {
    const { isConnected } = await getNetworkState();
    if (isConnected === false) {
      setOutcome({ status: "error", reason: "connection", action: "buy" });
      return;
    }
    if (productResult?.status !== "success") refetchProduct();
    setOutcome(null);
    setIsGateOpen(true);
  }

  function passGate() {
    setIsGateOpen(false);
    void runAction("buy");
  }

  const restorePurchase = () => void runAction("restore");
  const isUnavailable = productResult?.status === "error" && productResult.reason === "unavailable";
  const errorReason = outcome?.status === "error" ? outcome.reason : null;
  // A purchase that was paid for but not saved is restored, never bought again.
  const isRetryRestore = outcome?.action === "restore" || errorReason === "notSaved";

  return {
    price: productResult?.status === "success" ? productResult.product.displayPrice : null,
    isLoadingPrice: productResult === undefined,
    isUnavailable,
    pendingAction,
    isCancelled: outcome?.status === "cancelled",
    errorReason,
    canRetry: errorReason !== null && isRetryable(errorReason),
    isGateOpen,
    buyBook: () => void startBuying(),
    restorePurchase,
    retryAction: isRetryRestore ? restorePurchase : () => void startBuying(),
    passGate,
    cancelGate: () => setIsGateOpen(false),
  };
}

export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;
