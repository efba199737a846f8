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
  /** Buttons below the content, or beside it on a phone in landscape. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The panel at the bottom of a practice screen. */
export function PracticeFooter({ backgroundColor, actions, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isCompact, isLandscapePhone } = useLayout();
  const padding = isCompact ? spacing.md : spacing.lg;
  const gap = padding - spacing.xs;
  return (
    <View
      style={[
        screenStyles.column,
        styles.panel,
        isLandscapePhone && styles.landscapePanel,
        { paddingTop: padding, paddingBottom: bottom + padding, gap },
        backgroundColor !== undefined && { backgroundColor },
      ]}
    >
      <View style={[{ gap }, isLandscapePhone && styles.landscapeContent]}>{children}</View>
      {actions && <View style={isLandscapePhone && styles.landscapeActions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 0 0 1px ${colors.divider}, 0 -2px 16px ${colors.shadow}`,
  },
  landscapePanel: { flexDirection: "row", alignItems: "center" },
  landscapeContent: { flex: 1 },
  landscapeActions: { width: "40%", marginLeft: spacing.md },
}));
