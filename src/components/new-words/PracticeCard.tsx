import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { UnitColors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useLayout } from "@/src/theme/useLayout";

type Props = {
  icon: LucideIcon;
  title: string;
  description: string;
  colors: UnitColors;
  onPress: () => void;
};

/** Two fit in a row of `PracticeCards`, or four on a phone in landscape. */
export function PracticeCard({ icon, title, description, colors, onPress }: Props) {
  const { isCompact, isLandscapePhone } = useLayout();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.card,
        isCompact && styles.compactCard,
        isLandscapePhone && styles.landscapeCard,
        { backgroundColor: colors.soft },
      ]}
    >
      <Icon icon={icon} size={isCompact ? 22 : 28} color={colors.strong} />
      <Text
        variant="heading"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        color={colors.strong}
        style={isCompact ? styles.compactTitle : styles.title}
      >
        {title}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE} color={colors.strong}>
        {description}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: "40%", padding: spacing.lg, borderRadius: radii.card },
  compactCard: { paddingVertical: spacing.md, paddingRight: spacing.sm },
  landscapeCard: { flexBasis: "20%" },
  title: { marginTop: spacing.md },
  compactTitle: { marginTop: spacing.xs },
});
