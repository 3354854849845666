import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

const strengths = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

let allowed = true;

export function allowHaptics(on: boolean): void {
  allowed = on;
}

export function haptic(strength: keyof typeof strengths = "light"): void {
  // A phone without a motor refuses; the tap itself has still counted.
  if (allowed) impactAsync(strengths[strength]).catch(() => undefined);
}
