import type { MatchScout } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { Pane } from "../../../components/Pane";
import { SaveButton } from "../../../editing/buttons";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraft } from "../../../editing/useDraft";
import { entryKind } from "../form";
import { useEntryForm } from "../useEntryForm";
import { DoubleWarning } from "./DoubleWarning";
import { EntryEditor } from "./EntryEditor";

export function EditEntry({
  entry,
  onSaved,
}: {
  entry: MatchScout;
  onSaved(): void;
}): ReactNode {
  const draft = useDraft(entryKind, entry.id);
  const form = useEntryForm(draft, (fields) =>
    draft.save(fields).then(() => onSaved()),
  );
  return (
    <Pane
      footer={
        <>
          <DoubleWarning form={form.values} own={entry.id} />
          <SaveButton form={form} />
        </>
      }
    >
      <DraftNotice draft={draft} />
      <ClashNotice name="match-scouts" record={entry} />
      <EntryEditor draft={draft} form={form} />
    </Pane>
  );
}
