import type { i18n as I18n } from "i18next";

import type { AppDependencies } from "@/src/dependencies";
import { createBook } from "@/src/domain/book";
import { createDictionary } from "@/src/domain/dictionary";
import { resolveLanguage } from "@/src/i18n/createI18n";
import { createAttemptRepository } from "@/src/storage/attemptRepository";
import { createFavouriteRepository } from "@/src/storage/favouriteRepository";
import { createNewWordRepository } from "@/src/storage/newWordRepository";
import { createProgressRepository } from "@/src/storage/progressRepository";
import { createSettingsRepository } from "@/src/storage/settingsRepository";
import { loadSettingsStore } from "@/src/stores/settingsStore";
import { createToastStore } from "@/src/stores/toastStore";

import { createPurchaseServices } from "./billing/createPurchaseServices";
import { createQueryClient } from "./createQueryClient";
import type { DeviceApis } from "./deviceApis";
import { createDownloadServices } from "./downloads/createDownloadServices";
import { openDatabase } from "./openDatabase";
import { createPlaybackServices } from "./playback/createPlaybackServices";
import { formatNotice } from "./playback/playbackNotice";
import { createStudyServices } from "./study/createStudyServices";

export type AppServices = Awaited<ReturnType<typeof createAppServices>>;

/** Opens the stored data and wires every service. Nothing is started before the data has opened. */
export async function createAppServices(
  dependencies: AppDependencies,
  device: DeviceApis,
  i18n: I18n,
) {
  const settingsStore = await loadSettingsStore(createSettingsRepository(device.keyValueStorage));
  async function applyLanguage(): Promise<void> {
    const language = resolveLanguage(settingsStore.getState().language, device.getLanguageCode());
    if (language !== i18n.language) await i18n.changeLanguage(language);
  }
  await applyLanguage();
  const database = await openDatabase(device);

  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.language !== previousSettings.language) void applyLanguage();
  });

  const book = createBook(dependencies.bookSource);
  const toastStore = createToastStore();
  const reportSaveError = (error: unknown) => {
    console.warn("Saving user data failed", error);
    toastStore.getState().showToast({ message: i18n.t("common.saveFailed") });
  };

  const favouriteRepository = createFavouriteRepository(database, device.getTime);
  const progressRepository = createProgressRepository(database, device.getTime);

  const audioDependencies = { ...dependencies, book, device, settingsStore, reportSaveError };
  const { downloadStore, downloader, downloads } = await createDownloadServices(audioDependencies);
  const { playerStore, lessonPlayer, wordPlayer } = createPlaybackServices({
    ...audioDependencies,
    downloader,
    downloads,
    progressRepository,
    showNotice: (notice) =>
      toastStore.getState().showToast({ message: formatNotice(notice, i18n) }),
  });

  return {
    applyLanguage,
    book,
    dictionary: createDictionary(book),
    device,
    queryClient: createQueryClient(database, reportSaveError),
    reportSaveError,
    settingsStore,
    toastStore,
    attemptRepository: createAttemptRepository(database, device),
    favouriteRepository,
    newWordRepository: createNewWordRepository(database, device.getTime),
    progressRepository,
    downloadStore,
    downloads,
    playerStore,
    lessonPlayer,
    wordPlayer,
    ...createStudyServices({ database, device, lessonPlayer, playerStore, reportSaveError }),
    ...createPurchaseServices({ billing: dependencies.billing, settingsStore }),
    AdBanner: dependencies.AdBanner,
  };
}
