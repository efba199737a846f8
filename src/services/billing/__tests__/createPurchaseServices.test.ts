import { createSettingsRepository } from "@/src/storage/settingsRepository";
import { loadSettingsStore } from "@/src/stores/settingsStore";
import { buildBillingError, createBillingDouble } from "@/src/testFixtures/billingDouble";
import { createMemoryKeyValueStorage } from "@/src/testFixtures/memoryStorage";

import { createPurchaseServices } from "../createPurchaseServices";

async function createPurchases(storedSettings = {}) {
  const billing = createBillingDouble();
  const storage = createMemoryKeyValueStorage(storedSettings);
  const repository = createSettingsRepository(storage);
  const settingsStore = await loadSettingsStore(repository);
  const { requestPurchase } = createPurchaseServices({ billing, settingsStore }).purchases;
  const readUnlocked = async () => (await repository.loadSettings()).unlocked;
  return { billing, storage, requestPurchase, readUnlocked };
}

test.each(["buy", "restore"])("saves the unlock after a successful %s", async (action) => {
  const { requestPurchase, readUnlocked } = await createPurchases();

  await requestPurchase(action);

  expect(await readUnlocked()).toBe(true);
});

test.each([{ status: "cancelled" }, buildBillingError("failed")])(
  "stays locked when the store answers %j",
  async (result) => {
    const { billing, requestPurchase, readUnlocked } = await createPurchases();
    billing.buy.mockResolvedValue(result);

    await requestPurchase("buy");

    expect(await readUnlocked()).toBe(false);
  },
);

test("buys once for two simultaneous requests", async () => {
  const { billing, requestPurchase } = await createPurchases();

  await Promise.all([requestPurchase("buy"), requestPurchase("buy")]);

  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test("keeps an unlocked book unlocked when a restore finds nothing", async () => {
  const { billing, requestPurchase, readUnlocked } = await createPurchases({
    "settings/unlocked": "true",
  });
  billing.restore.mockResolvedValue(buildBillingError("nothingToRestore"));

  await requestPurchase("restore");

  expect(await readUnlocked()).toBe(true);
});

test("reports a paid purchase that could not be saved", async () => {
  const { storage, requestPurchase } = await createPurchases();
  jest.spyOn(storage, "multiSet").mockRejectedValue(new Error("disk full"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  expect(await requestPurchase("buy")).toEqual(buildBillingError("notSaved"));
});
