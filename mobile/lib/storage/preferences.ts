import { allowHaptics } from "../device/haptics";
import { persistedStore } from "./persistedStore";

/** Choices that belong to this phone. */
export const usePreferences = persistedStore("preferences", {
  haptics: true,
  reminderLeadMinutes: 15,
});

usePreferences.subscribe(({ haptics }) => allowHaptics(haptics));
