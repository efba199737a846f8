import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import ListChecks from "lucide-react-native/icons/list-checks";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { DictationSource } from "@/src/domain/dictation/dictationLists";
import type { PracticeSource } from "@/src/domain/practice/practiceSource";
import type { UnitColors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { PracticeFooter } from "./PracticeFooter";

type Props = { source: PracticeSource; dictationSource: DictationSource; colors: UnitColors };

/** The footer of a word list: a test, spelling or a dictation over its words. */
export function PracticeActions({ source, dictationSource, colors }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const softColors = { background: colors.soft, foreground: colors.strong };
  return (
    <PracticeFooter>
      <View style={styles.actions}>
        <Action
          icon={ListChecks}
          label={t("newWords.wordTest")}
          {...softColors}
          onPress={() => navigation.navigate("WordTest", { source })}
        />
        <Action
          icon={PencilLine}
          label={t("newWords.spelling")}
          {...softColors}
          onPress={() => navigation.navigate("Spelling", { source })}
        />
        <Action
          icon={NotebookPen}
          label={t("dictation.title")}
          background={theme.colors.brand}
          foreground={theme.colors.onBrand}
          onPress={() => navigation.navigate("Dictation", { source: dictationSource })}
        />
      </View>
    </PracticeFooter>
  );
}

type ActionProps = {
  icon: LucideIcon;
  label: string;
  background: string;
  foreground: string;
  onPress: () => void;
};

function Action({ icon, label, background, foreground, onPress }: ActionProps) {
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: background }]}>
      <Icon icon={icon} color={foreground} />
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  label: { textAlign: "center" },
});
