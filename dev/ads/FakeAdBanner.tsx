import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import type { AdBannerProps } from "@/src/dependencies";
import { useLanguage } from "@/src/hooks/useLanguage";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii } from "@/src/theme/metrics";

const LABELS = { en: "Advertisement", zh: "广告" };
/** The height of a standard phone banner. */
const BANNER_HEIGHT = 50;

export function FakeAdBanner({ style }: AdBannerProps) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, style]}>
      <Text variant="caption" isSecondary>
        {LABELS[useLanguage()]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    height: BANNER_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.divider,
  },
}));
