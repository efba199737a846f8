import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/src/components/ui/Text";
import type { Word } from "@/src/domain/content";
import { extractLetters, MAX_SPELLING_ATTEMPT_COUNT } from "@/src/domain/practice/spelling";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = { word: Word; wrongInputs: string[]; isKeyboardChinese: boolean };

/** The line below the letter boxes: what went wrong, or else the number of letters. */
export function SpellingStatus({ word, wrongInputs, isKeyboardChinese }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function findErrorMessage(): string | undefined {
    if (isKeyboardChinese) return t("spelling.switchKeyboard");
    if (wrongInputs.length === 0) return undefined;
    const count = MAX_SPELLING_ATTEMPT_COUNT - wrongInputs.length;
    return t("spelling.tryAgain", { input: wrongInputs.at(-1), count });
  }

  const errorMessage = findErrorMessage();
  useAnnouncement(errorMessage);

  return (
    <Text
      variant="label"
      color={errorMessage ? colors.wrong : colors.secondaryText}
      style={styles.status}
    >
      {errorMessage ?? t("spelling.letterCount", { count: extractLetters(word.text).length })}
    </Text>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs, textAlign: "center" },
});
