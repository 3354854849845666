import { limits } from "@toolbox/rules/records";
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from "react";
import { Field } from "../../../components/Field";
import { messageOf } from "../../../components/useAction";
import { showFailure } from "../showFailure";

const pauseMs = 1000;

type LineProps = Pick<ComponentProps<typeof Field>, "label" | "placeholder"> & {
  saved: string;
  /** `seen` is the text that the user typed over. */
  onSave(text: string, seen: string): Promise<unknown>;
};

/** A line with no Save button: it is saved when typing pauses, and when it loses focus or goes. */
export function SelfSavingLine({
  saved,
  onSave,
  ...field
}: LineProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const seen = useRef(saved);
  const waiting = useRef<() => void>(undefined);

  function type(text: string): void {
    if (typed === undefined) seen.current = saved;
    setTyped(text);
    setError(undefined);
    waiting.current = function save() {
      const before = seen.current;
      waiting.current = undefined;
      seen.current = text.trim();
      onSave(text.trim(), before).catch((failure) => {
        seen.current = before;
        waiting.current ??= save;
        setError(messageOf(failure));
        showFailure(failure);
      });
    };
  }
  useEffect(() => {
    const timer = setTimeout(() => waiting.current?.(), pauseMs);
    return () => clearTimeout(timer);
  }, [typed]);
  // A teammate's text, or a clash's other version, shows once nothing typed here waits to be saved.
  useEffect(() => {
    if (!waiting.current && saved !== seen.current) setTyped(undefined);
  }, [saved]);
  useEffect(() => () => waiting.current?.(), []);
  return (
    <Field
      {...field}
      value={typed ?? saved}
      error={error}
      maxLength={limits.shortText}
      returnKeyType="done"
      onChangeText={type}
      onBlur={() => waiting.current?.()}
    />
  );
}
