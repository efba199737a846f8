import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";

type Props = {
  /** 1-based. */
  itemNumber: number;
  completedCount: number;
  totalCount: number;
  /** Names the progress bar. Defaults to the number of the question. */
  progressLabel?: string;
  closeLabel?: string;
  /** Defaults to going back. */
  onClose?: () => void;
};

export function PracticeHeader({
  itemNumber,
  completedCount,
  totalCount,
  progressLabel,
  closeLabel,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[screenStyles.column, styles.header]}>
      <IconButton
        icon={X}
        size={24}
        label={closeLabel ?? t("common.close")}
        onPress={onClose ?? navigation.goBack}
      />
      <ProgressBar
        percent={(100 * completedCount) / totalCount}
        label={progressLabel ?? t("practice.progress", { number: itemNumber, total: totalCount })}
        height={12}
        style={styles.bar}
      />
      <Text
        aria-hidden
        variant="heading"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.count}
      >
        {`${itemNumber} / ${totalCount}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs },
  bar: { flex: 1, marginHorizontal: spacing.xs },
  count: { minWidth: 62, paddingLeft: spacing.xs, textAlign: "right" },
});
