import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { getStudyMinutes } from "@/src/domain/studyTime";
import { spacing } from "@/src/theme/metrics";

type Props = { title: string; seconds: number };

export function CardHeader({ title, seconds }: Props) {
  const { t } = useTranslation();
  const time = t("common.minutes", { count: getStudyMinutes(seconds) });
  return (
    <View accessible role="heading" aria-label={`${title} ${time}`} style={styles.header}>
      <Text variant="heading">{title}</Text>
      <Text variant="heading">{time}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
