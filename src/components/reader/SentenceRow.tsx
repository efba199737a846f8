import { uniqBy } from "es-toolkit/array/uniqBy";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { isWordToken, type Sentence, type WordToken } from "@/src/domain/content";
import { useBook } from "@/src/hooks/useBook";
import { useIsCurrentSentence } from "@/src/hooks/usePlayer";
import type { Concealment } from "@/src/hooks/useRecitation";
import { useSentenceGestures } from "@/src/hooks/useSentenceGestures";
import type { ReadingMode } from "@/src/domain/settings";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii } from "@/src/theme/metrics";

import { ConcealedWord } from "./ConcealedWord";
import { EnglishLine } from "./EnglishLine";
import { SentenceFrame } from "./SentenceFrame";
import { TokenFlow } from "./TokenFlow";

type Props = {
  sentence: Sentence;
  readingMode: ReadingMode;
  /** Null shows the English in full. */
  concealment: Concealment | null;
  /** Marks the sentence that the Reader was opened at, until something plays. */
  isMarked: boolean;
  onPlay: (sentenceId: string) => void;
  onHoldWord: (token: WordToken | null) => void;
  onLookUp: (token: WordToken) => void;
};

// FlashList calls renderItem outside the compiled component, so the row is memoised explicitly.
export const SentenceRow = memo(function SentenceRow({
  sentence,
  readingMode,
  concealment,
  isMarked,
  onPlay,
  onHoldWord,
  onLookUp,
}: Props) {
  const { t } = useTranslation();
  const book = useBook();
  const styles = useStyles();
  const isCurrent = useIsCurrentSentence(sentence.id);
  const { gesture, isPressed, heldToken, setTouchedToken } = useSentenceGestures({
    onTap: () => onPlay(sentence.id),
    onHoldWord,
    onLongPressWord: onLookUp,
  });

  const isEnglishVisible = readingMode !== "zh" && !concealment;
  const wordTokens = isEnglishVisible ? book.getTokens(sentence.id).filter(isWordToken) : [];
  const lookupActions = uniqBy(wordTokens, (token) => token.surface).map((token) => ({
    name: `lookUp:${token.index}`,
    label: t("reader.lookUp", { word: token.surface }),
    token,
  }));

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const lookupAction = lookupActions.find(({ name }) => name === nativeEvent.actionName);
    if (lookupAction) onLookUp(lookupAction.token);
    else onPlay(sentence.id);
  }

  function getEnglishLabel(): string {
    if (concealment !== "initials") return isEnglishVisible ? sentence.en : "";
    const tokens = book.getTokens(sentence.id).filter(isWordToken);
    return tokens.map(({ surface }) => surface.charAt(0)).join(" ");
  }

  function getHint(): string {
    if (concealment) return t("reader.revealHint");
    if (!sentence.speakerId) return t("reader.sentenceHint");
    return t("reader.spokenByHint", book.getCharacter(sentence.speakerId));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={[getEnglishLabel(), readingMode !== "en" && sentence.zh]
          .filter(Boolean)
          .join(" ")}
        aria-current={isCurrent}
        accessibilityState={{ selected: isCurrent }}
        accessibilityHint={getHint()}
        accessibilityActions={[
          { name: "activate", label: t("player.play") },
          ...lookupActions.map(({ name, label }) => ({ name, label })),
        ]}
        onAccessibilityAction={runAccessibilityAction}
        // iOS reports a double tap here, and not as the "activate" action.
        onAccessibilityTap={() => onPlay(sentence.id)}
        // The capture phase runs before a word reports itself, and never claims the touch.
        onStartShouldSetResponderCapture={() => {
          setTouchedToken(null);
          return false;
        }}
        style={(isPressed || isMarked) && styles.shaded}
      >
        <SentenceFrame
          sentence={sentence}
          isHighlighted={isCurrent}
          isTranslationVisible={readingMode !== "en"}
        >
          {concealment ? (
            <TokenFlow
              sentenceId={sentence.id}
              renderWord={(token) => <ConcealedWord token={token} concealment={concealment} />}
            />
          ) : (
            isEnglishVisible && (
              <EnglishLine
                sentenceId={sentence.id}
                heldToken={heldToken}
                onTouchWord={setTouchedToken}
              />
            )
          )}
        </SentenceFrame>
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles((colors) => ({
  shaded: { backgroundColor: colors.inset, borderRadius: radii.card },
}));
