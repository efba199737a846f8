import * as z from "zod/mini";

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

const SETTING_SCHEMAS: { [Name in keyof Settings]: z.ZodMiniType<Settings[Name]> } = {
  readingMode: z.enum(READING_MODES),
  speed: z.literal(SPEEDS),
  playMode: z.enum(PLAY_MODES),
  textSize: z.enum(TEXT_SIZES),
  language: z.enum(LANGUAGE_SETTINGS),
  unlocked: z.boolean(),
  audioCache: z.record(z.string(), z.int()),
  isLookupHintDismissed: z.boolean(),
};

/** Each setting has its own key, so an invalid value falls back to its default alone. */
export function createSettingsRepository(storage: KeyValueStorage) {
  async function loadSetting(name: keyof Settings) {
    const json = await storage.getItem(getStorageKey(name));
    try {
      return SETTING_SCHEMAS[name].parse(JSON.parse(json ?? "null"));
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
