import Gauge from "lucide-react-native/icons/gauge";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PLAY_MODE_ICONS, PlayModeSheet } from "@/src/components/player/PlayModeSheet";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { formatSpeed, SPEEDS } from "@/src/domain/settings";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

import { SegmentedRow } from "./SegmentedRow";
import { SettingsRow } from "./SettingsRow";

export function ListeningSettings() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const playMode = useSetting("playMode");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card isFlush>
      <SegmentedRow
        icon={Gauge}
        label={t("common.speed")}
        values={SPEEDS}
        selectedValue={useSetting("speed")}
        getLabel={formatSpeed}
        onChange={(speed) => updateSettings({ speed })}
      />
      <Divider />
      <SettingsRow
        icon={PLAY_MODE_ICONS[playMode]}
        label={t("common.playMode")}
        value={t(`common.playModes.${playMode}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PlayModeSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
