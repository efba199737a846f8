import { range } from "es-toolkit/math/range";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { Icon } from "@/src/components/ui/Icon";
import { artColors } from "@/src/theme/artColors";
import { MOTION_DURATION_MS, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = { starCount: number; size: number };

export function StarRating({ starCount, size }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t("practice.stars", { count: starCount })}
      style={styles.row}
    >
      {range(3).map((index) =>
        index < starCount ? (
          <Animated.View
            key={index}
            entering={ZoomIn.duration(MOTION_DURATION_MS).delay(index * MOTION_DURATION_MS)}
          >
            <Icon icon={Star} size={size} color={artColors.amber} fill={colors.brand} />
          </Animated.View>
        ) : (
          <Icon key={index} icon={Star} size={size} color={colors.outline} fill={colors.card} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
});
