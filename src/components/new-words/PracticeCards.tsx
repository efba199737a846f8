import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

import { HomeworkLinks } from "./HomeworkLinks";
import { PracticeCard } from "./PracticeCard";

export function PracticeCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greenColors = useUnitColors(1);
  const blueColors = useUnitColors(2);
  return (
    <View style={styles.cards}>
      <PracticeCard
        icon={ListChecks}
        title={t("newWords.wordTest")}
        description={t("newWords.wordTestDescription")}
        colors={blueColors}
        onPress={() => navigation.navigate("WordTest", { source: { kind: "newWords" } })}
      />
      <PracticeCard
        icon={PencilLine}
        title={t("newWords.spelling")}
        description={t("newWords.spellingDescription")}
        colors={greenColors}
        onPress={() => navigation.navigate("Spelling", { source: { kind: "newWords" } })}
      />
      <HomeworkLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
