import { StyleSheet } from "react-native";

import { spacing } from "@/src/theme/metrics";

import { Text } from "./Text";

type Props = { title: string };

/** The small heading above a card. */
export function SectionTitle({ title }: Props) {
  return (
    <Text role="heading" variant="label" isSecondary style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
