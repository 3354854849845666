import { setStringAsync } from "expo-clipboard";

export async function sendText(message: string): Promise<string | undefined> {
  if (!(await setStringAsync(message)))
    throw new Error("The browser didn't allow copying.");
  return "Copied. Paste it into a message.";
}
