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
  const { isCompact, isLandscapePhone } = useLayout();
  const textStyle = !isLandscapePhone && styles.centredText;
  return (
    <View style={[styles.container, isLandscapePhone && styles.landscapeRow]}>
      <Oriole pose={pose} size={isCompact ? 96 : 132} />
      <View style={[styles.content, isLandscapePhone && styles.landscapeContent]}>
        <Text role="heading" variant="title" style={textStyle}>
          {title}
        </Text>
        <Text isSecondary style={textStyle}>
          {message}
        </Text>
        {children && (
          <View style={[styles.actions, isLandscapePhone && styles.landscapeActions]}>
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", padding: spacing.xl, gap: spacing.sm },
  landscapeRow: {
    flexDirection: "row",
    justifyContent: "center",
    paddingVertical: spacing.md,
    gap: spacing.xl,
  },
  content: { width: "100%", maxWidth: 440, alignItems: "center", gap: spacing.sm },
  landscapeContent: { width: "auto", flexShrink: 1, alignItems: "flex-start" },
  centredText: { textAlign: "center" },
  actions: { marginTop: spacing.md, minWidth: 180, gap: spacing.sm },
  landscapeActions: { marginTop: spacing.xs, flexDirection: "row", flexWrap: "wrap" },
});
