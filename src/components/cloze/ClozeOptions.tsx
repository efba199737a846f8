import AudioLines from "lucide-react-native/icons/audio-lines";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Lesson } from "@/src/domain/content";
import type { ClozeBlank } from "@/src/domain/practice/cloze";
import { useLessonPlayer, useLessonStatus } from "@/src/hooks/usePlayer";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

type Props = {
  lesson: Lesson;
  blank: ClozeBlank;
  /** 1-based. */
  blankNumber: number;
  choice: string | null;
  canSubmit: boolean;
  onChoose: (option: string) => void;
  onSubmit: () => void;
};

export function ClozeOptions({
  lesson,
  blank,
  blankNumber,
  choice,
  canSubmit,
  onChoose,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const unitColors = useUnitColors(lesson.unit);
  const { isCompact, isLandscapePhone } = useLayout();
  const { playSentenceOnce } = useLessonPlayer();
  const isPlaying = useLessonStatus(lesson.id) === "playing";
  const playerButtonColors = { background: unitColors.playerTrack, foreground: colors.onPlayer };

  return (
    <PracticeFooter backgroundColor={unitColors.player}>
      <View
        role="radiogroup"
        aria-label={t("cloze.options", { number: blankNumber })}
        style={styles.options}
      >
        {blank.options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === choice}
            onPress={() => onChoose(option)}
            style={[
              styles.option,
              !isCompact && styles.largeOption,
              isLandscapePhone && styles.singleRowOption,
              option === choice && styles.chosenOption,
            ]}
          >
            <Text variant="heading" style={[styles.text, !isCompact && styles.largeText]}>
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          icon={isPlaying ? AudioLines : Volume2}
          label={t("cloze.listen")}
          colors={playerButtonColors}
          onPress={() => playSentenceOnce(blank.token.sentenceId)}
          style={styles.action}
        />
        <Button
          label={t("cloze.submit")}
          colors={canSubmit ? undefined : playerButtonColors}
          disabled={!canSubmit}
          onPress={onSubmit}
          style={styles.action}
        />
      </View>
    </PracticeFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: "45%",
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    justifyContent: "center",
    borderRadius: radii.md,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  largeOption: { minHeight: 56 },
  singleRowOption: { flexBasis: "20%" },
  chosenOption: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  text: { textAlign: "center" },
  largeText: { fontSize: 20, lineHeight: 27 },
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
}));
