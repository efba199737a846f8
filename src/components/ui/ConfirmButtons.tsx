import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { Button } from "./Button";

type Props = {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** The buttons of a Dialog that asks before an action that loses something. */
export function ConfirmButtons({ confirmLabel, cancelLabel, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const { isLandscapePhone } = useLayout();
  const buttonStyle = isLandscapePhone && styles.landscapeButton;
  return (
    <View style={[styles.buttons, isLandscapePhone && styles.landscapeButtons]}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} style={buttonStyle} />
      <Button
        variant="outline"
        label={cancelLabel ?? t("common.cancel")}
        onPress={onCancel}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  landscapeButtons: { flexDirection: "row-reverse", marginBottom: spacing.sm },
  landscapeButton: { flex: 1 },
});
