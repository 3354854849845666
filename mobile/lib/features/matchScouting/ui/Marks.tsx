import type { ReactNode } from "react";
import { CheckRow } from "../../../components/Choices";
import type { FormProps } from "../form";

export function Marks({ form, onChange }: FormProps): ReactNode {
  return (
    <>
      <CheckRow
        label="No-show"
        detail="The robot isn't on the field. It counts as 0."
        checked={form.noShow}
        onChange={(noShow) => onChange({ noShow })}
      />
      <CheckRow
        label="Training run"
        detail="For learning to scout. It counts nowhere."
        checked={form.training}
        onChange={(training) => onChange({ training })}
      />
    </>
  );
}
