import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { MIN_TOUCH_TARGET } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  name: string;
  value: string;
  caption: string;
  onPress: () => void;
  /** Shown above the caption. */
  children: ReactNode;
};

/** A player control that shows a setting's value and opens its choices. */
export function SettingButton({ name, value, caption, onPress, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t("player.setting", { name, value })}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="tag"
        color={colors.onPlayer}
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {caption}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // The caption precedes the value in reading order, as it does in the label (WCAG 2.5.3).
    flexDirection: "column-reverse",
    flexBasis: 88,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  caption: { textAlign: "center", lineHeight: 15 },
});
