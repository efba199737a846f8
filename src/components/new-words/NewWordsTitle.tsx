import { useTranslation } from "react-i18next";

import { ScreenTitle } from "@/src/components/ui/ScreenTitle";
import { isMastered } from "@/src/domain/practice/mastery";
import type { NewWord } from "@/src/domain/records";

type Props = { records: NewWord[] };

export function NewWordsTitle({ records }: Props) {
  const { t } = useTranslation();
  const wordCount = t("newWords.wordCount", { count: records.length });
  const unmasteredCount = records.filter(({ mastery }) => !isMastered(mastery)).length;
  const summary =
    unmasteredCount > 0
      ? t("newWords.summary", { wordCount, unmasteredCount })
      : t("newWords.summaryAllMastered", { wordCount });
  return (
    <ScreenTitle
      title={t("common.tabs.NewWords")}
      subtitle={records.length > 0 ? summary : undefined}
    />
  );
}
