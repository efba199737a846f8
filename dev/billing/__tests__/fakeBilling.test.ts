import { createMemoryKeyValueStorage } from "@/src/testFixtures/memoryStorage";

import { createFakeBilling } from "../fakeBilling";

function createBilling({ isConnected = true, ...options } = {}) {
  return createFakeBilling({
    options: { product: "success", buy: "success", delayMs: 0, ...options },
    storage: createMemoryKeyValueStorage(),
    getNetworkState: async () => ({ isConnected }),
  });
}

// Each call resolves from a timeout.
jest.useRealTimers();

test.each(["getProduct", "buy", "restore"])("%s gives a connection error offline", async (name) => {
  const billing = createBilling({ isConnected: false });

  expect(await billing[name]()).toEqual({ status: "error", reason: "connection" });
});

test("restores an earlier purchase", async () => {
  const billing = createBilling();
  await billing.buy();

  expect(await billing.restore()).toEqual({ status: "success" });
});

test("has nothing to restore after a cancelled purchase", async () => {
  const billing = createBilling({ buy: "cancelled" });
  await billing.buy();

  expect(await billing.restore()).toEqual({ status: "error", reason: "nothingToRestore" });
});
