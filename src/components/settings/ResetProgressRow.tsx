import Eraser from "lucide-react-native/icons/eraser";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GateChallenge } from "@/src/components/parental-gate/GateChallenge";
import { ConfirmButtons } from "@/src/components/ui/ConfirmButtons";
import { Dialog } from "@/src/components/ui/Dialog";
import { useResetProgress } from "@/src/hooks/useResetProgress";

import { SettingsRow } from "./SettingsRow";

/** Both steps share one Dialog, because iOS cannot present a Modal while another is closing. */
export function ResetProgressRow() {
  const { t } = useTranslation();
  const resetProgress = useResetProgress();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function openDialog() {
    setIsConfirmed(false);
    setIsOpen(true);
  }

  function passGate() {
    closeDialog();
    resetProgress();
  }

  return (
    <>
      <SettingsRow
        icon={Eraser}
        variant="danger"
        label={t("settings.resetProgress")}
        onPress={openDialog}
      />
      <Dialog
        isOpen={isOpen}
        title={t(isConfirmed ? "parentalGate.title" : "settings.resetTitle")}
        message={t(isConfirmed ? "parentalGate.instruction" : "settings.resetMessage")}
        onClose={closeDialog}
      >
        {isConfirmed ? (
          <GateChallenge onPass={passGate} onCancel={closeDialog} />
        ) : (
          <ConfirmButtons
            confirmLabel={t("settings.confirmReset")}
            onConfirm={() => setIsConfirmed(true)}
            onCancel={closeDialog}
          />
        )}
      </Dialog>
    </>
  );
}
