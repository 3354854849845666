import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import {
  usePhoneWorkspace,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { closeWorkspace } from "../../../workspace/session";
import { noticesOf, type Facts } from "../status";
import { useFacts } from "../useFacts";

const removed = "The team's records were removed from this phone.";
const endings = {
  not_member: ["You are no longer a member of this workspace", removed],
  workspace_deleted: ["This workspace was deleted", removed],
  membership_lost: [
    "The server no longer lists you in this workspace",
    "It was put back to an earlier backup. Your work is kept on this phone. Go to Home to connect it again.",
  ],
};

export type SummaryLinks = { onHandOver(): void; onConnect(): void };

function headline({ ended, onPhone, pending }: Facts, saved: string): string[] {
  if (onPhone)
    return ended
      ? [
          "Only your own unsent work shows",
          "The server no longer lists you. Ask your captain for the join code, and connect.",
        ]
      : [
          "Your work is on this phone",
          `${onPhone.lastCopy}. Nothing leaves the phone by itself.`,
        ];
  if (ended) return endings[ended];
  return pending > 0
    ? ["Not everything is sent", `${saved} but not yet on the server.`]
    : ["Everything is sent"];
}

export function Summary({ onHandOver, onConnect }: SummaryLinks): ReactNode {
  const { engine, linked } = useWorkspace();
  const isDemo = usePhoneWorkspace()?.origin === "demo";
  const facts = useFacts();
  const { ended, pending } = facts;
  const notices = noticesOf(facts);
  const unreadable = useSyncState((state) => state.unreadable);
  const hasOwnWork = useSyncState((state) => state.ownUnsent.size > 0);
  const saved = `${counted(pending, "change is", "changes are")} saved on this phone`;
  const [
    title,
    detail = notices.length === 0
      ? "Teammates' changes arrive by themselves."
      : "",
  ] = headline(facts, saved);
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
      {ended && pending > 0 && (
        <Txt>{`Your ${saved} and can still be handed over.`}</Txt>
      )}
      {(!linked ||
        (hasOwnWork && (ended || facts.failure || !facts.connected))) && (
        <Button
          variant="accent"
          icon="qr_code"
          label={linked ? "Hand over to a teammate" : "Hand over or back up"}
          onPress={onHandOver}
        />
      )}
      {!linked && !isDemo && (
        <Button
          icon="cloud_upload"
          label="Connect to a server"
          onPress={onConnect}
        />
      )}
      {linked && !ended && (
        <Button icon="refresh" label="Sync now" onPress={syncNow} />
      )}
      {linked && ended && (
        <Button label="Switch workspace" onPress={closeWorkspace} />
      )}
    </Card>
  );
}
