import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import type { Word } from "@/src/domain/content";
import { canSpellWord } from "@/src/domain/practice/spelling";
import { useLessonPlayer } from "@/src/hooks/usePlayer";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { NewWordToggle } from "./NewWordToggle";

type Props = { word: Word; onClose: () => void };

export function WordActions({ word, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLandscapePhone } = useLayout();
  const halfStyle = isLandscapePhone && styles.half;
  const lessonPlayer = useLessonPlayer();

  function startPractice(routeName: "WordTest" | "Spelling") {
    // Otherwise closing would resume the lesson until the practice screen pauses it.
    lessonPlayer.pause();
    onClose();
    navigation.navigate(routeName, { source: { kind: "word", wordId: word.id } });
  }

  return (
    <View style={[styles.actions, isLandscapePhone && styles.landscapeActions]}>
      <View style={halfStyle}>
        <NewWordToggle wordId={word.id} />
      </View>
      <View style={[styles.practiceButtons, halfStyle]}>
        <Button
          variant="outline"
          label={t("wordPopup.test")}
          onPress={() => startPractice("WordTest")}
          style={styles.practiceButton}
        />
        {canSpellWord(word) && (
          <Button
            variant="outline"
            label={t("wordPopup.spell")}
            onPress={() => startPractice("Spelling")}
            style={styles.practiceButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  landscapeActions: { flexDirection: "row" },
  half: { flex: 1 },
  practiceButtons: { flexDirection: "row", gap: spacing.sm },
  practiceButton: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
});
