import { Sheet } from "@/src/components/ui/Sheet";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useLookupHistory } from "@/src/hooks/useLookupHistory";

import { LookupPage } from "./LookupPage";
import { WordActions } from "./WordActions";

type Props = { lookup: WordLookup; onClose: () => void };

/** Open while it is mounted. */
export function WordPopup({ lookup, onClose }: Props) {
  const history = useLookupHistory(lookup);
  const { word } = history.entry;
  return (
    <Sheet
      label={word.text}
      scrollKey={history.pageKey}
      footer={<WordActions word={word} onClose={onClose} />}
      onClose={onClose}
    >
      <LookupPage history={history} onClose={onClose} />
    </Sheet>
  );
}
