import { pickBy } from "es-toolkit/object/pickBy";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Settings } from "@/src/domain/settings";
import type { SettingsRepository } from "@/src/storage/settingsRepository";

type SettingsState = Settings & {
  /** Applies `changes` at once. If saving fails, restores the saved values and rejects. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(repository: SettingsRepository): Promise<SettingsStore> {
  let savedSettings = await repository.loadSettings();

  return createStore<SettingsState>((setState, getState) => ({
    ...savedSettings,
    async updateSettings(changes) {
      setState(changes);
      try {
        await repository.saveSettings(changes);
        savedSettings = { ...savedSettings, ...changes };
      } catch (error) {
        // A setting that has changed again since belongs to that later update.
        setState(pickBy(savedSettings, (_value, name) => changes[name] === getState()[name]));
        throw error;
      }
    },
  }));
}
