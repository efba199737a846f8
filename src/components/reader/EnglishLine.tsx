import type { WordToken } from "@/src/domain/content";
import { isNewWordToken } from "@/src/domain/newWords";
import { useLessonTextStyle } from "@/src/hooks/useLessonTextStyle";
import { useNewWordIds } from "@/src/hooks/useNewWords";
import { useSpokenTokenIndex } from "@/src/hooks/usePlaybackPosition";

import { LessonWord } from "./LessonWord";
import { TokenFlow } from "./TokenFlow";

type Props = {
  sentenceId: string;
  heldToken: WordToken | null;
  onTouchWord: (token: WordToken) => void;
};

export function EnglishLine({ sentenceId, heldToken, onTouchWord }: Props) {
  const spokenTokenIndex = useSpokenTokenIndex(sentenceId);
  const newWordIds = useNewWordIds();
  const fontStyle = useLessonTextStyle().en;

  return (
    <TokenFlow
      sentenceId={sentenceId}
      renderWord={(token) => (
        <LessonWord
          token={token}
          fontStyle={fontStyle}
          isSpoken={token.index === spokenTokenIndex}
          isNewWord={isNewWordToken(token, newWordIds)}
          isHeld={token === heldToken}
          onTouch={onTouchWord}
        />
      )}
    />
  );
}
