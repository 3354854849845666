import { create } from "zustand";
import { askReminderPermission } from "../../device/reminders";
import type { ReminderPermission } from "../../device/remindersTypes";
import type { PersistedStore } from "../../storage/persistedStore";
import { localStore } from "../../workspace/hooks";
import type { Session } from "../../workspace/session";

export const useReminderStatus = create<{
  permission?: ReminderPermission;
  /** The phone didn't take the last change to its reminders. */
  failed: boolean;
}>(() => ({ failed: false }));

/** The ids of the matches whose switch is on. They belong to this phone and never sync. */
export function reminderSwitches(
  session: Session,
): PersistedStore<{ on: string[] }> {
  return localStore(session, "reminders", { on: [] as string[] });
}

/** Asks for permission if it is still open. Resolves to whether reminders can be shown. */
export async function allowReminders(): Promise<boolean> {
  if (useReminderStatus.getState().permission === "granted") return true;
  const permission = await askReminderPermission();
  useReminderStatus.setState({ permission });
  return permission === "granted";
}

export async function switchReminder(
  session: Session,
  matchId: string,
  wanted: boolean,
): Promise<void> {
  if (wanted && !(await allowReminders())) return;
  const switches = reminderSwitches(session);
  await switches.ready;
  const others = switches.getState().on.filter((id) => id !== matchId);
  if (!(await switches.update({ on: wanted ? [...others, matchId] : others })))
    throw new Error(
      `The reminder wasn’t stored. ${switches.getState().writeError}`,
    );
}
