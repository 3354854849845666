import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { usePreferences } from "../storage/preferences";

const strengths = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export function haptic(strength: keyof typeof strengths = "light"): void {
  // A phone without a motor refuses; the tap itself has still counted.
  if (usePreferences.getState().haptics)
    impactAsync(strengths[strength]).catch(() => undefined);
}
