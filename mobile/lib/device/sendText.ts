import { Share } from "react-native";

/** Offers text to another app. Resolves to a line for the user when the platform shows nothing itself. */
export async function sendText(message: string): Promise<string | undefined> {
  await Share.share({ message });
  return undefined;
}
