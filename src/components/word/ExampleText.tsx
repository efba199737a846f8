import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import type { Sense } from "@/src/domain/content";

import { useAccentColors } from "./useAccentColors";

type Props = {
  sense: Sense;
  /** The colour of the marked word. */
  markColor?: string;
};

/** The example with its word marked, above its translation. */
export function ExampleText({ sense: { exampleEn, exampleZh, exampleRange }, markColor }: Props) {
  const accentColors = useAccentColors();
  const [start, end] = exampleRange;
  return (
    <View style={styles.container}>
      <Text style={styles.english}>
        {exampleEn.slice(0, start)}
        <Text variant="heading" color={markColor ?? accentColors.main}>
          {exampleEn.slice(start, end)}
        </Text>
        {exampleEn.slice(end)}
      </Text>
      <Text isSecondary style={styles.chinese}>
        {exampleZh}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  english: { fontSize: 17 },
  chinese: { fontSize: 14 },
});
