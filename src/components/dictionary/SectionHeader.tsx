import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import type { BrowseSection } from "@/src/domain/dictionarySections";
import { useBook } from "@/src/hooks/useBook";
import { spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

type Props = { section: BrowseSection };

export function SectionHeader({ section }: Props) {
  return (
    <View style={styles.header}>
      <SectionTitle section={section} />
    </View>
  );
}

function SectionTitle({ section }: Props) {
  switch (section.kind) {
    case "letter":
      return (
        <Text role="heading" variant="heading" isSecondary>
          {section.letter}
        </Text>
      );
    case "keyWords":
    case "otherWords":
      return <UnitSectionTitle section={section} />;
  }
}

function UnitSectionTitle({
  section,
}: {
  section: Extract<BrowseSection, { unitNumber: number }>;
}) {
  const { t } = useTranslation();
  const unit = useBook().getUnit(section.unitNumber);
  const unitColors = useUnitColors(unit.number);
  return (
    <>
      <Text variant="tag" color={unitColors.main}>
        {`${t("common.unit", { number: unit.number })} · ${unit.title}`}
      </Text>
      <Text role="heading" variant="heading">
        {`${t(`dictionary.${section.kind}`)} · ${section.lookups.length}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
