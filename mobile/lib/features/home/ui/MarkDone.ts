import { matchLabel } from "@toolbox/rules/records";
import { doneEdits } from "@toolbox/rules/schedule";
import { useEffect, useEffectEvent } from "react";
import { showToast } from "../../../components/Toast";
import { messageOf } from "../../../components/useAction";
import { serverNow } from "../../../sync/serverNow";
import { useWorkspace } from "../../../workspace/hooks";
import type { Session } from "../../../workspace/sessionStore";
import { scheduleOf } from "../../schedule";

async function markDone(session: Session, id: string): Promise<void> {
  const { engine } = session;
  await engine.load();
  const match = scheduleOf(session).find((one) => one.id === id);
  if (!match || match.played) return;
  const undo = await engine.saveBatch(doneEdits(match, serverNow(engine)));
  showToast(`${matchLabel(match)} is done`, undo);
}

/** Draws nothing. It carries out a tap on Done, which can come before the workspace has opened. */
export function MarkDone({ id, onEnd }: { id: string; onEnd(): void }): null {
  const session = useWorkspace();
  const mark = useEffectEvent(() =>
    markDone(session, id)
      .catch((error: unknown) => showToast(messageOf(error)))
      .finally(onEnd),
  );
  useEffect(() => void mark(), [id]);
  return null;
}
