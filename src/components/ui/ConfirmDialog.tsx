import type { ComponentProps } from "react";

import { ConfirmButtons } from "./ConfirmButtons";
import { Dialog } from "./Dialog";

type Props = ComponentProps<typeof ConfirmButtons> & {
  isOpen: boolean;
  title: string;
  message: string;
};

/** Asks before an action that loses something. */
export function ConfirmDialog({ isOpen, title, message, ...buttonProps }: Props) {
  return (
    <Dialog isOpen={isOpen} title={title} message={message} onClose={buttonProps.onCancel}>
      <ConfirmButtons {...buttonProps} />
    </Dialog>
  );
}
