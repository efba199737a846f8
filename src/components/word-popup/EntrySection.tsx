import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";
import { spacing } from "@/src/theme/metrics";

type Props = { title: string; children: ReactNode };

export function EntrySection({ title, children }: Props) {
  return (
    <View>
      <Divider />
      <Text role="heading" variant="tag" isSecondary style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, marginBottom: spacing.xxs },
});
