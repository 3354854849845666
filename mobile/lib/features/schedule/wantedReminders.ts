import { remindersDue, type DueReminder } from "@toolbox/rules/schedule";
import type { Reminder } from "../../device/remindersTypes";
import { usePreferences } from "../../storage/preferences";
import type { Session } from "../../workspace/session";
import { isSwitchedOn, reminderSwitches } from "./reminderState";
import { scheduleOf } from "./schedule";
import { reminderWords } from "./words";

/** What the phone was given in this run of the app, without those that were taken back. */
let given: DueReminder[] = [];

/** The reminders for the phone to hold from now on. */
export async function wantedReminders(session: Session): Promise<Reminder[]> {
  const switches = reminderSwitches(session);
  // The entries tell how late the day runs, and are read last.
  await Promise.all([switches.ready, session.engine.load()]);
  const now = Date.now();
  const rung = given.filter(({ at }) => at <= now);
  const due = remindersDue(
    scheduleOf(session).filter((one) => isSwitchedOn(switches.getState(), one)),
    usePreferences.getState().reminderLeadMinutes,
    now,
    rung,
  );
  given = [...rung, ...due];
  return due.map(({ match, at }) => ({
    id: match.id,
    at,
    ...reminderWords(match, at),
  }));
}
