import { isPast } from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Notice } from "../../../components/Notice";
import { showToast } from "../../../components/Toast";
import { messageOf } from "../../../components/useAction";
import { useNow } from "../../../components/useNow";
import { useWorkspace } from "../../../workspace/hooks";
import {
  allowReminders,
  isSwitchedOn,
  reminderSwitches,
  useReminderStatus,
} from "../reminderState";
import { useSchedule } from "../schedule";

type Props = {
  /** It can be turned down for good. */
  dismissable?: boolean;
  /** Drawn when there is nothing to ask. */
  children?: ReactNode;
};

/** Asks for notifications once there is a match to remind of. A browser lets an app ask only after a tap. */
export function ReminderOffer({ dismissable, children }: Props): ReactNode {
  const store = reminderSwitches(useWorkspace());
  const switches = useStore(store);
  const unasked = useReminderStatus((state) => state.permission === "unasked");
  const now = useNow(60_000);
  const needed = useSchedule().some(
    (match) =>
      (match.start ?? match.queue) &&
      !isPast(match, now) &&
      isSwitchedOn(switches, match),
  );
  const declined = dismissable && switches.offerDeclined;
  if (!unasked || !needed || !switches.loaded || declined) return children;
  return (
    <Notice
      icon="notifications"
      title="Allow reminders"
      detail="Be told when it is time to queue."
      onPress={() =>
        allowReminders().catch((error) => showToast(messageOf(error)))
      }
      onDismiss={
        dismissable
          ? () => void store.update({ offerDeclined: true })
          : undefined
      }
    />
  );
}
