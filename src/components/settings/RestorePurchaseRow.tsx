import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";

import { usePendingPurchaseAction, useRequestPurchase } from "@/src/hooks/usePurchase";
import { useShowToast } from "@/src/hooks/useShowToast";
import { isRetryable } from "@/src/services/billing/createPurchaseServices";

import { SettingsRow } from "./SettingsRow";

export function RestorePurchaseRow() {
  const { t } = useTranslation();
  const requestPurchase = useRequestPurchase();
  const showToast = useShowToast();
  const isPending = usePendingPurchaseAction() !== null;

  async function restorePurchase() {
    const result = await requestPurchase("restore");
    if (result.status === "success") showToast({ message: t("unlock.restored") });
    if (result.status !== "error") return;
    const errorKey = `unlock.errors.${result.reason}` as const;
    const retryAction = { label: t("common.retry"), onPress: () => void restorePurchase() };
    showToast({
      message: `${t(`${errorKey}.title`)}\n${t(`${errorKey}.message`)}`,
      action: isRetryable(result.reason) ? retryAction : undefined,
    });
  }

  return (
    <SettingsRow
      icon={RotateCw}
      variant="action"
      label={t("unlock.restore")}
      isBusy={isPending}
      onPress={() => void restorePurchase()}
    />
  );
}
