import { useTranslation } from "react-i18next";

import type { Language } from "@/src/i18n/createI18n";

/** The language that the interface is shown in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === "zh" ? "zh" : "en";
}
