import { matchRemovals } from "@toolbox/rules/competition";
import type { MatchRecord } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { IconButton } from "../../../components/Button";
import { Confirm } from "../../../components/Dialog";
import { showToast } from "../../../components/Toast";
import { useWorkspace } from "../../../workspace/hooks";

export function ClearLineup({
  matches,
}: {
  matches: MatchRecord[];
}): ReactNode {
  const { engine } = useWorkspace();
  // These go, even if the team moves to another competition while the question is open.
  const [clearing, setClearing] = useState<MatchRecord[]>();

  async function clear(cleared: MatchRecord[]): Promise<void> {
    const edits = matchRemovals(engine.store.getState().records, cleared);
    showToast("Line-up cleared", await engine.saveBatch(edits));
  }

  return (
    <>
      {matches.length > 0 && (
        <IconButton
          icon="delete"
          label="Clear the line-up"
          onPress={() => setClearing(matches)}
        />
      )}
      {clearing && (
        <Confirm
          title="Clear the line-up?"
          message="It goes for the whole team, with its results. Entries and score sheets stay."
          action="Clear"
          onConfirm={() => clear(clearing)}
          onClose={() => setClearing(undefined)}
        />
      )}
    </>
  );
}
