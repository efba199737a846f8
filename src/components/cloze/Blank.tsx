import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerIcon } from "@/src/components/practice/AnswerIcon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useLessonTextStyle } from "@/src/hooks/useLessonTextStyle";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

/** Every empty blank has this width, so that it says nothing about the answer's length. */
const EMPTY_WIDTH_EM = 3.4;

type Props = {
  /** 1-based. */
  number: number;
  /** Screen readers hear the sentence from its blank, and skip its separate words. */
  maskedSentence: string;
  choice: string | null;
  /** Null until the exercise has been submitted. */
  answer: string | null;
  isActive: boolean;
  unitNumber: number;
  onPress: () => void;
};

export function Blank({
  number,
  maskedSentence,
  choice,
  answer,
  isActive,
  unitNumber,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const unitColors = useUnitColors(unitNumber);
  const textStyle = useLessonTextStyle();
  const status = getStatus(choice, answer);
  const isSelected = isActive && answer === null;
  const wordColors = {
    empty: colors.secondaryText,
    filled: unitColors.strong,
    right: colors.correct,
    wrong: colors.correct,
  };

  return (
    <Touchable
      aria-label={`${t(`cloze.${status}Blank`, { number, choice, answer })}. ${maskedSentence}`}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={[
        styles.blank,
        { minWidth: textStyle.en.fontSize * EMPTY_WIDTH_EM },
        status === "filled" && { borderColor: unitColors.tint, backgroundColor: unitColors.soft },
        status !== "filled" && styles[status],
        isSelected && styles.selected,
      ]}
    >
      {status === "wrong" && (
        <View style={styles.line}>
          <AnswerIcon isCorrect={false} size={textStyle.zh.fontSize} />
          <Text color={colors.wrong} style={[textStyle.zh, styles.wrongChoice]}>
            {choice}
          </Text>
        </View>
      )}
      <View style={styles.line}>
        <Text
          variant={status === "empty" ? "body" : "label"}
          color={wordColors[status]}
          style={[textStyle.en, status === "empty" && { fontSize: textStyle.zh.fontSize }]}
        >
          {answer ?? choice ?? number}
        </Text>
        {status === "right" && <AnswerIcon isCorrect size={textStyle.zh.fontSize} />}
      </View>
    </Touchable>
  );
}

function getStatus(choice: string | null, answer: string | null) {
  if (choice === null) return "empty";
  if (answer === null) return "filled";
  return choice === answer ? "right" : "wrong";
}

const useStyles = createThemedStyles((colors) => ({
  blank: {
    marginVertical: 1,
    marginRight: 1,
    paddingHorizontal: spacing.sm,
    alignItems: "center",
    borderRadius: radii.sm + spacing.xxs,
    borderWidth: 2,
  },
  empty: { borderColor: colors.divider, backgroundColor: colors.inset },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  right: { borderColor: colors.correctSoft, backgroundColor: colors.correctSoft },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.card },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  wrongChoice: { textDecorationLine: "line-through" },
}));
