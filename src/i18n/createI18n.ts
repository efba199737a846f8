import { mapValues } from "es-toolkit/object/mapValues";
import { createInstance, type i18n as I18n } from "i18next";

import type { LanguageSetting } from "@/src/domain/settings";

import { messageTables } from "./resources";

export type Language = Exclude<LanguageSetting, "system">;

export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguageCode: string | null,
): Language {
  if (setting !== "system") return setting;
  return deviceLanguageCode === "zh" ? "zh" : "en";
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {
      en: { translation: mapValues(messageTables, (table) => table.en) },
      zh: { translation: mapValues(messageTables, (table) => table.zh) },
    },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
