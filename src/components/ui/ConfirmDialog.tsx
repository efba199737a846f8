import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Dialog } from "./Dialog";

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that loses something. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...dialog
}: Props) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog} onClose={onCancel}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="outline" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
    </Dialog>
  );
}
