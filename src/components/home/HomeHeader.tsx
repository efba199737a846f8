import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Oriole } from "@/src/components/art/Oriole";
import { Chip } from "@/src/components/ui/Chip";
import { Text } from "@/src/components/ui/Text";
import { getStudyMinutes } from "@/src/domain/studyTime";
import { useBook } from "@/src/hooks/useBook";
import { useLanguage } from "@/src/hooks/useLanguage";
import { useTodayStudySeconds } from "@/src/hooks/useStudyTime";
import { spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useLayout } from "@/src/theme/useLayout";

const SPACE_BEFORE_NUMBER = / (?=\d)/g;
const NO_BREAK_SPACE = "\u00A0";

export function HomeHeader() {
  const { t } = useTranslation();
  const { info } = useBook();
  const { isCompact } = useLayout();
  const bookTitle = useLanguage() === "zh" ? info.titleZh : info.titleEn;

  return (
    <View style={styles.header}>
      <Oriole size={isCompact ? 40 : 52} />
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {t("common.appName")}
        </Text>
        <Text variant="caption" isSecondary maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {bookTitle.replace(SPACE_BEFORE_NUMBER, NO_BREAK_SPACE)}
        </Text>
      </View>
      <TodayMinutes />
    </View>
  );
}

function TodayMinutes() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact, isTablet } = useLayout();
  // On a phone, the icon would wrap the longer English title of the book.
  const isChinese = useLanguage() === "zh";
  const isIconVisible = isTablet || (isChinese && !isCompact);
  const count = getStudyMinutes(useTodayStudySeconds() ?? 0);

  return (
    <Chip
      icon={isIconVisible ? Clock : undefined}
      label={t("home.todayMinutes", { count })}
      onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // The chip shrinks before the app's name would break.
  titles: { flexGrow: 1, flexBasis: 96 },
});
