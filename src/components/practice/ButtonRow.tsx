import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { spacing } from "@/src/theme/metrics";

type ButtonProps = ComponentProps<typeof Button>;
type Props = { secondary: ButtonProps; primary: ButtonProps };

export function ButtonRow({ secondary, primary }: Props) {
  return (
    <View style={styles.row}>
      <Button variant="outline" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  secondary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  primary: { flexGrow: 2, flexShrink: 1, paddingHorizontal: spacing.md },
});
