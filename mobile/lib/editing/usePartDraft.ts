import type { CollectionName } from "@toolbox/rules/records";
import { useMemo } from "react";
import { showToast } from "../components/Toast";
import type { Edit } from "../sync/types";
import { useWorkspace } from "../workspace/hooks";
import type { Draft } from "./types";
import { useDraft } from "./useDraft";

/**
 * The draft of one part of a record that has a screen of its own, such as a match's result. `part` is
 * the record's id with a name added, and `values` the part as it is now, kept with `useMemo`.
 * End it with `finish`, which saves the edits and offers Undo.
 */
export function usePartDraft<
  Name extends CollectionName,
  Values extends object,
>(
  name: Name,
  part: string,
  values: Values,
): {
  draft: Draft<Name, Values>;
  finish(edits: Edit[], message: string): Promise<void>;
} {
  const { engine } = useWorkspace();
  const kind = useMemo(
    () => ({ name, blank: values, valuesOf: () => values }),
    [name, values],
  );
  const draft = useDraft(kind, part);
  return {
    draft,
    async finish(edits, message) {
      showToast(message, await engine.saveBatch(edits));
      draft.discard();
    },
  };
}
