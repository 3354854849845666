import { UnusableReply } from "./mirror";

const declaredEncoding = /^(\s*<\?xml[^>]*?encoding\s*=\s*["'])([\w.:-]{1,40})/;
const byteOrderMarks: Record<string, string> = {
  efbb: "UTF-8",
  fffe: "UTF-16LE",
  feff: "UTF-16BE",
};

/** The feed's own word comes before the web server's, which is often only a default. */
function encodingOf(body: Buffer, contentType: string): string {
  return (
    byteOrderMarks[body.toString("hex", 0, 2)] ??
    declaredEncoding.exec(body.toString("latin1", 0, 200))?.[2] ??
    /charset="?([\w.:-]{1,40})/i.exec(contentType)?.[1] ??
    "UTF-8"
  );
}

function decoded(body: Buffer, encoding: string): string {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Without `stream`, some versions of Node lose windows-1252's quotes and dashes.
    return decoder.decode(body, { stream: true }) + decoder.decode();
  } catch (cause) {
    throw new UnusableReply(`The news feed can't be read as ${encoding}.`, {
      cause,
    });
  }
}

/** A whole RSS or Atom feed with at least one item, in UTF-8, which is all that a phone can decode. */
export function checkedFeed(body: Buffer, contentType: string): Buffer {
  const xml = decoded(body, encodingOf(body, contentType));
  if (!/<\/(rss|feed)\s*>/.test(xml))
    throw new UnusableReply("The source didn't send a whole RSS or Atom feed.");
  if (!/<(item|entry)(\s[^<>]*)?(?<!\/)>(?!\s*<\/)/.test(xml))
    throw new UnusableReply("The news feed is empty.");
  return Buffer.from(xml.replace(declaredEncoding, "$1UTF-8"));
}
