import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { Text } from "@/src/components/ui/Text";
import { useTodayStart } from "@/src/hooks/useTodayStart";

type Props = { time: number };

export function DateAdded({ time }: Props) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" isSecondary>
      {formatDate(time, useTodayStart(), t)}
    </Text>
  );
}

function formatDate(time: number, today: number, t: TFunction): string {
  const dayCount = differenceInCalendarDays(today, time);
  if (dayCount === 0) return t("newWords.today");
  if (dayCount === 1) return t("newWords.yesterday");
  return new Date(time).toLocaleDateString(t("newWords.dateLocale"), {
    day: "numeric",
    month: "short",
    year: isSameYear(time, today) ? undefined : "numeric",
  });
}
