import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ParentalGate } from "@/src/components/parental-gate/ParentalGate";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { usePurchaseFlow, type PurchaseFlow } from "@/src/hooks/usePurchaseFlow";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { PurchaseError } from "./PurchaseError";

export function PurchasePanel() {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const flow = usePurchaseFlow();
  const { price, pendingAction, errorReason } = flow;
  const statusKey = getStatusKey(flow);

  if (flow.isUnavailable) {
    return (
      <View style={styles.panel}>
        <PurchaseError reason="unavailable" />
      </View>
    );
  }
  return (
    <View style={[styles.panel, isTablet && styles.tabletPanel]}>
      {errorReason ? (
        <PurchaseError reason={errorReason} />
      ) : (
        <Text role="status" variant="caption" isSecondary style={styles.status}>
          {statusKey && t(statusKey)}
        </Text>
      )}
      {flow.canRetry ? (
        <Button icon={RotateCw} label={t("common.retry")} onPress={flow.retryAction} />
      ) : (
        <Button
          label={price === null ? t("unlock.buy") : t("unlock.buyAtPrice", { price })}
          isBusy={pendingAction === "buy"}
          disabled={pendingAction === "restore"}
          onPress={flow.buyBook}
        />
      )}
      <Button
        variant="plain"
        label={t("unlock.restore")}
        isBusy={pendingAction === "restore"}
        disabled={pendingAction === "buy"}
        onPress={flow.restorePurchase}
      />
      <ParentalGate isOpen={flow.isGateOpen} onPass={flow.passGate} onCancel={flow.cancelGate} />
    </View>
  );
}

function getStatusKey({ pendingAction, isCancelled, isLoadingPrice, price }: PurchaseFlow) {
  if (pendingAction) return "unlock.pending";
  if (isCancelled) return "unlock.cancelled";
  if (isLoadingPrice) return "unlock.loadingPrice";
  return price === null ? "unlock.priceMissing" : null;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.sm },
  // The minimum height has room for an error, so that the buttons do not move when one appears.
  tabletPanel: { minHeight: 200, justifyContent: "flex-end" },
  status: { minHeight: 19, textAlign: "center" },
});
