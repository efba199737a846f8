import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import type { PartOfSpeech } from "@/src/domain/content";
import { radii, spacing } from "@/src/theme/metrics";

import { useAccentColors } from "./useAccentColors";

type Props = { pos: PartOfSpeech };

export function PartOfSpeechTag({ pos }: Props) {
  const { t } = useTranslation();
  const { soft, strong } = useAccentColors();
  return (
    <View style={[styles.tag, { backgroundColor: soft }]}>
      <Text variant="tag" color={strong}>
        {t(`word.partsOfSpeech.${pos}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs + 1, borderRadius: radii.pill },
});
