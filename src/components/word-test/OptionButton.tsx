import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { AnswerIcon } from "@/src/components/practice/AnswerIcon";

export type OptionState = "idle" | "correct" | "wrong";

type Props = {
  text: string;
  state: OptionState;
  isAnswered: boolean;
  disabled: boolean;
  onPress: () => void;
};

export function OptionButton({ text, state, isAnswered, disabled, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isLandscapePhone, isTall } = useLayout();
  const stateLabel = state === "correct" ? t("practice.right") : t("practice.wrong");

  return (
    <Pressable
      role="button"
      aria-label={state === "idle" ? text : `${text}, ${stateLabel}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isCompact && styles.compactOption,
        isLandscapePhone && styles.gridOption,
        isTall && styles.tallOption,
        state !== "idle" && styles[state],
        pressed && styles.pressed,
      ]}
    >
      <Text
        variant="heading"
        isSecondary={isAnswered && state === "idle"}
        style={[styles.text, !isCompact && styles.largeText, isTall && styles.tallText]}
      >
        {text}
      </Text>
      {state !== "idle" && <AnswerIcon isCorrect={state === "correct"} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 64,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  compactOption: { minHeight: MIN_TOUCH_TARGET, borderRadius: radii.md },
  gridOption: { flexGrow: 1, flexBasis: "45%" },
  tallOption: { minHeight: 88, paddingHorizontal: spacing.xxl },
  pressed: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  correct: { borderColor: colors.correct, backgroundColor: colors.correctSoft },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongSoft },
  text: { flex: 1 },
  largeText: { fontSize: 20, lineHeight: 27 },
  tallText: { fontSize: 24, lineHeight: 32 },
}));
