import { getBundledBookSource } from "@/src/data/bundledBook";
import { createI18n } from "@/src/i18n/createI18n";
import { createAppServices } from "@/src/services/createAppServices";

import { createMemoryKeyValueStorage, openMemoryConnection } from "./memoryStorage";

export async function createTestDevice(overrides = {}) {
  const connection = await openMemoryConnection();
  let idCount = 0;
  return {
    openSqlConnection: async () => connection,
    keyValueStorage: createMemoryKeyValueStorage(),
    getTime: () => Date.now(),
    getRandom: () => Math.random(),
    createId: () => `id-${++idCount}`,
    getLanguageCode: () => "en",
    ...overrides,
  };
}

/** The app's real services and book, on in-memory doubles of the device. */
export async function createTestServices({ dependencies = {}, device = {} } = {}) {
  const i18n = createI18n("en");
  const services = await createAppServices(
    { apiUrl: "http://127.0.0.1", bookSource: getBundledBookSource(), ...dependencies },
    await createTestDevice(device),
    i18n,
  );
  return { ...services, i18n };
}
