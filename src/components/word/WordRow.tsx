import { uniq } from "es-toolkit/array/uniq";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { indexGroupsBy } from "@/src/domain/collections";
import { getSenses, type Sense, type Word, type WordForm } from "@/src/domain/content";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { spacing } from "@/src/theme/metrics";

import { Phonetic } from "./Phonetic";
import { PronunciationButton } from "./PronunciationButton";
import { useAccentColors } from "./useAccentColors";

type Props = Pick<ViewProps, "accessibilityActions" | "onAccessibilityAction"> & {
  word: Word;
  /** Shown before the word's other senses. Defaults to its main sense. */
  sense?: Sense;
  /** Named under the meaning. */
  form?: WordForm;
  onPress: () => void;
  /** Before the word, such as a mastery ring. */
  leading?: ReactNode;
  /** After the meaning, such as a date. */
  detail?: ReactNode;
  /** Replaces the pronunciation button. */
  control?: ReactNode;
};

export function WordRow({
  word,
  sense = word,
  form,
  leading,
  detail,
  control,
  ...touchableProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const accentColors = useAccentColors();
  const sensesByPos = indexGroupsBy(uniq([sense, ...getSenses(word)]), ({ pos }) => pos);
  const meanings = Array.from(sensesByPos, ([pos, senses]) => {
    const abbreviation = t(`word.partOfSpeechAbbreviations.${pos}`);
    return `${abbreviation} ${senses.map(({ zh }) => zh).join("；")}`;
  }).join("；");

  const meaningText = (
    <Text isSecondary numberOfLines={1} style={styles.meaning}>
      {meanings}
    </Text>
  );
  const lines = (
    <>
      <View style={styles.headline}>
        <Text variant="heading" style={styles.word}>
          {word.text}
        </Text>
        <Phonetic phonetic={word.phonetic} style={styles.phonetic} />
      </View>
      {detail ? (
        <View style={styles.subline}>
          {meaningText}
          {detail}
        </View>
      ) : (
        meaningText
      )}
      {form && (
        <Text variant="caption" isSecondary>
          {`${t(`word.forms.${form.label}`)} `}
          <Text variant="label" color={accentColors.main}>
            {form.text}
          </Text>
        </Text>
      )}
    </>
  );

  // The Dictionary renders a screen of these on each keystroke, so a row has no view that it does not need.
  return (
    <View style={styles.row}>
      <Touchable
        style={[styles.target, leading !== undefined && styles.leadingTarget]}
        {...touchableProps}
      >
        {leading}
        {leading ? <View style={styles.lines}>{lines}</View> : lines}
      </Touchable>
      {control ?? <PronunciationButton audioKey={word.audioKey} text={word.text} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    backgroundColor: colors.card,
  },
  target: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm + spacing.xxs },
  leadingTarget: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1 },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  word: { fontSize: 19, lineHeight: 26, flexShrink: 1 },
  phonetic: { fontSize: 14, lineHeight: 20, flexShrink: 1 },
  subline: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  meaning: { flexShrink: 1, fontSize: 14, lineHeight: 22 },
}));
