import { collectionOf, type CollectionName } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button, IconButton } from "../components/Button";
import { showToast } from "../components/Toast";
import { ErrorText } from "../components/Txt";
import { messageOf } from "../components/useAction";
import { useRecord, useWorkspace } from "../workspace/hooks";
import { draftStoreOf } from "./draftStore";
import type { DraftForm } from "./useDraftForm";

/** A form's Save, under the line that says what to fix. */
export function SaveButton({
  form,
  label = "Save",
}: {
  form: Pick<DraftForm<object>, "submit" | "saving" | "problem">;
  label?: string;
}): ReactNode {
  const { busy, error } = useStore(form.saving);
  return (
    <>
      <ErrorText>{form.problem ?? error}</ErrorText>
      <Button
        variant="accent"
        label={label}
        working={busy}
        onPress={form.submit}
      />
    </>
  );
}

type DeleteProps<Name> = {
  name: Name;
  id: string;
  label: string;
  onDeleted(): void;
};

/** For a header. It deletes a record and its draft at once, and offers Undo. */
export function DeleteButton<Name extends CollectionName>({
  name,
  id,
  label,
  onDeleted,
}: DeleteProps<Name>): ReactNode {
  const session = useWorkspace();
  const record = useRecord(name, id);
  if (!record || record.deleted) return null;
  const title = collectionOf(name).title(record);
  async function remove(): Promise<void> {
    const [store, key] = [draftStoreOf(session), `${name}/${id}`];
    const undo = await session.engine.remove(name, id);
    const draft = store.getState().drafts[key];
    void store.put(key, undefined);
    showToast(`${title} deleted`, () =>
      undo().then(() => draft && store.put(key, draft)),
    );
    onDeleted();
  }
  return (
    <IconButton
      icon="delete"
      label={label}
      onPress={() => remove().catch((error) => showToast(messageOf(error)))}
    />
  );
}
