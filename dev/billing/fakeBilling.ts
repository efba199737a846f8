import { delay } from "es-toolkit/promise/delay";

import type { BillingResult, BillingService } from "@/src/services/billing/billingService";
import type { KeyValueStorage } from "@/src/storage/settingsRepository";

import type { FakeBillingOptions, FakeResultName } from "./fakeBillingOptions";

const OWNERSHIP_KEY = "fake-billing/isOwned";
const PRODUCT = { displayPrice: "¥30.00" };

const RESULTS: Record<FakeResultName, BillingResult> = {
  success: { status: "success" },
  cancelled: { status: "cancelled" },
  error: { status: "error", reason: "failed" },
  connection: { status: "error", reason: "connection" },
  unavailable: { status: "error", reason: "unavailable" },
  nothingToRestore: { status: "error", reason: "nothingToRestore" },
};

type Dependencies = {
  options: FakeBillingOptions;
  /** Stands for the buyer's store account. */
  storage: KeyValueStorage;
  getNetworkState: () => Promise<{ isConnected?: boolean }>;
};

export function createFakeBilling(dependencies: Dependencies): BillingService {
  const { options, storage, getNetworkState } = dependencies;

  async function getResult(resultName: FakeResultName): Promise<BillingResult> {
    const { isConnected } = await getNetworkState();
    return RESULTS[isConnected === false ? "connection" : resultName];
  }

  return {
    async getProduct() {
      const result = await getResult(options.product);
      await delay(options.delayMs);
      return result.status === "success" ? { ...result, product: PRODUCT } : result;
    },

    async buy() {
      const result = await getResult(options.buy);
      // A store charges before it answers, so an app that is killed during the delay must restore.
      if (result.status === "success") await storage.multiSet([[OWNERSHIP_KEY, "true"]]);
      await delay(options.delayMs);
      return result;
    },

    async restore() {
      const isOwned = (await storage.getItem(OWNERSHIP_KEY)) !== null;
      const result = await getResult(options.restore ?? (isOwned ? "success" : "nothingToRestore"));
      await delay(options.delayMs);
      return result;
    },
  };
}
