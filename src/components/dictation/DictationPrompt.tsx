import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Oriole, type OriolePose } from "@/src/components/art/Oriole";
import { Card } from "@/src/components/ui/Card";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import type { DictationItem } from "@/src/domain/dictation/dictationItems";
import { isReading, type DictationState } from "@/src/domain/dictation/dictationState";
import type { UnitColors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

const MIN_HINT_WIDTH = 200;

type Props = {
  item: DictationItem;
  state: DictationState;
  colors: UnitColors;
  isHintVisible: boolean;
};

/** Shows no English, in its text or its labels. */
export function DictationPrompt({ item, state, colors, isHintVisible }: Props) {
  const { t } = useTranslation();
  const { isCompact, isLandscapePhone, isTablet } = useLayout();
  const { phase, itemIndex, remainingSeconds } = state;
  const ringSize = isCompact ? 148 : isTablet ? 280 : 240;
  const percent = phase === "writing" ? (100 * remainingSeconds) / item.writingSeconds : 100;

  return (
    <View
      style={[
        styles.prompt,
        isCompact && styles.compactPrompt,
        isLandscapePhone && styles.landscapePrompt,
      ]}
    >
      <ProgressRing
        percent={phase === "paused" ? 0 : percent}
        size={ringSize}
        strokeWidth={isCompact ? 8 : 12}
        color={colors.main}
      >
        <View
          style={[
            styles.disc,
            { width: ringSize * 0.82, height: ringSize * 0.82, backgroundColor: colors.soft },
          ]}
        >
          <Oriole pose={getPose(state)} size={ringSize * 0.62} />
        </View>
      </ProgressRing>
      <View style={[styles.prompt, isCompact && styles.compactPrompt, styles.texts]}>
        <View>
          <Text role="heading" variant={isCompact ? "display" : "hero"} style={styles.centred}>
            {t("dictation.wordNumber", { number: itemIndex + 1 })}
          </Text>
          <Text variant="heading" color={colors.main} style={styles.centred}>
            {t(`dictation.phases.${phase}`, { seconds: remainingSeconds })}
          </Text>
        </View>
        <View style={[styles.hintSlot, isLandscapePhone && styles.landscapeHintSlot]}>
          {(isHintVisible || item.hasHomophone) && <Hint item={item} />}
        </View>
      </View>
    </View>
  );
}

function Hint({ item: { hint, form, hasHomophone } }: Pick<Props, "item">) {
  const { t } = useTranslation();
  return (
    <Card style={styles.hint}>
      {hasHomophone && (
        <Text variant="caption" isSecondary style={styles.centred}>
          {t("dictation.homophone")}
        </Text>
      )}
      <Text variant="title" style={styles.centred}>
        {hint}
      </Text>
      {form && (
        <Text variant="label" isSecondary style={styles.centred}>
          {t(`word.forms.${form.label}`)}
        </Text>
      )}
    </Card>
  );
}

function getPose(state: DictationState): OriolePose {
  if (state.phase === "paused") return "sleeping";
  return isReading(state) ? "singing" : "reading";
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", gap: spacing.xl },
  compactPrompt: { gap: spacing.md },
  landscapePrompt: { flexDirection: "row", justifyContent: "center", gap: spacing.xxl },
  texts: { maxWidth: "100%", flexShrink: 1 },
  disc: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
  centred: { textAlign: "center" },
  // Reserved while empty, so that a hint does not move the rest.
  hintSlot: { minHeight: 96, maxWidth: "100%" },
  landscapeHintSlot: { minHeight: 0, minWidth: MIN_HINT_WIDTH },
  hint: { minWidth: MIN_HINT_WIDTH, paddingVertical: spacing.md, paddingHorizontal: spacing.xl },
});
