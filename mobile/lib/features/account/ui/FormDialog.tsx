import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { ErrorText } from "../../../components/Txt";
import type { SimpleForm } from "../useSimpleForm";

type Props = {
  title: string;
  form: Pick<SimpleForm<object, object>, "submit" | "busy" | "error">;
  onClose(): void;
  children: ReactNode;
};

export function FormDialog({
  title,
  form,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      dismiss="Cancel"
      actions={
        <Button
          variant="accent"
          label="Save"
          working={form.busy}
          onPress={form.submit}
        />
      }
    >
      {children}
      <ErrorText>{form.error}</ErrorText>
    </Dialog>
  );
}
