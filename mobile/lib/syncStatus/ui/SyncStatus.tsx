import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ListScreen } from "../../components/Screen";
import { Txt } from "../../components/Txt";
import { useSyncState, useWorkspace } from "../../workspace/hooks";
import { closeWorkspace } from "../../workspace/session";
import { useConnected } from "../../workspace/useSyncDriver";
import { syncRows } from "../rows";
import { RowCard } from "./RowCard";

const endings = {
  not_member: "You are no longer a member of this workspace",
  workspace_deleted: "This workspace was deleted",
};

function Summary(): ReactNode {
  const { engine } = useWorkspace();
  const pending = useSyncState((state) => state.queue.length);
  const ended = useSyncState((state) => state.ended);
  const reachable = useSyncState((state) => state.reachable);
  const online = useConnected() && reachable;
  const saved = `${pending} ${pending === 1 ? "change is" : "changes are"} saved on this phone`;
  const [title, detail] = ended
    ? [
        endings[ended],
        `The team's records were removed from this phone.${pending > 0 ? ` Your ${saved} and can still be handed over.` : ""}`,
      ]
    : pending > 0
      ? [online ? "Online" : "Offline", `${saved} but not yet on the server.`]
      : [
          "Everything is sent",
          online
            ? "Teammates' changes arrive by themselves."
            : "You are offline. Teammates' changes arrive when you reconnect.",
        ];
  return (
    <Card>
      <Txt kind="heading">{title}</Txt>
      <Txt>{detail}</Txt>
      {pending > 0 && (ended || !online) && (
        <Button
          variant="accent"
          icon="qr_code"
          label="Hand over to a teammate"
          onPress={() => router.push("/handover")}
        />
      )}
      {ended ? (
        <Button label="Switch workspace" onPress={closeWorkspace} />
      ) : (
        <Button icon="refresh" label="Sync now" onPress={engine.sync} />
      )}
    </Card>
  );
}

export function SyncStatus(): ReactNode {
  const queue = useSyncState((state) => state.queue);
  const records = useSyncState((state) => state.records);
  const rows = useMemo(() => syncRows(queue, records), [queue, records]);
  return (
    <ListScreen
      title="Sync"
      list={{
        data: rows,
        ListHeaderComponent: Summary,
        renderItem: ({ item }) => <RowCard row={item} />,
      }}
    />
  );
}
