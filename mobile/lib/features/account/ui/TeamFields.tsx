import type { ReactNode } from "react";
import { FormField } from "../../../components/FormField";
import type { Team, TypedTeam } from "../forms";
import type { SimpleForm } from "../useSimpleForm";

export function TeamFields({
  form: { control, submit },
}: {
  form: SimpleForm<TypedTeam, Team>;
}): ReactNode {
  return (
    <>
      <FormField
        control={control}
        name="teamNumber"
        label="Team number"
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="teamName"
        label="Team name"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </>
  );
}
