import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { PartOfSpeechTag } from "@/src/components/word/PartOfSpeechTag";
import { Phonetic } from "@/src/components/word/Phonetic";
import { PronunciationButton } from "@/src/components/word/PronunciationButton";
import { SpeakerIcon } from "@/src/components/word/SpeakerIcon";
import type { QuestionType, Word } from "@/src/domain/content";
import { useWordPlayer } from "@/src/hooks/usePlayer";
import { usePromptAudio } from "@/src/hooks/usePromptAudio";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

type PromptProps = { word: Word; isAnswered: boolean };
type Props = PromptProps & { type: QuestionType };

const PROMPTS = { enToZh: EnglishPrompt, zhToEn: ChinesePrompt, audio: AudioPrompt };

/** The types share a minimum height, so that the options stay in one position through a test. */
export function QuestionPrompt({ type, ...promptProps }: Props) {
  const styles = useStyles();
  const { isCompact, isTall } = useLayout();
  const Prompt = PROMPTS[type];
  return (
    <View style={[styles.prompt, isCompact && styles.compactPrompt, isTall && styles.tallPrompt]}>
      <Prompt {...promptProps} />
    </View>
  );
}

function EnglishPrompt({ word }: PromptProps) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <>
      <Text role="heading" variant={isCompact ? "display" : "hero"} style={styles.text}>
        {word.text}
      </Text>
      <PhoneticButton word={word} />
    </>
  );
}

function ChinesePrompt({ word, isAnswered }: PromptProps) {
  const styles = useStyles();
  const { isCompact, isTall } = useLayout();
  const regularVariant = isTall ? "hero" : "display";
  return (
    <>
      <Text role="heading" variant={isCompact ? "title" : regularVariant} style={styles.text}>
        {word.zh}
      </Text>
      <View style={styles.detail}>
        {isAnswered ? <PhoneticButton word={word} /> : <PartOfSpeechTag pos={word.pos} />}
      </View>
    </>
  );
}

function AudioPrompt({ word, isAnswered }: PromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  usePromptAudio(word.audioKey);
  return (
    <>
      <PronunciationButton audioKey={word.audioKey} isProminent size={isCompact ? 60 : 92} />
      <Text variant={isAnswered ? "heading" : "body"} isSecondary={!isAnswered} style={styles.text}>
        {isAnswered ? word.zh : t("wordTest.listenAgain")}
      </Text>
    </>
  );
}

function PhoneticButton({ word }: { word: Word }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { play } = useWordPlayer();
  return (
    <Touchable
      aria-label={t("word.pronounce", { text: `${word.text} /${word.phonetic}/` })}
      onPress={() => void play(word.audioKey)}
      style={styles.detail}
    >
      <View style={styles.pill}>
        <SpeakerIcon audioKey={word.audioKey} size={20} />
        <Phonetic phonetic={word.phonetic} isSecondary={false} style={styles.phonetic} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    minHeight: 192,
    paddingVertical: spacing.md,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  compactPrompt: { minHeight: 108, paddingVertical: spacing.sm, gap: spacing.xs },
  tallPrompt: { minHeight: 320 },
  text: { textAlign: "center" },
  detail: { minHeight: MIN_TOUCH_TARGET, maxWidth: "100%", justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  phonetic: { flexShrink: 1 },
}));
