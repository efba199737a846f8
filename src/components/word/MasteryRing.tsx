import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { isMastered } from "@/src/domain/practice/mastery";
import { useTheme } from "@/src/theme/useTheme";

const LOW_MASTERY_PERCENT = 50;

type Props = { mastery: number };

export function MasteryRing({ mastery }: Props) {
  const { colors } = useTheme();
  const color = mastery < LOW_MASTERY_PERCENT ? colors.newWord : colors.correct;
  return (
    <View accessible role="img" aria-label={useMasteryLabel(mastery)}>
      <ProgressRing percent={mastery} size={46} strokeWidth={4} color={color}>
        <Text
          variant="tag"
          color={isMastered(mastery) ? color : undefined}
          maxFontSizeMultiplier={1}
        >
          {`${mastery}%`}
        </Text>
      </ProgressRing>
    </View>
  );
}

export function useMasteryLabel(mastery: number): string {
  const { t } = useTranslation();
  return t(isMastered(mastery) ? "word.mastered" : "word.mastery", { percent: mastery });
}
