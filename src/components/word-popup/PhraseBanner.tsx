import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Word } from "@/src/domain/content";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = { phrase: Word; onPress: () => void };

/** The phrase that the pressed word is part of, which often means something other than the word. */
export function PhraseBanner({ phrase, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.banner}>
      <View style={styles.texts}>
        <Text variant="tag" color={colors.brandStrong}>
          {t("wordPopup.inPhrase")}
        </Text>
        <View style={styles.phrase}>
          <Text variant="heading">{phrase.text}</Text>
          <Text>{phrase.zh}</Text>
        </View>
      </View>
      <Icon icon={ChevronRight} color={colors.brandStrong} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.brandSoft,
  },
  texts: { flex: 1 },
  phrase: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
}));
