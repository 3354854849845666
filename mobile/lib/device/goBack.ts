import { router } from "expo-router";

/** To the screen before this one, or to Home when the app was opened here. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
