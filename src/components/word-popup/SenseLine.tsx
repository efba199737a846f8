import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { PartOfSpeechTag } from "@/src/components/word/PartOfSpeechTag";
import type { Sense } from "@/src/domain/content";
import { spacing } from "@/src/theme/metrics";

type Props = { sense: Sense; isPrimary?: boolean };

export function SenseLine({ sense, isPrimary }: Props) {
  return (
    <View style={[styles.line, isPrimary && styles.primaryLine]}>
      <PartOfSpeechTag pos={sense.pos} />
      <Text variant="heading" style={[styles.meaning, isPrimary && styles.primaryMeaning]}>
        {sense.zh}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  primaryLine: { paddingVertical: spacing.xs },
  meaning: { flex: 1 },
  primaryMeaning: { fontSize: 20, lineHeight: 28 },
});
