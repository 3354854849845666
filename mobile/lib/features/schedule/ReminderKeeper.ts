import { useEffect } from "react";
import { AppState } from "react-native";
import { holdReminders, reminderPermission } from "../../device/reminders";
import { usePreferences } from "../../storage/preferences";
import { useSession, type Session } from "../../workspace/session";
import { reminderSwitches, useReminderStatus } from "./reminderState";
import { wantedReminders } from "./wantedReminders";

let turn = Promise.resolve();

/** One pass at a time, each reading the state afresh, so that an old pass can't undo a newer one. */
function reconcile(session: Session | undefined): void {
  turn = turn.then(async () => {
    try {
      const permission = await reminderPermission();
      useReminderStatus.setState({ permission });
      await holdReminders(
        session && permission === "granted"
          ? await wantedReminders(session)
          : [],
      );
      useReminderStatus.setState({ failed: false });
    } catch {
      useReminderStatus.setState({ failed: true });
    }
  });
}

/** Keeps the phone's reminders in step with the schedule, whoever edits it. Signing out cancels them. */
export function ReminderKeeper(): null {
  const session = useSession((state) => state.open);
  useEffect(() => {
    const again = (): void => reconcile(session);
    again();
    if (!session) return;
    const foreground = AppState.addEventListener("change", again);
    const stops = [
      () => foreground.remove(),
      usePreferences.subscribe(again),
      reminderSwitches(session).subscribe(again),
      session.engine.store.subscribe(({ records }, before) => {
        if (records !== before.records) again();
      }),
      useReminderStatus.subscribe(({ permission }, before) => {
        if (permission === "granted" && before.permission !== "granted")
          again();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session]);
  return null;
}
