import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import type { Lesson } from "@/src/domain/content";
import { useSetting } from "@/src/hooks/useSettings";

import { FavouriteButton } from "./FavouriteButton";

type Props = {
  lesson: Lesson;
  /** For the cloze: the English title, also in the star's label, would give a blank away. */
  isEnglishHidden?: boolean;
  /** Shares the row on a phone in landscape. */
  toolbar?: ReactNode;
  children?: ReactNode;
};

export function ReaderHeader({ lesson, isEnglishHidden, toolbar, children }: Props) {
  const { t } = useTranslation();
  const storedReadingMode = useSetting("readingMode");
  const readingMode = isEnglishHidden ? "zh" : storedReadingMode;
  const unitName = t("common.unit", { number: lesson.unit });

  return (
    <NavigationHeader
      isFullWidth
      title={readingMode === "zh" ? lesson.titleZh : lesson.title}
      subtitle={readingMode === "both" ? `${unitName} · ${lesson.titleZh}` : unitName}
    >
      {toolbar}
      {!isEnglishHidden && <FavouriteButton lesson={lesson} />}
      {children}
    </NavigationHeader>
  );
}
