import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Oriole } from "@/src/components/art/Oriole";
import { UnitCover } from "@/src/components/art/UnitCover";
import { Text } from "@/src/components/ui/Text";
import { radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useUnitColors } from "@/src/theme/useTheme";

const COVER_WIDTH = 88;

export function UnlockHero() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View style={styles.hero}>
      {!isCompact && (
        <View style={styles.art}>
          <TiltedCover unitNumber={2} rotation="-8deg" />
          <Oriole pose="reading" size={120} />
          <TiltedCover unitNumber={3} rotation="8deg" />
        </View>
      )}
      <Text role="heading" variant={isCompact ? "title" : "display"} style={styles.text}>
        {t("unlock.title")}
      </Text>
      <Text isSecondary style={styles.text}>
        {t("unlock.subtitle")}
      </Text>
    </View>
  );
}

function TiltedCover({ unitNumber, rotation }: { unitNumber: number; rotation: string }) {
  const unitColors = useUnitColors(unitNumber);
  const coverStyle = { backgroundColor: unitColors.soft, transform: [{ rotate: rotation }] };
  return (
    <View style={[styles.cover, coverStyle]}>
      <UnitCover unitNumber={unitNumber} colors={unitColors} width={COVER_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center" },
  art: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginBottom: spacing.lg },
  cover: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg, borderRadius: radii.md },
  text: { textAlign: "center" },
});
