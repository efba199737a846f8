import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { PracticeScreen } from "@/src/components/practice/PracticeScreen";
import { useBook } from "@/src/hooks/useBook";
import type { ScreenProps } from "@/src/navigation/routes";

import { SpellingView } from "./SpellingView";

export function SpellingScreen({ route, navigation }: ScreenProps<"Spelling">) {
  const book = useBook();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PracticeScreen
        kind="spelling"
        source={route.params.source}
        createItems={(wordIds) => wordIds.map(book.getWord)}
        ItemView={SpellingView}
        onStartSession={(source) => navigation.replace("Spelling", { source })}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
