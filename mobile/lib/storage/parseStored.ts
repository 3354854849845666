/** The object that stored text holds, or nothing if the text is missing or damaged. */
export function parseStored<Value extends object = Record<string, unknown>>(
  text: string | null | undefined,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(text ?? "null");
    return typeof value === "object" && value ? (value as Value) : undefined;
  } catch {
    return undefined;
  }
}
