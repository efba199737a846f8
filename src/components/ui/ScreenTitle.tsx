import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/theme/metrics";

import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
};

/** The large title of a tab. */
export function ScreenTitle({ title, subtitle }: Props) {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {subtitle !== undefined && <Text isSecondary>{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
