import { useState } from "react";

type Errors = Record<string, string | undefined>;
type TypedForm<Name extends string> = {
  form: Record<Name, string>;
  setErrors(errors: Errors): void;
  /** A Field's props. Its error goes as soon as it is typed in. */
  bind(name: Name): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
  };
};

export function useTypedForm<Name extends string>(
  first: Record<Name, string>,
): TypedForm<Name> {
  const [form, setForm] = useState(first);
  const [errors, setErrors] = useState<Errors>({});
  return {
    form,
    setErrors,
    bind: (name) => ({
      value: form[name],
      error: errors[name],
      onChangeText(text) {
        setForm((held) => ({ ...held, [name]: text }));
        setErrors((held) => ({ ...held, [name]: undefined }));
      },
    }),
  };
}
