import type { ReactNode } from "react";
import { FormField } from "../../../components/FormField";
import type { Team, TypedTeam } from "../forms";
import type { SimpleForm } from "../useSimpleForm";

export function TeamFields({
  form: { control, submit },
  isNameOptional,
}: {
  form: SimpleForm<TypedTeam, Team>;
  isNameOptional?: boolean;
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
        placeholder={isNameOptional ? "Optional" : undefined}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </>
  );
}
