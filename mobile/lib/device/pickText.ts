import { pickFile } from "./pickFile";

/** The text of a file that the user chooses, or nothing if they cancel. */
export async function pickText(maxBytes: number): Promise<string | undefined> {
  const file = await pickFile(maxBytes);
  return file && new TextDecoder().decode(file.bytes);
}
