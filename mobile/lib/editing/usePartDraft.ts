import type { Fields } from "@toolbox/rules/merge";
import type { CollectionName } from "@toolbox/rules/records";
import { useMemo } from "react";
import { showToast } from "../components/Toast";
import type { Edit } from "../sync/types";
import { useWorkspace } from "../workspace/hooks";
import { coversNewerValue } from "./changes";
import { draftStoreOf } from "./draftStore";
import type { Draft } from "./types";
import { useDraft } from "./useDraft";

/** The merge keeps a value that was overwritten unseen as a clash, so this edit claims to have seen none. */
function keepingOverwritten(edit: Edit): Edit {
  const { deleted, ...fields }: Fields = { ...edit.change };
  const given = Object.keys(fields).filter((field) => fields[field] != null);
  return {
    ...edit,
    replaced: Object.fromEntries(given.map((field) => [field, null])),
  };
}

type FinishOptions = {
  /** The user has been shown what a teammate saved meanwhile. */
  warned?: boolean;
  /** Edits that are stored with this one, or not at all. */
  also?: Edit[];
};

/**
 * The draft of one part of a record that has a screen of its own, such as a match's result. `part` is
 * the record's id with a name added, and `values` the part as it is now, kept with `useMemo`.
 * End it with `finish`, which saves the edit and offers Undo.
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
  finish(edit: Edit, message: string, options?: FinishOptions): Promise<void>;
} {
  const session = useWorkspace();
  const kind = useMemo(
    () => ({ name, blank: values, valuesOf: () => values, isPart: true }),
    [name, values],
  );
  const draft = useDraft(kind, part);
  return {
    draft,
    async finish(edit, message, { warned, also = [] } = {}) {
      const { drafts } = draftStoreOf(session).getState();
      const unseen =
        !warned &&
        coversNewerValue(values as Fields, drafts[`${name}/${part}`]?.draft);
      const edits = [unseen ? keepingOverwritten(edit) : edit, ...also];
      showToast(message, await session.engine.saveBatch(edits));
      draft.discard();
    },
  };
}
