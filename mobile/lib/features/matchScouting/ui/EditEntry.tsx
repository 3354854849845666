import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { ErrorText } from "../../../components/Txt";
import { useOpened, useUnsaved } from "../../../workspace/editing";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { changeOf, formOf } from "../form";
import { EntryEditor } from "./EntryEditor";
import type { EntryProps } from "./WithEntry";

export function EditEntry({ entry }: EntryProps): ReactNode {
  const { engine } = useWorkspace();
  const season = useSeason(entry.seasonId);
  const opened = useOpened("match-scouts", entry, () => formOf(entry));
  const [form, setForm] = useState(opened.value);
  const guard = useUnsaved(opened, form);
  async function save(): Promise<void> {
    await engine.save(
      "match-scouts",
      entry.id,
      changeOf(season, form),
      opened.seen,
    );
    guard.leave();
  }
  return (
    <Screen
      title="Edit entry"
      footer={
        <>
          <ErrorText>{guard.problem}</ErrorText>
          <Button variant="accent" label="Save" onPress={save} />
        </>
      }
    >
      <EntryEditor
        season={season}
        form={form}
        onChange={(change) => setForm((held) => ({ ...held, ...change }))}
      />
      {guard.question}
    </Screen>
  );
}
