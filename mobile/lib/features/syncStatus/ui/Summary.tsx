import { router } from "expo-router";
import type { ReactNode } from "react";
import { createWorkspace } from "../../../api/workspaces";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { counted } from "../../../components/counted";
import { Txt } from "../../../components/Txt";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import { closeWorkspace } from "../../../workspace/session";
import { useOnline } from "../../../workspace/useSyncDriver";

const removed = "The team's records were removed from this phone.";
const endings = {
  not_member: ["You are no longer a member of this workspace", removed],
  workspace_deleted: ["This workspace was deleted", removed],
  forgotten: [
    "The server no longer lists you in this workspace",
    "It was put back to an earlier backup. This phone is keeping the team's records, and sends them once you are back in.",
  ],
};

function WaysBack(): ReactNode {
  const { engine, workspace } = useWorkspace();
  async function bringBack(): Promise<void> {
    const { id, teamNumber, teamName, seasonId } = workspace;
    await createWorkspace({ id, teamNumber, teamName, seasonId });
    await engine.sync();
  }
  return (
    <>
      <Button
        variant="accent"
        label="Join again with a code"
        onPress={closeWorkspace}
      />
      <Txt>
        If the whole workspace is gone, one of you brings it back, becomes its
        captain and gives the others its new code.
      </Txt>
      <Button label="Bring the workspace back" onPress={bringBack} />
    </>
  );
}

export function Summary(): ReactNode {
  const { engine } = useWorkspace();
  const pending = useSyncState((state) => state.queue.length);
  const ended = useSyncState((state) => state.ended);
  const online = useOnline();
  const saved = `${counted(pending, "change is", "changes are")} saved on this phone`;
  const [title, detail] = ended
    ? endings[ended]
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
      {ended === "forgotten" && <WaysBack />}
      {ended && pending > 0 && (
        <Txt>{`Your ${saved} and can still be handed over.`}</Txt>
      )}
      {pending > 0 && (ended || !online) && (
        <Button
          variant={ended === "forgotten" ? "neutral" : "accent"}
          icon="qr_code"
          label="Hand over to a teammate"
          onPress={() => router.push("/handover")}
        />
      )}
      {!ended && (
        <Button icon="refresh" label="Sync now" onPress={engine.sync} />
      )}
      {ended && ended !== "forgotten" && (
        <Button label="Switch workspace" onPress={closeWorkspace} />
      )}
    </Card>
  );
}
