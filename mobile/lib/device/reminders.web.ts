import type { Reminder, ReminderPermission } from "./remindersTypes";

const supported = typeof Notification !== "undefined";

export const reminderCaveat: string | undefined =
  "In a browser, reminders arrive only while this app is open.";
export const refusalHelp = supported
  ? "Notifications are blocked for this site. Allow them in the browser’s site settings to get reminders."
  : "This browser can’t show notifications. On an iPhone, add the app to the Home Screen first.";

const permissions = {
  granted: "granted",
  default: "unasked",
  denied: "refused",
} as const;

export async function reminderPermission(): Promise<ReminderPermission> {
  return supported ? permissions[Notification.permission] : "refused";
}

export async function askReminderPermission(): Promise<ReminderPermission> {
  return supported
    ? permissions[await Notification.requestPermission()]
    : "refused";
}

async function show({ id, at, title, body }: Reminder): Promise<void> {
  // The tag makes two open tabs show one notification.
  const options = { body, tag: `${id}@${at}` };
  // Browsers on phones show notifications only through a service worker. Taps on those are
  // handled in public/reminder-taps.js.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification(title, options);
  else new Notification(title, options).onclick = () => window.focus();
}

/** One that fell due longer ago, while the device slept, would only mislead. */
const GRACE_MS = 10 * 60_000;

let pending: Reminder[] = [];
let ticker: ReturnType<typeof setInterval> | undefined;

function showDue(): void {
  const now = Date.now();
  for (const reminder of pending)
    if (reminder.at <= now && now - reminder.at <= GRACE_MS)
      void show(reminder);
  pending = pending.filter(({ at }) => at > now);
  if (pending.length === 0) clearInterval(ticker);
}

/** Watches the wall clock, since one long timeout stops counting while a laptop sleeps. */
export async function holdReminders(reminders: Reminder[]): Promise<void> {
  showDue();
  clearInterval(ticker);
  pending = reminders;
  if (pending.length > 0) ticker = setInterval(showDue, 1000);
}
