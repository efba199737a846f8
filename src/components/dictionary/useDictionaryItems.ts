import type { BrowseSection, DictionarySection } from "@/src/domain/dictionarySections";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useDelayedValue } from "@/src/hooks/useDelayedValue";

/** The result count and the five rows that a phone shows above its keyboard. */
const IMMEDIATE_ITEM_COUNT = 6;

/** An item without a lookup is its section's header. */
export type DictionaryItem = { section: DictionarySection; lookup?: WordLookup };

/**
 * The search results, or `browseSections` while `searchResults` is null. FlashList keeps over twenty
 * rows mounted, so a keystroke replaces the first few at once, and the others while `isUpdating`.
 */
export function useDictionaryItems(
  browseSections: BrowseSection[],
  searchResults: WordLookup[] | null,
) {
  const delayedResults = useDelayedValue(searchResults, null);
  const browseItems = browseSections.flatMap(listItems);
  const items = searchResults ? listResultItems(searchResults) : browseItems;
  const delayedItems = delayedResults ? listResultItems(delayedResults) : browseItems;

  const isUpdating = searchResults !== delayedResults && items.length > IMMEDIATE_ITEM_COUNT;
  return {
    isUpdating,
    items: isUpdating
      ? [...items.slice(0, IMMEDIATE_ITEM_COUNT), ...delayedItems.slice(IMMEDIATE_ITEM_COUNT)]
      : items,
  };
}

function listResultItems(lookups: WordLookup[]): DictionaryItem[] {
  return listItems({ kind: "results", lookups });
}

function listItems(section: DictionarySection): DictionaryItem[] {
  if (section.lookups.length === 0) return [];
  return [{ section }, ...section.lookups.map((lookup) => ({ section, lookup }))];
}
