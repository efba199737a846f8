import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import BookX from "lucide-react-native/icons/book-x";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIncorrectWordIds } from "@/src/hooks/useIncorrectWords";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme } from "@/src/theme/useTheme";

/** Two fit in a row of `PracticeCards`, or four on a phone in landscape. */
export function HomeworkLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mistakeCount = useIncorrectWordIds()?.length;
  return (
    <>
      <Link
        icon={NotebookPen}
        title={t("dictation.title")}
        onPress={() => navigation.navigate("Dictation", { source: { kind: "newWords" } })}
      />
      <Link
        icon={BookX}
        title={t("mistakes.title")}
        count={mistakeCount}
        onPress={() => navigation.navigate("Mistakes")}
      />
    </>
  );
}

type LinkProps = { icon: LucideIcon; title: string; count?: number; onPress: () => void };

function Link({ icon, title, count = 0, onPress }: LinkProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isLandscapePhone } = useLayout();
  return (
    <Touchable
      aria-label={count > 0 ? `${title}, ${t("newWords.wordCount", { count })}` : title}
      onPress={onPress}
      style={[styles.link, isLandscapePhone && styles.landscapeLink]}
    >
      <Icon icon={icon} size={20} />
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
        {count > 0 && (
          <Text variant="label" color={colors.wrong} maxFontSizeMultiplier={1.1}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexGrow: 1,
    flexBasis: "40%",
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  landscapeLink: { flexBasis: "20%", borderRadius: radii.card },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs + spacing.xxs },
}));
