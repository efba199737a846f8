import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { screenStyles } from "@/src/components/ui/Screen";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

type Props = {
  /** Defaults to the card colour. */
  backgroundColor?: string;
  children: ReactNode;
};

/** The panel at the bottom of a practice screen. */
export function PracticeFooter({ backgroundColor, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const padding = useLayout().isCompact ? spacing.md : spacing.lg;
  return (
    <View
      style={[
        screenStyles.column,
        styles.panel,
        { paddingTop: padding, paddingBottom: bottom + padding, gap: padding - spacing.xs },
        backgroundColor !== undefined && { backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
}));
