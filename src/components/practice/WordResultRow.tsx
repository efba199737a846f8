import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import MoveRight from "lucide-react-native/icons/move-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { WordRow } from "@/src/components/word/WordRow";
import type { WordForm } from "@/src/domain/content";
import type { MasteryChange, WordResult } from "@/src/domain/practice/answers";
import { useBook } from "@/src/hooks/useBook";
import { useAddNewWords, useIsNewWord } from "@/src/hooks/useNewWords";
import { useWordPlayer } from "@/src/hooks/usePlayer";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { AnswerIcon } from "./AnswerIcon";

type Props = { result: WordResult; form: WordForm | undefined };

/** A new word shows its mastery. Any other word can be added when missed, and heard when not. */
export function WordResultRow({ result: { wordId, isCorrect, mastery }, form }: Props) {
  const word = useBook().getWord(wordId);
  const { play } = useWordPlayer();
  const addControl = isCorrect ? undefined : <AddWordControl wordId={wordId} text={word.text} />;
  return (
    <WordRow
      word={word}
      form={form}
      onPress={() => void play((form ?? word).audioKey)}
      leading={<AnswerIcon isCorrect={isCorrect} />}
      control={mastery ? <MasteryChangeLabel {...mastery} /> : addControl}
    />
  );
}

function MasteryChangeLabel({ before, after }: MasteryChange) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t("practice.masteryChange", { before, after })}
      style={styles.mastery}
    >
      <Text variant="tag" isSecondary>
        {t("practice.mastery")}
      </Text>
      <View style={styles.change}>
        {before !== after && (
          <>
            <Text variant="caption" isSecondary>{`${before}%`}</Text>
            <Icon icon={MoveRight} size={14} color={colors.secondaryText} />
          </>
        )}
        <Text variant="heading" color={after > before ? colors.correct : undefined}>
          {`${after}%`}
        </Text>
      </View>
    </View>
  );
}

function AddWordControl({ wordId, text }: { wordId: string; text: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const addNewWords = useAddNewWords();
  const isNewWord = useIsNewWord(wordId);

  if (!isNewWord) {
    return (
      <IconButton
        icon={BookmarkPlus}
        label={t("practice.addWord", { text })}
        onPress={() => addNewWords([wordId])}
      />
    );
  }
  return (
    <View style={styles.added}>
      <Icon icon={BookmarkCheck} color={colors.newWord} />
      <Text variant="tag" color={colors.newWord}>
        {t("practice.added")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mastery: { alignItems: "flex-end", paddingLeft: spacing.sm, paddingRight: spacing.md },
  change: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  added: { minWidth: MIN_TOUCH_TARGET, alignItems: "center" },
});
