import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { BillingResult, Product } from "@/src/services/billing/billingService";
import type { PurchaseAction, PurchaseResult } from "@/src/services/billing/createPurchaseServices";

import { useServices } from "./useServices";

type ProductQuery = {
  /** Undefined while the store has not answered. */
  productResult: BillingResult<{ product: Product }> | undefined;
  refetchProduct: () => void;
};

/** Asks the store each time the calling screen opens, because a price can change. */
export function useProduct(): ProductQuery {
  const { data, refetch } = useQuery({
    queryKey: ["product"],
    queryFn: useServices().purchases.getProduct,
    gcTime: 0,
  });
  return { productResult: data, refetchProduct: () => void refetch() };
}

export function usePendingPurchaseAction(): PurchaseAction | null {
  return useStore(useServices().purchaseStore, (state) => state.pendingAction);
}

export function useRequestPurchase(): (action: PurchaseAction) => Promise<PurchaseResult> {
  return useServices().purchases.requestPurchase;
}
