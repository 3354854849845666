import * as Notifications from "expo-notifications";
import type { Reminder, ReminderPermission } from "./remindersTypes";

const CHANNEL = "matches";

export const reminderCaveat: string | undefined = undefined;
export const refusalHelp =
  "Notifications are off for this app. Allow them in your phone’s Settings to get reminders.";

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Match reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function reminderPermission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "refused";
}

export async function askReminderPermission(): Promise<ReminderPermission> {
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? "granted" : "refused";
}

/**
 * What this run of the app has scheduled. Android drops an app's alarms when it is force-stopped,
 * yet still lists them as scheduled, so those from an earlier run are set again.
 */
const armed = new Map<string, string>();

/** Makes the phone's pending notifications exactly these, and leaves alone those that already are. */
export async function holdReminders(reminders: Reminder[]): Promise<void> {
  const missing = new Map(reminders.map((one) => [one.id, one]));
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of scheduled) {
    const wanted = missing.get(identifier);
    if (wanted && armed.get(identifier) === JSON.stringify(wanted))
      missing.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size > 0) await createChannel();
  for (const reminder of missing.values()) {
    const { id, at, title, body } = reminder;
    // iOS throws on a date that passed while the calls above ran.
    if (at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
    armed.set(id, JSON.stringify(reminder));
  }
}
