import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  icon: LucideIcon;
  label: string;
  value?: string;
  /** A "link" opens a screen or a sheet. The others act at once. */
  variant?: "link" | "action" | "danger";
  isBusy?: boolean;
  onPress: () => void;
};

export function SettingsRow({ icon, label, value, variant = "link", isBusy, onPress }: Props) {
  const { colors } = useTheme();
  const color = variant === "danger" ? colors.wrong : colors.text;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" isSecondary>
            {value}
          </Text>
        )}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      {variant === "link" && <Icon icon={ChevronRight} size={18} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET + spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // A value that does not fit beside the label moves below it.
  texts: {
    flex: 1,
    marginLeft: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
