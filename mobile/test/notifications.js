// Stands in for expo-notifications. A test sets `phone.answer` and reads `phone.pending`.
export const phone = {
  status: "undetermined",
  answer: "granted",
  channels: new Set(),
  pending: new Map(),
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export function setNotificationHandler() {}
export async function setNotificationChannelAsync(id) {
  phone.channels.add(id);
}
export async function getPermissionsAsync() {
  return {
    granted: phone.status === "granted",
    canAskAgain: phone.status !== "denied",
  };
}
export async function requestPermissionsAsync() {
  if (phone.channels.size === 0)
    throw new Error("Android needs a channel first.");
  phone.status = phone.answer;
  return getPermissionsAsync();
}
export async function getAllScheduledNotificationsAsync() {
  return [...phone.pending.values()];
}
export async function scheduleNotificationAsync(request) {
  if (request.trigger.date <= Date.now())
    throw new Error("iOS refuses a past date.");
  phone.pending.set(request.identifier, request);
}
export async function cancelScheduledNotificationAsync(id) {
  phone.pending.delete(id);
}
