import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import ListChecks from "lucide-react-native/icons/list-checks";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import PenLine from "lucide-react-native/icons/pen-line";
import Speech from "lucide-react-native/icons/speech";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { OptionRow } from "@/src/components/ui/OptionRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Lesson } from "@/src/domain/content";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

type Props = {
  lesson: Lesson;
  onStartShadowing: () => void;
  onStartRecitation: () => void;
};

export function PracticeMenu({ lesson, onStartShadowing, onStartRecitation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitColors = useUnitColors(lesson.unit);
  const [isOpen, setIsOpen] = useState(false);
  const source = { kind: "lesson", lessonId: lesson.id } as const;
  const items = [
    { name: "shadowing", icon: Speech, start: onStartShadowing },
    { name: "recitation", icon: EyeOff, start: onStartRecitation },
    {
      name: "wordTest",
      icon: ListChecks,
      start: () => navigation.navigate("WordTest", { source }),
    },
    { name: "spelling", icon: PenLine, start: () => navigation.navigate("Spelling", { source }) },
  ] as const;

  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsOpen(true)}>
        <Icon icon={NotebookPen} size={20} color={unitColors.main} />
        <Text variant="tag" color={unitColors.main} maxFontSizeMultiplier={1.2}>
          {t("reader.practise")}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet label={t("reader.practiseTitle")} onClose={() => setIsOpen(false)}>
          <Text role="heading" variant="title" style={styles.title}>
            {t("reader.practiseTitle")}
          </Text>
          {items.map(({ name, icon, start }) => (
            <OptionRow
              key={name}
              icon={icon}
              label={t(`reader.${name}`)}
              description={t(`reader.${name}Description`)}
              onPress={() => {
                setIsOpen(false);
                start();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { marginBottom: spacing.md },
});
