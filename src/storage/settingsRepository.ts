import * as v from "valibot";

import {
  DEFAULT_SETTINGS,
  LANGUAGE_SETTINGS,
  PLAY_MODES,
  READING_MODES,
  SPEEDS,
  TEXT_SIZES,
  type Settings,
} from "@/src/domain/settings";

/** The part of AsyncStorage that settings use. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  multiSet: (entries: [string, string][]) => Promise<void>;
};

export type SettingsRepository = ReturnType<typeof createSettingsRepository>;

const SETTING_SCHEMAS: { [Name in keyof Settings]: v.GenericSchema<Settings[Name]> } = {
  readingMode: v.picklist(READING_MODES),
  speed: v.picklist(SPEEDS),
  playMode: v.picklist(PLAY_MODES),
  textSize: v.picklist(TEXT_SIZES),
  language: v.picklist(LANGUAGE_SETTINGS),
  unlocked: v.boolean(),
  audioCache: v.record(v.string(), v.pipe(v.number(), v.safeInteger())),
  isLookupHintDismissed: v.boolean(),
};

/** Each setting has its own key, so an invalid value falls back to its default alone. */
export function createSettingsRepository(storage: KeyValueStorage) {
  async function loadSetting(name: keyof Settings) {
    const json = await storage.getItem(getStorageKey(name));
    try {
      return v.parse(SETTING_SCHEMAS[name], JSON.parse(json ?? "null"));
    } catch {
      return DEFAULT_SETTINGS[name];
    }
  }

  return {
    async loadSettings(): Promise<Settings> {
      const names = Object.keys(SETTING_SCHEMAS) as (keyof Settings)[];
      const entries = await Promise.all(names.map(async (name) => [name, await loadSetting(name)]));
      return Object.fromEntries(entries);
    },

    saveSettings: (changes: Partial<Settings>): Promise<void> =>
      storage.multiSet(
        Object.entries(changes).map(([name, value]) => [
          getStorageKey(name),
          JSON.stringify(value),
        ]),
      ),
  };
}

function getStorageKey(settingName: string): string {
  return `settings/${settingName}`;
}
