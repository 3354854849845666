import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { ApiError } from "../../api/errors";
import { useAction } from "../../components/useAction";

export type SimpleForm<Typed extends FieldValues, Parsed> = Pick<
  UseFormReturn<Typed, unknown, Parsed>,
  "control" | "getValues"
> & { submit(): void; busy: boolean; error: string | undefined };

type Options<Typed extends FieldValues, Parsed> = {
  schema: z.ZodType<Parsed, Typed>;
  values: DefaultValues<NoInfer<Typed>>;
  send(parsed: NoInfer<Parsed>): Promise<unknown>;
  /** The field that a refusal is about, by the server's code. Any other failure is the form's `error`. */
  refusals?: Record<string, FieldPath<NoInfer<Typed>>>;
};

/** A form that holds no record, and so has no draft. */
export function useSimpleForm<Typed extends FieldValues, Parsed>({
  schema,
  values,
  send,
  refusals = {},
}: Options<Typed, Parsed>): SimpleForm<Typed, Parsed> {
  const { control, getValues, handleSubmit, setError } = useForm<
    Typed,
    unknown,
    Parsed
  >({
    resolver: zodResolver(schema),
    defaultValues: values,
  });
  const { run, busy, error } = useAction();
  const sendIfValid = handleSubmit((parsed) =>
    send(parsed).catch((failure: unknown) => {
      const field = failure instanceof ApiError && refusals[failure.code];
      if (!field) throw failure;
      setError(field, { message: failure.message }, { shouldFocus: true });
    }),
  );
  return { control, getValues, submit: () => run(sendIfValid), busy, error };
}
