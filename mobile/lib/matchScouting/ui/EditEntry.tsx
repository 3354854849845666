import { useState, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { useLeaveGuard } from "../../components/useLeaveGuard";
import { useSeason, useWorkspace } from "../../workspace/hooks";
import { changeOf, formOf } from "../form";
import { EntryEditor } from "./EntryEditor";
import type { EntryProps } from "./WithEntry";

export function EditEntry({ entry }: EntryProps): ReactNode {
  const { engine } = useWorkspace();
  const season = useSeason(entry.seasonId);
  const [seen] = useState(entry);
  const [form, setForm] = useState(() => formOf(entry));
  const [dirty, setDirty] = useState(false);
  const guard = useLeaveGuard(dirty);
  async function save(): Promise<void> {
    await engine.save("match-scouts", entry.id, changeOf(form), seen);
    guard.leave();
  }
  return (
    <Screen
      title="Edit entry"
      footer={<Button variant="accent" label="Save" onPress={save} />}
    >
      <EntryEditor
        season={season}
        form={form}
        onChange={(change) => {
          setForm((held) => ({ ...held, ...change }));
          setDirty(true);
        }}
      />
      {guard.question}
    </Screen>
  );
}
