import { EmptyAdBanner } from "@/src/components/ads/EmptyAdBanner";
import { getBundledBookSource } from "@/src/data/bundledBook";
import { createI18n } from "@/src/i18n/createI18n";
import { createUnavailableBilling } from "@/src/services/billing/unavailableBilling";
import { createAppServices } from "@/src/services/createAppServices";

import { createMemoryKeyValueStorage, openMemoryConnection } from "./memoryStorage";
import { createAudioDouble } from "./playback/audioDouble";
import { createAudioServerDouble } from "./playback/audioServerDouble";
import { createMemoryAudioFileStore } from "./playback/memoryAudioFileStore";

async function createTestDevice(overrides = {}) {
  const connection = await openMemoryConnection();
  let idCount = 0;
  return {
    openSqlConnection: async () => connection,
    keyValueStorage: createMemoryKeyValueStorage(),
    getTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    getRandom: () => Math.random(),
    createId: () => `id-${++idCount}`,
    getLanguageCode: () => "en",
    ...overrides,
  };
}

/** The app's real services and book, on in-memory doubles of the device. */
export async function createTestServices({
  dependencies = {},
  device = {},
  platform = "ios",
} = {}) {
  const i18n = createI18n("en");
  const { bookSource = getBundledBookSource(), audioFileStore = createMemoryAudioFileStore() } =
    dependencies;
  const audio = createAudioDouble({ platform, readUri: audioFileStore.readUri });
  const server = createAudioServerDouble(bookSource.lessons);
  const services = await createAppServices(
    {
      apiUrl: "http://127.0.0.1",
      bookSource,
      audioFileStore,
      billing: createUnavailableBilling(),
      AdBanner: EmptyAdBanner,
      ...dependencies,
    },
    await createTestDevice({ ...audio.deviceApis, ...server.deviceApis, ...device }),
    i18n,
  );
  return { ...services, i18n, doubles: { audio, server, audioFileStore } };
}
