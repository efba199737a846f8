import { partition } from "es-toolkit/array/partition";
import Play from "lucide-react-native/icons/play";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { Oriole } from "@/src/components/art/Oriole";
import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { screenStyles } from "@/src/components/ui/Screen";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import {
  findSelectedList,
  type DictationList,
  type DictationSource,
} from "@/src/domain/dictation/dictationLists";
import { useDictationLists } from "@/src/hooks/useDictationLists";
import { usePracticeActivity } from "@/src/hooks/usePracticeActivity";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { DictationListRow } from "./DictationListRow";
import { useSourceName } from "./useSourceAppearance";

type Props = {
  selectedSource: DictationSource;
  onSelect: (source: DictationSource) => void;
  onStart: (list: DictationList) => void;
};

export function DictationSetup({ selectedSource, onSelect, onStart }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lists = useDictationLists();
  const selectedList = lists && findSelectedList(lists, selectedSource);
  const [unitLists, pupilLists] = partition(lists ?? [], ({ source }) => source.kind === "unit");
  usePracticeActivity({});

  const renderSection = (title: string, sectionLists: DictationList[]) => (
    <>
      <SectionTitle title={title} />
      <Card isFlush>
        {sectionLists.map((list, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <DictationListRow
              list={list}
              isSelected={list === selectedList}
              onSelect={() => onSelect(list.source)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );

  return (
    <>
      <NavigationHeader title={t("dictation.title")} />
      <ScrollView contentContainerStyle={[screenStyles.column, styles.content]}>
        <Introduction />
        {lists ? (
          <View role="radiogroup" aria-label={t("dictation.chooseWords")}>
            {renderSection(t("dictation.myWords"), pupilLists)}
            {unitLists.length > 0 && renderSection(t("dictation.unitWords"), unitLists)}
          </View>
        ) : (
          <ActivityIndicator aria-label={t("common.loading")} style={styles.loading} />
        )}
      </ScrollView>
      {selectedList && <StartFooter list={selectedList} onStart={() => onStart(selectedList)} />}
    </>
  );
}

function Introduction() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <Card style={styles.introduction}>
      {!isCompact && <Oriole pose="singing" size={76} />}
      <View style={styles.introductionTexts}>
        <Text variant="heading">{t("dictation.introductionTitle")}</Text>
        <Text variant="caption">{t("dictation.introductionMessage")}</Text>
      </View>
    </Card>
  );
}

function StartFooter({ list, onStart }: { list: DictationList; onStart: () => void }) {
  const { t } = useTranslation();
  const name = useSourceName(list.source);
  const label = t("dictation.start", { name, count: list.taughtWords.length });
  return (
    <PracticeFooter>
      <Button icon={Play} isIconFilled label={label} onPress={onStart} />
    </PracticeFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: spacing.lg },
  introduction: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.brandSoft,
  },
  introductionTexts: { flex: 1, gap: spacing.xxs },
  loading: { margin: spacing.xxl },
}));
