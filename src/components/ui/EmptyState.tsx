import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Oriole, type OriolePose } from "@/src/components/art/Oriole";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { Text } from "./Text";

type Props = {
  pose: OriolePose;
  title: string;
  /** Says what to do next. */
  message: string;
  /** The action that the message suggests. */
  children?: ReactNode;
};

export function EmptyState({ pose, title, message, children }: Props) {
  const { isCompact } = useLayout();
  return (
    <View style={styles.container}>
      <Oriole pose={pose} size={isCompact ? 96 : 132} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text isSecondary style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", padding: spacing.xl, gap: spacing.sm },
  text: { textAlign: "center", maxWidth: 380 },
  actions: { marginTop: spacing.md, minWidth: 180, gap: spacing.sm },
});
