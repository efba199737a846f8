import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Unit } from "@/src/domain/content";
import { isUnitLocked } from "@/src/domain/lessonAccess";
import { useBook } from "@/src/hooks/useBook";
import { useSetting } from "@/src/hooks/useSettings";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

type Props = { unit: Unit };

/** The last row of a unit's card on Home. */
export function UnitReviewLink({ unit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { soft, strong } = useUnitColors(unit.number);
  const isUnlocked = useSetting("unlocked");
  const isLocked = isUnitLocked(useBook().lessons, unit.number, { isUnlocked });
  const title = t("unitReview.link");
  const detail = isLocked
    ? t("common.locked")
    : t("newWords.wordCount", { count: unit.keyWords.length });

  function openUnitReview() {
    if (isLocked) navigation.navigate("Unlock");
    else navigation.navigate("UnitReview", { unitNumber: unit.number });
  }

  return (
    <Touchable
      aria-label={[title, detail, t("common.unit", { number: unit.number })].join(", ")}
      onPress={openUnitReview}
      style={[styles.row, { backgroundColor: soft }]}
    >
      <Icon icon={NotebookPen} size={20} color={strong} />
      <View style={styles.texts}>
        <Text variant="label" color={strong}>
          {title}
        </Text>
        {!isLocked && (
          <Text variant="caption" color={strong}>
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={isLocked ? Lock : ChevronRight} size={18} color={strong} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    margin: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
