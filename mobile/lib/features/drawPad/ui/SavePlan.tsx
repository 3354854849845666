import { recordSchemas } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { v4 } from "uuid";
import { z } from "zod";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { FormField } from "../../../components/FormField";
import { SaveButton } from "../../../editing/buttons";
import { useDraftState } from "../../../editing/useDraft";
import { useDraftForm } from "../../../editing/useDraftForm";
import type { PlanDraft } from "../planDraft";

type Props = { draft: PlanDraft; onSaved(): void; onClose(): void };

const schema = z.object({
  name: z.string().trim().pipe(recordSchemas.plans.shape.name),
});
const labels = { name: "Plan name" };

export function SavePlan({ draft, onSaved, onClose }: Props): ReactNode {
  const oldName = useDraftState(draft, ({ record, values }) =>
    record?.name.trim() === values.name.trim() ? undefined : record?.name,
  );
  const [copy, setCopy] = useState(true);
  const form = useDraftForm(draft, {
    schema,
    labels,
    async onSave({ name }) {
      const { matchId, robots, strokes } = draft.read().values;
      await draft.save(
        { name, matchId, robots, strokes },
        { as: oldName && copy ? v4() : undefined },
      );
      onClose();
      onSaved();
    },
  });
  return (
    <Dialog
      title="Save plan"
      onClose={onClose}
      dismiss="Keep drawing"
      actions={<SaveButton form={form} label="Save plan" />}
    >
      <FormField
        control={form.control}
        name="name"
        label={labels.name}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {oldName !== undefined && (
        <>
          <CheckRow
            role="radio"
            label="Save as a copy"
            detail={`${oldName} stays as it was.`}
            checked={copy}
            onChange={() => setCopy(true)}
          />
          <CheckRow
            role="radio"
            label={`Rename ${oldName}`}
            checked={!copy}
            onChange={() => setCopy(false)}
          />
        </>
      )}
    </Dialog>
  );
}
