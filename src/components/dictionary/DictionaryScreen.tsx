import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { ScreenTitle } from "@/src/components/ui/ScreenTitle";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { WordPopup } from "@/src/components/word-popup/WordPopup";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useDictionary } from "@/src/hooks/useDictionary";
import { useNewWordIds } from "@/src/hooks/useNewWords";
import { spacing } from "@/src/theme/metrics";

import { BrowseList } from "./BrowseList";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";

const BROWSE_MODES = ["letter", "unit"] as const;

export function DictionaryScreen() {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const newWordIds = useNewWordIds();
  const [query, setQuery] = useState("");
  const [browseMode, setBrowseMode] = useState<(typeof BROWSE_MODES)[number]>("letter");
  const [lookup, setLookup] = useState<WordLookup | null>(null);
  const isSearching = query.trim() !== "";
  const browseSections =
    browseMode === "letter" ? dictionary.getLetterSections() : dictionary.getUnitSections();

  function openLookup(nextLookup: WordLookup) {
    Keyboard.dismiss();
    setLookup(nextLookup);
  }

  return (
    <Screen>
      <View style={screenStyles.column}>
        <View style={styles.titleRow}>
          <ScreenTitle title={t("common.tabs.Dictionary")} />
          {!isSearching && (
            <View style={styles.browseModes}>
              <SegmentedControl
                label={t("dictionary.browseBy")}
                values={BROWSE_MODES}
                selectedValue={browseMode}
                getLabel={(mode) => t(`dictionary.browseModes.${mode}`)}
                onChange={setBrowseMode}
              />
            </View>
          )}
        </View>
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <View style={styles.lists}>
        {/* Stays mounted under the results, so that clearing the search returns to its position. */}
        <View collapsable={false} aria-hidden={isSearching} style={styles.browseList}>
          <BrowseList sections={browseSections} newWordIds={newWordIds} onOpen={openLookup} />
        </View>
        {isSearching && (
          <SearchResults
            lookups={dictionary.searchWords(query)}
            newWordIds={newWordIds}
            onOpen={openLookup}
          />
        )}
      </View>
      {lookup && <WordPopup lookup={lookup} onClose={() => setLookup(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  lists: { flex: 1, marginTop: spacing.xxs },
  browseList: { flex: 1 },
  browseModes: { flexShrink: 1, paddingTop: spacing.xs },
});
