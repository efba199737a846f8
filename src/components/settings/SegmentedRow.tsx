import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { Text } from "@/src/components/ui/Text";
import { spacing } from "@/src/theme/metrics";

type Props<Value extends string | number> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: LucideIcon;
  /** Shown below the control. */
  children?: ReactNode;
};

export function SegmentedRow<Value extends string | number>({
  icon,
  children,
  ...controlProps
}: Props<Value>) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.labelLine}>
        <Icon icon={icon} size={20} />
        <Text variant="label">{controlProps.label}</Text>
      </View>
      <SegmentedControl isFullWidth {...controlProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.xs },
  labelLine: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
