import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { createWorkspace } from "../../../api/workspaces";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import { closeWorkspace } from "../../../workspace/session";
import { noticesOf } from "../status";
import { useFacts } from "../useFacts";

const removed = "The team's records were removed from this phone.";
const endings = {
  not_member: ["You are no longer a member of this workspace", removed],
  workspace_deleted: ["This workspace was deleted", removed],
  membership_lost: [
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

export function Summary({ onHandOver }: { onHandOver(): void }): ReactNode {
  const { engine } = useWorkspace();
  const facts = useFacts();
  const { ended, pending } = facts;
  const notices = noticesOf(facts);
  const unreadable = useSyncState((state) => state.unreadable);
  const hasOwnWork = useSyncState((state) => state.ownUnsent.size > 0);
  const saved = `${counted(pending, "change is", "changes are")} saved on this phone`;
  const [title, detail] = ended
    ? endings[ended]
    : pending > 0
      ? ["Not everything is sent", `${saved} but not yet on the server.`]
      : [
          "Everything is sent",
          notices.length === 0 && "Teammates' changes arrive by themselves.",
        ];
  const syncNow = (): Promise<void> => engine.retry().finally(engine.sync);
  return (
    <Card>
      <Txt kind="heading">{title}</Txt>
      {detail ? <Txt>{detail}</Txt> : null}
      {notices.map(({ word, sentence, tone }) => (
        <Txt key={word} color={tone === "bad" ? colors.text.error : undefined}>
          {sentence}
        </Txt>
      ))}
      {unreadable > 0 && (
        <Txt>{`This app can't read ${counted(unreadable, "stored record")}. Nothing was erased, and an update may help.`}</Txt>
      )}
      {ended === "membership_lost" && <WaysBack />}
      {ended && pending > 0 && (
        <Txt>{`Your ${saved} and can still be handed over.`}</Txt>
      )}
      {hasOwnWork && (ended || facts.failure || !facts.connected) && (
        <Button
          variant={ended === "membership_lost" ? "neutral" : "accent"}
          icon="qr_code"
          label="Hand over to a teammate"
          onPress={onHandOver}
        />
      )}
      {!ended && <Button icon="refresh" label="Sync now" onPress={syncNow} />}
      {ended && ended !== "membership_lost" && (
        <Button label="Switch workspace" onPress={closeWorkspace} />
      )}
    </Card>
  );
}
