import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/src/components/ui/OptionSheet";
import { LANGUAGE_SETTINGS } from "@/src/domain/settings";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

import { SettingsRow } from "./SettingsRow";

export function LanguageRow() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const selectedLanguage = useSetting("language");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={Languages}
        label={t("settings.language")}
        value={t(`settings.languages.${selectedLanguage}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("settings.language")}
          options={LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          selectedValue={selectedLanguage}
          onSelect={(language) => updateSettings({ language })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
