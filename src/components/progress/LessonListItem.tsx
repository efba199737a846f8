import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardCell } from "@/src/components/ui/CardCell";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import type { Lesson } from "@/src/domain/content";
import { useBook } from "@/src/hooks/useBook";

type Props = { lesson: Lesson; children: ReactNode };

/** Frames a lesson's row so that a list of the book's lessons shows one titled card for each unit. */
export function LessonListItem({ lesson, children }: Props) {
  const { t } = useTranslation();
  const book = useBook();
  const unit = book.getUnit(lesson.unit);
  const index = book.lessons.indexOf(lesson);
  const isFirst = book.lessons[index - 1]?.unit !== lesson.unit;
  const isLast = book.lessons[index + 1]?.unit !== lesson.unit;

  return (
    <>
      {isFirst && (
        <SectionTitle title={`${t("common.unit", { number: unit.number })} · ${unit.title}`} />
      )}
      <CardCell isFirst={isFirst} isLast={isLast}>
        {children}
      </CardCell>
    </>
  );
}
