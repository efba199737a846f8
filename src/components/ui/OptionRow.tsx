import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Makes the row one choice of a `radiogroup`. Without it, the row is a button. */
  isSelected?: boolean;
  onPress: () => void;
};

export function OptionRow({ label, description, icon, isSelected, onPress }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isButton = isSelected === undefined;

  return (
    <Touchable
      role={isButton ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {icon && <Icon icon={icon} />}
      <View style={styles.texts}>
        <Text variant="heading">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} />}
      {isButton && <Icon icon={ChevronRight} color={colors.secondaryText} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
  },
  selectedRow: { backgroundColor: colors.brandSoft },
  texts: { flex: 1 },
}));
