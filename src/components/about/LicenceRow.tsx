import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Licence } from "@/src/domain/licences";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = { licence: Licence; isExpanded: boolean; onToggle: () => void };

export function LicenceRow({ licence, isExpanded, onToggle }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label">{licence.name}</Text>
          <Text variant="caption" isSecondary>
            {`${t(`about.licenceCategories.${licence.category}`)} · ${licence.licenceId}`}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color={colors.secondaryText} />
      </Touchable>
      {isExpanded && (
        <Text variant="caption" isSecondary style={styles.licenceText}>
          {licence.text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  licenceText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
