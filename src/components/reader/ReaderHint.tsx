import Pointer from "lucide-react-native/icons/pointer";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

type Props = { isReciting: boolean; isDismissed: boolean };

/** Teaches the gestures: the long-press until it is dismissed or used, and recitation each time. */
export function ReaderHint({ isReciting, isDismissed }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const isEnglishVisible = useSetting("readingMode") !== "zh";
  if (!isReciting && (isDismissed || !isEnglishVisible)) return null;

  return (
    <View style={styles.hint}>
      <Icon icon={Pointer} size={20} color={colors.brandStrong} />
      <Text variant="caption" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE} style={styles.text}>
        {t(isReciting ? "reader.recitationHint" : "reader.lookupHint")}
      </Text>
      {!isReciting && (
        <IconButton
          icon={X}
          size={18}
          color={colors.brandStrong}
          label={t("reader.dismissHint")}
          onPress={() => updateSettings({ isLookupHintDismissed: true })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    minHeight: MIN_TOUCH_TARGET,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.md,
    backgroundColor: colors.brandSoft,
  },
  text: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm, fontWeight: "700" },
}));
