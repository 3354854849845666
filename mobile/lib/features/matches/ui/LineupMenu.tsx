import { matchRemovals, type Contents } from "@toolbox/rules/competition";
import { useState, type ReactNode } from "react";
import { Confirm } from "../../../components/Dialog";
import { MenuButton } from "../../../components/Menu";
import { showToast } from "../../../components/Toast";
import { useWorkspace } from "../../../workspace/hooks";

type Props = { contents: Contents; onPaste(): void; onType(): void };

/** For the header of Matches: the ways in which a whole line-up and its results get in, or go. */
export function LineupMenu({ contents, onPaste, onType }: Props): ReactNode {
  const { engine } = useWorkspace();
  // These go, even if the team moves to another competition while the question is open.
  const [clearing, setClearing] = useState<Contents>();

  async function clear({ matches }: Contents): Promise<void> {
    const edits = matchRemovals(engine.store.getState().records, matches);
    showToast("Line-up cleared", await engine.saveBatch(edits));
  }

  return (
    <>
      {contents.matches.length > 0 && (
        <MenuButton
          label="Update matches and results"
          title={contents.competition?.name ?? "Line-up"}
          items={[
            {
              icon: "content_copy",
              title: "Paste or open a file",
              detail: "Matches or results, as often as you like",
              onPress: onPaste,
            },
            { icon: "edit", title: "Type matches", onPress: onType },
            {
              icon: "delete",
              title: "Clear the line-up",
              onPress: () => setClearing(contents),
            },
          ]}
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
