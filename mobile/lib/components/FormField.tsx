import type { ComponentProps, ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { Field } from "./Field";

type Props<Values extends FieldValues, Parsed> = ComponentProps<
  typeof Field
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string | undefined>;
};

/** A `Field` whose text and error are a react-hook-form field's. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...field
}: Props<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...field}
    />
  );
}
