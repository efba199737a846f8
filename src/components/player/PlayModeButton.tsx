import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/src/components/ui/Icon";
import { useSetting } from "@/src/hooks/useSettings";
import { useTheme } from "@/src/theme/useTheme";

import { PLAY_MODE_ICONS, PlayModeSheet } from "./PlayModeSheet";
import { SettingButton } from "./SettingButton";
import { SleepTimerPicker } from "./SleepTimerPicker";

export function PlayModeButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playMode = useSetting("playMode");
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`common.playModes.${playMode}`);

  return (
    <>
      <SettingButton
        name={t("common.playMode")}
        value={label}
        caption={label}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={PLAY_MODE_ICONS[playMode]} size={24} color={colors.onPlayer} />
      </SettingButton>
      {isOpen && (
        <PlayModeSheet onClose={() => setIsOpen(false)}>
          <SleepTimerPicker onSelect={() => setIsOpen(false)} />
        </PlayModeSheet>
      )}
    </>
  );
}
