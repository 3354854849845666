import { remindersDue } from "@toolbox/rules/schedule";
import { useEffect } from "react";
import { AppState } from "react-native";
import { holdReminders, reminderPermission } from "../../device/reminders";
import type { Reminder } from "../../device/remindersTypes";
import { usePreferences } from "../../storage/preferences";
import type { Session } from "../../workspace/session";
import { reminderSwitches, useReminderStatus } from "./reminderState";
import { reminderWords } from "./words";

async function wantedReminders(session: Session): Promise<Reminder[]> {
  const switches = reminderSwitches(session);
  await switches.ready;
  const matches = session.engine.store.getState().records["scheduled-matches"];
  return remindersDue(
    switches.getState().on.flatMap((id) => matches.get(id) ?? []),
    usePreferences.getState().reminderLeadMinutes,
    Date.now(),
  ).map(({ match, at }) => ({ id: match.id, at, ...reminderWords(match, at) }));
}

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
export function useReminders(
  started: boolean,
  session: Session | undefined,
): void {
  useEffect(() => {
    if (!started) return;
    const again = (): void => reconcile(session);
    again();
    if (!session) return;
    const foreground = AppState.addEventListener("change", again);
    const stops = [
      () => foreground.remove(),
      usePreferences.subscribe(again),
      reminderSwitches(session).subscribe(again),
      session.engine.store.subscribe(({ records }, before) => {
        if (
          records["scheduled-matches"] !== before.records["scheduled-matches"]
        )
          again();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [started, session]);
}
