import MoveRight from "lucide-react-native/icons/move-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { Phonetic } from "@/src/components/word/Phonetic";
import { SpeakerIcon } from "@/src/components/word/SpeakerIcon";
import { WordRow } from "@/src/components/word/WordRow";
import type { Word, WordForm } from "@/src/domain/content";
import { getBriefMeaning, type TaughtWord } from "@/src/domain/taughtWords";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useIsWordPlaying, useWordPlayer } from "@/src/hooks/usePlayer";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = TaughtWord & { formColor: string; onLookUp: (lookup: WordLookup) => void };

/** A word with a taught form reads "go → went". */
export function TaughtWordRow({ word, form, formColor, onLookUp }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!form) return <WordRow word={word} onPress={() => onLookUp({ wordId: word.id })} />;

  const meaning = `${t(`word.partOfSpeechAbbreviations.${word.pos}`)} ${getBriefMeaning(word)}`;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${word.text}, ${form.text} /${form.phonetic}/, ${meaning}, ${t(`word.forms.${form.label}`)}`}
        onPress={() => onLookUp({ wordId: word.id, formIndex: word.forms.indexOf(form) })}
        style={styles.target}
      >
        <View style={styles.headline}>
          <Text variant="heading" style={styles.word}>
            {word.text}
          </Text>
          <Icon icon={MoveRight} size={16} color={colors.secondaryText} />
          <Text variant="heading" color={formColor} style={styles.word}>
            {form.text}
          </Text>
          <Phonetic phonetic={form.phonetic} style={styles.detail} />
        </View>
        <Text isSecondary numberOfLines={1} style={styles.detail}>
          {meaning}
        </Text>
      </Touchable>
      <PairPronunciationButton word={word} form={form} />
    </View>
  );
}

/** Plays the headword and then the form, as a class recites them. */
function PairPronunciationButton({ word, form }: { word: Word; form: WordForm }) {
  const { t } = useTranslation();
  const { play } = useWordPlayer();
  const isFormPlaying = useIsWordPlaying(form.audioKey);

  async function playPair() {
    if ((await play(word.audioKey)) === "finished") await play(form.audioKey);
  }

  return (
    <Touchable
      aria-label={t("word.pronounce", { text: `${word.text}, ${form.text}` })}
      onPress={() => void playPair()}
      style={styles.button}
    >
      <SpeakerIcon audioKey={isFormPlaying ? form.audioKey : word.audioKey} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  target: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm + spacing.xxs },
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  word: { fontSize: 19, lineHeight: 26, flexShrink: 1 },
  detail: { fontSize: 14, lineHeight: 22, flexShrink: 1 },
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
