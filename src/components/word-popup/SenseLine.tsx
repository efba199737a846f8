import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { PartOfSpeechTag } from "@/src/components/word/PartOfSpeechTag";
import type { Sense } from "@/src/domain/content";
import { spacing } from "@/src/theme/metrics";

/** A usage note that ends a meaning: "我们（宾格）". */
const TRAILING_NOTE = /（[^（）]{2,}）$/;

type Props = { sense: Sense; isPrimary?: boolean };

export function SenseLine({ sense, isPrimary }: Props) {
  const note = TRAILING_NOTE.exec(sense.zh)?.[0];
  return (
    <View style={[styles.line, isPrimary && styles.primaryLine]}>
      <PartOfSpeechTag pos={sense.pos} />
      <Text variant="heading" style={[styles.meaning, isPrimary && styles.primaryMeaning]}>
        {sense.zh.replace(TRAILING_NOTE, "")}
        {note && (
          <Text isSecondary style={[styles.note, isPrimary && styles.primaryNote]}>
            {note}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  primaryLine: { paddingVertical: spacing.xs },
  meaning: { flex: 1 },
  primaryMeaning: { fontSize: 20, lineHeight: 28 },
  note: { fontSize: 14 },
  primaryNote: { lineHeight: 28 },
});
