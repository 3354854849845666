import {
  matchEdit,
  matchRemovals,
  type FieldChanges,
} from "@toolbox/rules/competition";
import { latestPlayStart, withoutResultBefore } from "@toolbox/rules/matches";
import { isBeforeReplay, isOfMatch } from "@toolbox/rules/stats";
import { type ReactNode } from "react";
import { MenuButton } from "../../../components/Menu";
import { showToast } from "../../../components/Toast";
import { printPage } from "../../../device/print";
import { serverNow } from "../../../sync/serverNow";
import { useWorkspace } from "../../../workspace/hooks";
import { briefingPage } from "../briefingPage";
import type { MatchLinks } from "../links";
import type { OpenMatch } from "../useMatch";

type Props = { open: OpenMatch; links: MatchLinks; onDeleted?(): void };

/** For a briefing's header: Print, and the corrections. */
export function MatchActions({ open, links, onDeleted }: Props): ReactNode {
  const { engine, workspace } = useWorkspace();
  const { figures, stored, label } = open;
  const replayBegan = latestPlayStart(
    figures.contents.entries.filter(
      (entry) =>
        isOfMatch(entry, stored) &&
        !entry.training &&
        !isBeforeReplay(stored, entry.startedAt ?? entry.createdAt),
    ),
  );

  async function change(
    message: string,
    fields: FieldChanges<"matches">,
  ): Promise<void> {
    showToast(message, await engine.saveBatch([matchEdit(stored, fields)]));
  }
  async function remove(): Promise<void> {
    const edits = matchRemovals(engine.store.getState().records, [stored]);
    showToast(`${label} deleted`, await engine.saveBatch(edits));
    onDeleted?.();
  }

  const replayed = `${label} marked as replayed`;
  return (
    <MenuButton
      label={`Print or correct ${label}`}
      title={label}
      items={[
        {
          icon: "print",
          title: "Print the briefing",
          onPress: () => printPage(briefingPage(open, workspace.teamNumber)),
        },
        {
          icon: "edit",
          title: "Correct teams or time",
          onPress: () => links.edit(stored.id),
        },
        stored.result !== undefined && {
          icon: "remove",
          title: "Remove the result",
          onPress: () => change(`${label}’s result removed`, { result: null }),
        },
        {
          icon: "restart_alt",
          title: "Mark as replayed",
          detail: "Its result and entries so far stop counting",
          onPress: () =>
            change(replayed, {
              replayedAt: new Date(serverNow(engine)).toISOString(),
              ...withoutResultBefore(stored),
            }),
        },
        replayBegan !== undefined && {
          icon: "history",
          title: "The replay is already scouted",
          detail: "Only what came before its latest entries stops counting",
          onPress: () =>
            change(replayed, {
              replayedAt: replayBegan,
              abandonedUntil: null,
              ...withoutResultBefore(stored, Date.parse(replayBegan)),
            }),
        },
        stored.replayedAt !== undefined && {
          icon: "undo",
          title: "It was not replayed",
          detail: "All its entries count again",
          onPress: () =>
            change(`${label}’s replay mark removed`, { replayedAt: null }),
        },
        {
          icon: "delete",
          title: "Delete the match",
          detail: "Its entries stay",
          onPress: remove,
        },
      ]}
    />
  );
}
