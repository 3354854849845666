import type { ReactNode } from "react";
import { Button } from "./Button";
import { useHosted, type DialogProps } from "./DialogHost";
import { Txt } from "./Txt";

/**
 * Mount it to show it. It is drawn at the app's root, so its children have the workspace but no
 * context of the screen's own: hand them what they need as props.
 */
export function Dialog(props: DialogProps): ReactNode {
  useHosted(props);
  return null;
}

type Props = {
  title: string;
  message?: string;
  action: string;
  cancel?: string;
  /** "accent" for an action that deletes nothing. */
  variant?: "danger" | "accent";
  onConfirm(): unknown;
  onClose(): void;
};

/** Asks before something hard to undo, and closes once `onConfirm` has succeeded. */
export function Confirm({
  title,
  message,
  action,
  cancel = "Cancel",
  variant = "danger",
  onConfirm,
  onClose,
}: Props): ReactNode {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      dismiss={cancel}
      actions={
        <Button
          variant={variant}
          label={action}
          onPress={async () => {
            await onConfirm();
            onClose();
          }}
        />
      }
    >
      {message ? <Txt>{message}</Txt> : null}
    </Dialog>
  );
}
