import { useTranslation } from "react-i18next";

import { Dialog } from "@/src/components/ui/Dialog";

import { GateChallenge } from "./GateChallenge";

type Props = { isOpen: boolean; onPass: () => void; onCancel: () => void };

export function ParentalGate({ isOpen, onPass, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      title={t("parentalGate.title")}
      message={t("parentalGate.instruction")}
      onClose={onCancel}
    >
      <GateChallenge onPass={onPass} onCancel={onCancel} />
    </Dialog>
  );
}
