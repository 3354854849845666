import { later } from "../../components/later";

/** For the root layout. It draws nothing, and loads after the first screen. */
export const Reminders = later(
  async () => (await import("./ReminderKeeper")).ReminderKeeper,
);
