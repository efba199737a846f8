import BookOpen from "lucide-react-native/icons/book-open";
import ListChecks from "lucide-react-native/icons/list-checks";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useBook } from "@/src/hooks/useBook";
import { radii, spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

export function Benefits() {
  const { t } = useTranslation();
  const { lessons } = useBook();
  const paidLessonCount = lessons.filter((lesson) => !lesson.isFree).length;

  return (
    <Card style={styles.card}>
      <Benefit
        icon={BookOpen}
        unitNumber={1}
        title={t("unlock.allLessons", { count: lessons.length })}
        detail={t("unlock.allLessonsDetail", { count: paidLessonCount })}
      />
      <Benefit
        icon={ListChecks}
        unitNumber={2}
        title={t("unlock.practice")}
        detail={t("unlock.practiceDetail")}
      />
      <Benefit
        icon={MegaphoneOff}
        unitNumber={4}
        title={t("unlock.noAds")}
        detail={t("unlock.noAdsDetail")}
      />
    </Card>
  );
}

type BenefitProps = {
  icon: LucideIcon;
  /** The unit whose colours the icon takes. */
  unitNumber: number;
  title: string;
  detail: string;
};

function Benefit({ icon, unitNumber, title, detail }: BenefitProps) {
  const unitColors = useUnitColors(unitNumber);
  return (
    <View accessible style={styles.benefit}>
      <View style={[styles.badge, { backgroundColor: unitColors.soft }]}>
        <Icon icon={icon} color={unitColors.strong} />
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" isSecondary>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  badge: {
    width: 44,
    height: 44,
    borderRadius: radii.md,
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { flex: 1 },
});
