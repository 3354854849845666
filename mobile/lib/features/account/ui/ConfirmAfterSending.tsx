import { useEffect, useRef, type ComponentProps, type ReactNode } from "react";
import { Confirm } from "../../../components/Dialog";
import { useSession } from "../../../workspace/session";

/** For an action after which nothing can be sent: what waits goes first. On a slow network, Cancel still calls it off. */
export function ConfirmAfterSending({
  onConfirm,
  ...question
}: ComponentProps<typeof Confirm>): ReactNode {
  const asking = useRef(false);
  useEffect(() => {
    asking.current = true;
    return () => void (asking.current = false);
  }, []);
  async function sendThenConfirm(): Promise<void> {
    await useSession.getState().open?.engine.sync();
    // Failing keeps `Confirm` from closing whichever question is open by now.
    if (!asking.current) throw new Error("Cancelled.");
    await onConfirm();
  }
  return <Confirm {...question} onConfirm={sendThenConfirm} />;
}
