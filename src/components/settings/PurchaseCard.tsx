import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Oriole } from "@/src/components/art/Oriole";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useBook } from "@/src/hooks/useBook";
import { useSetting } from "@/src/hooks/useSettings";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

export function PurchaseCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const isUnlocked = useSetting("unlocked");
  const { lessons } = useBook();

  const content = (
    <>
      <Oriole pose={isUnlocked ? "singing" : "reading"} size={56} />
      <View style={styles.texts}>
        <Text variant="heading">{t(isUnlocked ? "settings.unlocked" : "unlock.title")}</Text>
        <Text variant="caption">{t("settings.purchaseSummary", { count: lessons.length })}</Text>
      </View>
    </>
  );

  if (isUnlocked) {
    return (
      <View accessible style={[styles.card, styles.unlockedCard]}>
        {content}
        <Icon icon={CircleCheck} color={colors.correct} />
      </View>
    );
  }
  return (
    <Touchable style={styles.card} onPress={() => navigation.navigate("Unlock")}>
      {content}
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.brandSoft,
  },
  unlockedCard: { backgroundColor: colors.correctSoft },
  texts: { flex: 1 },
}));
