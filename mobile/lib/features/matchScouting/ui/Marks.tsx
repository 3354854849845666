import type { ReactNode } from "react";
import { CheckRow } from "../../../components/Choices";
import type { EntryValues, FormProps } from "../form";

export function Marks({ form, onChange }: FormProps): ReactNode {
  return (
    <>
      <CheckRow
        label="No-show"
        detail="Not on the field. It counts as 0."
        checked={form.noShow}
        onChange={(noShow) => onChange({ noShow })}
      />
      <CheckRow
        label="Training run"
        detail="For learning. It counts nowhere."
        checked={form.training}
        onChange={(training) => onChange({ training })}
      />
    </>
  );
}

export function ReplayMark({
  form,
  onChange,
}: {
  form: EntryValues;
  onChange(change: Partial<EntryValues>): void;
}): ReactNode {
  return (
    <CheckRow
      label="This is a replay"
      detail="The earlier play's result and entries stop counting, for every robot."
      checked={form.replayed ?? false}
      onChange={(replayed) => onChange({ replayed })}
    />
  );
}
