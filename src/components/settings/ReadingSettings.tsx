import ALargeSmall from "lucide-react-native/icons/a-large-small";
import BookOpenText from "lucide-react-native/icons/book-open-text";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { READING_MODES, TEXT_SIZES } from "@/src/domain/settings";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

import { SegmentedRow } from "./SegmentedRow";
import { TextSample } from "./TextSample";

export function ReadingSettings() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Card isFlush>
      <SegmentedRow
        icon={BookOpenText}
        label={t("common.readingMode")}
        values={READING_MODES}
        selectedValue={useSetting("readingMode")}
        getLabel={(readingMode) => t(`common.readingModes.${readingMode}`)}
        onChange={(readingMode) => updateSettings({ readingMode })}
      />
      <Divider />
      <SegmentedRow
        icon={ALargeSmall}
        label={t("settings.textSize")}
        values={TEXT_SIZES}
        selectedValue={useSetting("textSize")}
        getLabel={(textSize) => t(`settings.textSizes.${textSize}`)}
        onChange={(textSize) => updateSettings({ textSize })}
      >
        <TextSample />
      </SegmentedRow>
    </Card>
  );
}
