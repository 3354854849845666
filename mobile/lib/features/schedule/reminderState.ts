import type { OurMatch } from "@toolbox/rules/schedule";
import { create } from "zustand";
import { askReminderPermission } from "../../device/reminders";
import type { ReminderPermission } from "../../device/remindersTypes";
import { ticked } from "../../editing/ticked";
import type { PersistedStore } from "../../storage/persistedStore";
import { localStore } from "../../workspace/hooks";
import type { Session } from "../../workspace/session";

export const useReminderStatus = create<{
  permission?: ReminderPermission;
  /** The phone didn't take the last change to its reminders. */
  failed: boolean;
}>(() => ({ failed: false }));

/** The ids of the matches whose switch was turned on or off. They belong to this phone and never sync. */
type Switches = { on: string[]; off: string[]; offerDeclined?: boolean };

export function reminderSwitches(session: Session): PersistedStore<Switches> {
  return localStore<Switches>(session, "reminders", { on: [], off: [] });
}

/** Until its switch is touched, a match of the line-up reminds and one added by hand doesn't. */
export function isSwitchedOn(
  { on, off }: Switches,
  { id, listed, formerIds = [] }: Pick<OurMatch, "id" | "listed" | "formerIds">,
): boolean {
  if (on.includes(id)) return true;
  return (
    listed !== undefined &&
    ![id, listed.id, ...formerIds].some((one) => off.includes(one))
  );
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
  const { on, off } = switches.getState();
  const stored = await switches.update({
    on: ticked(on, matchId, wanted),
    off: ticked(off, matchId, !wanted),
  });
  if (!stored)
    throw new Error(
      `The reminder wasn’t stored. ${switches.getState().writeError}`,
    );
}
