import { matchEdit } from "@toolbox/rules/competition";
import { findLineupMatch } from "@toolbox/rules/lineup";
import { replayEdits, type Play } from "@toolbox/rules/matches";
import { matchLabel, type MatchScout } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Icon } from "../../../components/Icon";
import { Menu } from "../../../components/Menu";
import { RowsCard } from "../../../components/RowsCard";
import { showToast } from "../../../components/Toast";
import { ErrorText } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { serverNow } from "../../../sync/serverNow";
import { useMatches } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";

type Props = { entry: MatchScout };

function ReplayMenu({
  entry,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { engine } = useWorkspace();
  const match = findLineupMatch(useMatches(entry.competitionId), entry);
  const label = matchLabel(entry);
  async function mark(play: Play): Promise<void> {
    const edits = replayEdits(
      engine.store.getState().records,
      entry,
      play,
      serverNow(engine),
    );
    showToast(`${label} marked as replayed`, await engine.saveBatch(edits));
  }
  return (
    <Menu
      title={`Which play of ${label} is this?`}
      onClose={onClose}
      items={[
        {
          icon: "block",
          title: "The abandoned play",
          detail: "Its result and entries stop counting, this one too",
          onPress: () => mark("abandoned"),
        },
        {
          icon: "restart_alt",
          title: "The replay",
          detail: "The earlier play's result and entries stop counting",
          onPress: () => mark("replay"),
        },
        match?.replayedAt !== undefined && {
          icon: "undo",
          title: "It was not replayed",
          detail: "All its entries count again",
          async onPress() {
            const edit = matchEdit(match, { replayedAt: null });
            showToast(
              `${label}’s replay mark removed`,
              await engine.saveBatch([edit]),
            );
          },
        },
      ]}
    />
  );
}

/** The ways to take an entry out of the figures, and to bring it back. */
export function EntryActions({ entry }: Props): ReactNode {
  const { engine } = useWorkspace();
  const { id, voided } = entry;
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction();
  return (
    <>
      <ErrorText>{error}</ErrorText>
      <RowsCard>
        {!entry.training && (
          <ListRow
            left={<Icon name="restart_alt" />}
            title="The match was replayed"
            onPress={() => setAsking(true)}
          />
        )}
        <CheckRow
          label="Void this entry"
          detail="It stays, but counts nowhere."
          checked={voided}
          onChange={() =>
            run(() => engine.patch("match-scouts", id, { voided: !voided }))
          }
        />
        <ListRow
          destructive
          title="Delete entry"
          onPress={() => run(() => engine.remove("match-scouts", id))}
        />
      </RowsCard>
      {asking && <ReplayMenu entry={entry} onClose={() => setAsking(false)} />}
    </>
  );
}
