import Footprints from "lucide-react-native/icons/footprints";
import Rabbit from "lucide-react-native/icons/rabbit";
import Turtle from "lucide-react-native/icons/turtle";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/src/components/ui/OptionSheet";
import { Text } from "@/src/components/ui/Text";
import { formatSpeed, SPEEDS } from "@/src/domain/settings";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";
import { useTheme } from "@/src/theme/useTheme";

import { SettingButton } from "./SettingButton";

const SPEED_DETAILS = {
  0.75: { name: "slow", icon: Turtle },
  1: { name: "normal", icon: Footprints },
  1.25: { name: "fast", icon: Rabbit },
} as const;

export function SpeedButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const speed = useSetting("speed");
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingButton
        name={t("common.speed")}
        value={formatSpeed(speed)}
        caption={t("common.speed")}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="heading" color={colors.onPlayer} maxFontSizeMultiplier={1.2}>
          {formatSpeed(speed)}
        </Text>
      </SettingButton>
      {isOpen && (
        <OptionSheet
          title={t("common.speed")}
          options={SPEEDS.map((value) => ({
            value,
            label: formatSpeed(value),
            description: t(`player.speeds.${SPEED_DETAILS[value].name}`),
            icon: SPEED_DETAILS[value].icon,
          }))}
          selectedValue={speed}
          onSelect={(value) => updateSettings({ speed: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
