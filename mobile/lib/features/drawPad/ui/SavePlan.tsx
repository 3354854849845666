import { recordSchemas } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { ErrorText } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";

type Props = {
  name: string;
  onName(name: string): void;
  onSave(name: string): Promise<void>;
  onClose(): void;
};

export function SavePlan({ name, onName, onSave, onClose }: Props): ReactNode {
  const [tried, setTried] = useState(false);
  const { run, busy, error } = useAction();
  const parsed = recordSchemas.plans.shape.name.safeParse(name.trim());
  function save(): void {
    setTried(true);
    if (parsed.success) run(() => onSave(parsed.data));
  }
  return (
    <Dialog title="Save plan" onClose={onClose}>
      <Field
        label="Plan name"
        autoFocus
        value={name}
        error={tried ? parsed.error?.issues[0]?.message : undefined}
        returnKeyType="done"
        onChangeText={onName}
        onSubmitEditing={save}
      />
      <ErrorText>{error}</ErrorText>
      <Button
        variant="accent"
        label="Save plan"
        working={busy}
        onPress={save}
      />
      <Button label="Keep drawing" onPress={onClose} />
    </Dialog>
  );
}
