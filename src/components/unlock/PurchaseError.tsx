import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { PurchaseErrorReason } from "@/src/services/billing/createPurchaseServices";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

const ICONS = {
  connection: WifiOff,
  failed: CircleAlert,
  notSaved: CircleAlert,
  unavailable: Info,
  nothingToRestore: Info,
};

type Props = { reason: PurchaseErrorReason };

export function PurchaseError({ reason }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`unlock.errors.${reason}.title`);
  const isInformation = ICONS[reason] === Info;
  const backgroundColor = isInformation ? colors.brandSoft : colors.wrongSoft;

  useAnnouncement(title);

  return (
    <View accessible role="alert" style={[styles.container, { backgroundColor }]}>
      <Icon icon={ICONS[reason]} color={isInformation ? colors.brandStrong : colors.wrong} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{t(`unlock.errors.${reason}.message`)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  texts: { flex: 1 },
});
