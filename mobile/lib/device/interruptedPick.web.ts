// A browser that was closed behind the camera never gets the photo.

export function notePick(_formKey: string): () => void {
  return () => undefined;
}

export async function takeInterruptedPick(
  _formKey: string,
): Promise<undefined> {
  return undefined;
}
