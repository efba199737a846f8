import { InlineSheet } from "@/src/components/ui/InlineSheet";
import { Sheet, type SheetProps } from "@/src/components/ui/Sheet";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useLookupAudio } from "@/src/hooks/useLookupAudio";
import { useLookupHistory } from "@/src/hooks/useLookupHistory";

import { LookupPage } from "./LookupPage";
import { WordActions } from "./WordActions";

type Props = { lookup: WordLookup; onClose: () => void };

/** Open while it is mounted. */
export function WordPopup({ lookup, onClose }: Props) {
  useLookupAudio(lookup);
  return <Sheet {...useSheetProps({ lookup, onClose })} />;
}

/** Invisible and silent until `isOpen`, so that it can be rendered while a word is being held. */
export function InlineWordPopup({ lookup, isOpen, onClose }: Props & { isOpen: boolean }) {
  useLookupAudio(isOpen ? lookup : null);
  return <InlineSheet isOpen={isOpen} {...useSheetProps({ lookup, onClose })} />;
}

function useSheetProps({ lookup, onClose }: Props): SheetProps {
  const history = useLookupHistory(lookup);
  const { word } = history.entry;
  return {
    label: word.text,
    scrollKey: history.pageKey,
    footer: <WordActions word={word} onClose={onClose} />,
    children: <LookupPage history={history} onClose={onClose} />,
    onClose,
  };
}
