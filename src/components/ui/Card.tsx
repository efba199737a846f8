import { View, type ViewProps } from "react-native";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";

type Props = ViewProps & {
  /** Removes the padding, for rows that reach the card's edges. */
  isFlush?: boolean;
};

export function Card({ isFlush, style, ...viewProps }: Props) {
  const styles = useStyles();
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, overflow: "hidden" },
  padded: { padding: spacing.lg },
}));
