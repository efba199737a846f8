import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View, type TextInputInstance } from "react-native";

import type { Word } from "@/src/domain/content";
import { extractLetters, getHintIndexes } from "@/src/domain/practice/spelling";

import { LetterBoxes, type LetterBox } from "./LetterBoxes";

type Props = {
  word: Word;
  value: string;
  wrongAttemptCount: number;
  onChange: (text: string) => void;
  onSubmit: () => void;
};

/** An invisible text field over the letter boxes. It takes the taps, the keys and the focus. */
export function SpellingInput({ word, value, wrongAttemptCount, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputInstance>(null);
  const hintIndexes = getHintIndexes(word, wrongAttemptCount);
  const letters = extractLetters(value);
  const answerLetters = extractLetters(word.text);
  const hint = [...answerLetters].map((letter, index) =>
    hintIndexes.includes(index) ? letter : "_",
  );

  // Brings back a keyboard that the pupil had dismissed.
  useEffect(() => {
    if (wrongAttemptCount > 0) inputRef.current?.focus();
  }, [wrongAttemptCount]);

  function getBox(index: number): LetterBox {
    const letter = letters[index];
    if (letter) return { letter, state: "filled" };
    return {
      letter: hintIndexes.includes(index) ? answerLetters.charAt(index) : "",
      state: index === letters.length ? "active" : "empty",
    };
  }

  return (
    <View>
      <LetterBoxes text={word.text + letters.slice(answerLetters.length)} getBox={getBox} />
      <TextInput
        ref={inputRef}
        aria-label={t("spelling.input")}
        accessibilityHint={
          hintIndexes.length > 0 ? t("spelling.hint", { letters: hint.join(" ") }) : undefined
        }
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus
        caretHidden
        contextMenuHidden
        // Android keyboards may ignore autoCorrect, but they type Latin letters without suggestions
        // in a password field. On iOS, "ascii-capable" leaves out the pinyin keyboards.
        keyboardType={Platform.select({ android: "visible-password", default: "ascii-capable" })}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        disableFullscreenUI
        returnKeyType="done"
        submitBehavior="submit"
        // The older name of submitBehavior, and the only one that react-native-web reads.
        blurOnSubmit={false}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...StyleSheet.absoluteFill,
    // iOS sends no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
    color: "transparent",
    // A tap then lands after the text, and so leaves the caret at its end.
    fontSize: 1,
  },
});
