import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii } from "@/src/theme/metrics";

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Makes consecutive cells of a virtualised list look like one card with dividers. */
export function CardCell({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { overflow: "hidden", backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
