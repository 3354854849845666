import { zodResolver } from "@hookform/resolvers/zod";
import type { CollectionName } from "@toolbox/rules/records";
import { useEffect, useState } from "react";
import {
  get,
  useForm,
  type Control,
  type FieldError,
  type FieldValues,
} from "react-hook-form";
import type { z } from "zod";
import type { StoreApi } from "zustand";
import { hideToast } from "../components/Toast";
import { createAction, type Action } from "../components/useAction";
import type { Draft } from "./types";
import { useDraftState } from "./useDraft";

type Options<Parsed> = {
  /** From the draft's values to what is saved. */
  schema: z.ZodType<Parsed>;
  /** What "To fix" calls each field that can be wrong, by its path, in the form's order. */
  labels: Record<string, string>;
  /** Called once the values are right. It ends with `draft.save`. */
  onSave(fields: Parsed): unknown;
};

export type DraftForm<Values extends FieldValues> = {
  /** For the `FormField` of each top-level text. Every other control calls `draft.edit`. */
  control: Control<Values>;
  values: Values;
  /** Nothing is wrong until Save has been tried. */
  errorOf(path: string): string | undefined;
  /** Save waits until `work` has put its result in the draft, and fails if it does. */
  waitFor(work: Promise<unknown>): void;
  submit(): void;
  /** Only `SaveButton` follows it, so that a save doesn't begin by redrawing every field. */
  saving: StoreApi<Action>;
  /** What to fix. */
  problem: string | undefined;
};

const textsOf = (values: object): FieldValues =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => typeof value === "string"),
  );

/** A form over a draft: what is typed is stored at once, and a teammate's save shows in it. */
export function useDraftForm<
  Name extends CollectionName,
  Values extends FieldValues,
  Parsed,
>(
  draft: Draft<Name, Values>,
  { schema, labels, onSave }: Options<Parsed>,
): DraftForm<Values> {
  const values = useDraftState(draft, (state) => state.values);
  const [inHand] = useState(() => new Set<Promise<unknown>>());
  const [saving] = useState(createAction);
  const {
    control,
    subscribe,
    getValues,
    setValue,
    trigger,
    handleSubmit,
    formState: { errors, isSubmitted },
  } = useForm<FieldValues, unknown, Parsed>({
    defaultValues: textsOf(values),
    resolver: (_texts, ...rest) =>
      zodResolver(schema as z.ZodType<Parsed, FieldValues>)(
        draft.read().values,
        ...rest,
      ),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values: typed }) {
          if (name && type === "change")
            draft.edit({ [name]: typed[name] } as Partial<Values>);
        },
      }),
    [subscribe, draft],
  );
  useEffect(() => {
    for (const [name, text] of Object.entries(textsOf(draft.read().values)))
      if (getValues(name) !== text) setValue(name, text);
    if (isSubmitted) void trigger();
  }, [draft, values, isSubmitted, getValues, setValue, trigger]);

  const wrong = Object.entries(labels).flatMap(([path, label]) =>
    get(errors, path) ? label : [],
  );
  const toFix = (wrong.length > 0 ? wrong : Object.keys(errors)).join(", ");
  return {
    control: control as unknown as Control<Values>,
    values,
    errorOf: (path) => (get(errors, path) as FieldError | undefined)?.message,
    waitFor(work) {
      const done = (): void => void inHand.delete(work);
      inHand.add(work);
      work.then(done, done);
    },
    submit: () =>
      saving.getState().run(async () => {
        while (inHand.size > 0) await Promise.all(inHand);
        const parsed = schema.safeParse(draft.read().values);
        // This marks the wrong fields and moves to the first. It redraws the form even if none is.
        if (!parsed.success) return handleSubmit(() => undefined)();
        // An Undo that was offered for part of the draft ends with the draft.
        hideToast();
        await onSave(parsed.data);
      }),
    saving,
    // A lone field's own message is always in view.
    problem:
      toFix && Object.keys(labels).length !== 1
        ? `To fix: ${toFix}`
        : undefined,
  };
}
