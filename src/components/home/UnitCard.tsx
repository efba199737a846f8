import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnitCover } from "@/src/components/art/UnitCover";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";
import { UnitReviewLink } from "@/src/components/unit-review/UnitReviewLink";
import type { Lesson, Unit } from "@/src/domain/content";
import { spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

import { LessonRow } from "./LessonRow";

type Props = {
  unit: Unit;
  lessons: Lesson[];
  isReviewVisible: boolean;
};

export function UnitCard({ unit, lessons, isReviewVisible }: Props) {
  const { t } = useTranslation();
  const unitColors = useUnitColors(unit.number);

  return (
    <Card isFlush>
      <View style={[styles.header, { backgroundColor: unitColors.soft }]}>
        <View style={styles.titles}>
          <Text variant="tag" color={unitColors.strong} style={styles.unitName}>
            {t("common.unit", { number: unit.number })}
          </Text>
          <Text role="heading" variant="heading" style={styles.title}>
            {unit.title}
          </Text>
          <Text variant="caption" color={unitColors.strong}>
            {unit.titleZh}
          </Text>
        </View>
        <UnitCover unitNumber={unit.number} colors={unitColors} width={96} />
      </View>
      {lessons.map((lesson, index) => (
        // Keyed by index, so that a recycled card updates its rows instead of remounting them.
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <LessonRow lesson={lesson} />
        </Fragment>
      ))}
      {isReviewVisible && unit.keyWords.length > 0 && <UnitReviewLink unit={unit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  unitName: { textTransform: "uppercase" },
  title: { fontSize: 19 },
});
