import { keptStore } from "./keptStore";

/** Choices that belong to this phone. */
export const usePreferences = keptStore("preferences", {
  haptics: true,
  reminderLeadMinutes: 15,
});
