import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { IconButton } from "@/src/components/ui/IconButton";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { READING_MODES } from "@/src/domain/settings";
import { CONCEALMENTS, type Recitation } from "@/src/hooks/useRecitation";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  recitation: Recitation;
  /** Controls at the trailing edge. */
  children?: ReactNode;
};

/** Chooses what the text shows: the reading mode, or the concealment while the pupil recites. */
export function ReaderToolbar({ recitation, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const readingMode = useSetting("readingMode");
  const updateSettings = useUpdateSettings();
  const { concealment, setConcealment, revealedSentenceIds } = recitation;

  if (!concealment) {
    return (
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t("common.readingMode")}
          values={READING_MODES}
          selectedValue={readingMode}
          getLabel={(mode) => t(`common.readingModes.${mode}`)}
          onChange={(mode) => updateSettings({ readingMode: mode })}
        />
        {children}
      </View>
    );
  }

  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label={t("reader.concealment")}
        values={CONCEALMENTS}
        selectedValue={concealment}
        getLabel={(value) => t(`reader.concealments.${value}`)}
        onChange={setConcealment}
      />
      <View style={styles.actions}>
        <IconButton
          icon={RotateCcw}
          label={t("reader.concealAgain")}
          disabled={revealedSentenceIds.length === 0}
          onPress={() => setConcealment(concealment)}
        />
        <Chip
          label={t("common.done")}
          colors={{ background: colors.brand, foreground: colors.onBrand }}
          onPress={() => setConcealment(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  actions: { flexDirection: "row" },
});
