import { upperFirst } from "es-toolkit/string/upperFirst";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { UnitCover } from "@/src/components/art/UnitCover";
import { PracticeActions } from "@/src/components/practice/PracticeActions";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { WordPopup } from "@/src/components/word-popup/WordPopup";
import type { Unit } from "@/src/domain/content";
import { groupByFormLabel, listUnitWords } from "@/src/domain/taughtWords";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useBook } from "@/src/hooks/useBook";
import { usePracticeActivity } from "@/src/hooks/usePracticeActivity";
import type { ScreenProps } from "@/src/navigation/routes";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useUnitColors } from "@/src/theme/useTheme";

import { TaughtWordRow } from "./TaughtWordRow";

export function UnitReviewScreen({ route }: ScreenProps<"UnitReview">) {
  const { unitNumber } = route.params;
  const { t } = useTranslation();
  const book = useBook();
  const unitColors = useUnitColors(unitNumber);
  const [lookup, setLookup] = useState<WordLookup | null>(null);
  usePracticeActivity({});
  const source = { kind: "unit", unitNumber } as const;

  return (
    <Screen>
      <NavigationHeader title={t("unitReview.title")} />
      <ScrollView contentContainerStyle={[screenStyles.column, styles.content]}>
        <UnitBanner unit={book.getUnit(unitNumber)} />
        {groupByFormLabel(listUnitWords(book, unitNumber)).map(({ formLabel, taughtWords }) => (
          <Fragment key={String(formLabel)}>
            <SectionTitle
              title={formLabel ? upperFirst(t(`word.forms.${formLabel}`)) : t("unitReview.words")}
            />
            <Card isFlush>
              {taughtWords.map((taughtWord, index) => (
                <Fragment key={index}>
                  {index > 0 && <Divider />}
                  <TaughtWordRow {...taughtWord} formColor={unitColors.main} onLookUp={setLookup} />
                </Fragment>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollView>
      <PracticeActions source={source} dictationSource={source} colors={unitColors} />
      {lookup && <WordPopup lookup={lookup} onClose={() => setLookup(null)} />}
    </Screen>
  );
}

function UnitBanner({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const unitColors = useUnitColors(unit.number);
  const { isCompact } = useLayout();
  return (
    <Card style={[styles.banner, { backgroundColor: unitColors.soft }]}>
      <View style={styles.titles}>
        <Text variant="tag" color={unitColors.strong} style={styles.unitName}>
          {t("common.unit", { number: unit.number })}
        </Text>
        <Text role="heading" variant="title">
          {unit.title}
        </Text>
        <Text variant="caption" color={unitColors.strong}>
          {unit.titleZh}
        </Text>
        <Text variant="label" color={unitColors.strong} style={styles.wordCount}>
          {t("unitReview.keyWordCount", { count: unit.keyWords.length })}
        </Text>
      </View>
      <UnitCover unitNumber={unit.number} colors={unitColors} width={isCompact ? 96 : 144} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  banner: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xxs },
  unitName: { textTransform: "uppercase" },
  wordCount: { marginTop: spacing.xs },
});
