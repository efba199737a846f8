import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useBook } from "@/src/hooks/useBook";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { EntrySection } from "./EntrySection";

type Props = { title: string; lookups: WordLookup[]; onOpen: (lookup: WordLookup) => void };

export function EntryLinks({ title, lookups, onOpen }: Props) {
  const book = useBook();
  const { colors } = useTheme();
  if (lookups.length === 0) return null;

  return (
    <EntrySection title={title}>
      <View style={styles.links}>
        {lookups.map((lookup) => (
          <Chip
            key={lookup.wordId}
            label={book.getWord(lookup.wordId).text}
            colors={{ background: colors.inset, foreground: colors.text }}
            onPress={() => onOpen(lookup)}
          />
        ))}
      </View>
    </EntrySection>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
