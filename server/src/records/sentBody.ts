/** A body that is sent under an alias, readdressed to the record's real id. */
export function readdressed(body: unknown, alias: string, id: string): unknown {
  const sentId = (body as { id?: unknown } | undefined)?.id;
  return typeof sentId === "string" && sentId.toLowerCase() === alias
    ? { ...(body as object), id }
    : body;
}

const onDevice = /^(file|content|ph|assets-library|blob):/i;

/** A photo that is still on the sender's device is no use to others, so the stored one stays. */
export function withoutLocalPhoto(body: unknown, stored?: object): unknown {
  const photoOf = (record: unknown): unknown =>
    (record as { photoUrl?: unknown } | undefined)?.photoUrl;
  const sent = photoOf(body);
  return typeof sent === "string" && onDevice.test(sent)
    ? { ...(body as object), photoUrl: photoOf(stored) }
    : body;
}
