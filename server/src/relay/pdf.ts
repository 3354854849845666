import { finished } from "node:stream/promises";
import { setImmediate as nextTurn } from "node:timers/promises";
import { constants, createInflate } from "node:zlib";
import { readPageTexts } from "@toolbox/rules/text";
import pLimit from "p-limit";
import { UnusableReply } from "./mirror";

/** Reading a manual takes much memory, so they take turns. */
const oneAtATime = pLimit(1);

export function pagesOf(file: Buffer): Promise<string[]> {
  return oneAtATime(async () => {
    // Large, and most runs of the server never need it.
    const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
    const task = getDocument({
      data: new Uint8Array(file),
      isEvalSupported: false,
      verbosity: 0,
    });
    try {
      // Other requests get their turn between pages.
      return await readPageTexts(await task.promise, () => nextTurn());
    } finally {
      await task.destroy();
    }
  });
}

const compressedStream =
  /\/Filter\s*\[?\s*\/FlateDecode(?:(?!endobj)[^]){0,2000}?>>\s*stream\r?\n/g;

/** pdf.js shows a spoilt part of a page as blank. Compressed parts have a checksum, which tells. */
async function checkStreams(file: Buffer): Promise<void> {
  const text = file.toString("latin1");
  if (text.includes("/Encrypt")) return;
  for (const { index, 0: opening } of text.matchAll(compressedStream)) {
    const start = index + opening.length;
    const bytes = file.subarray(start, text.indexOf("endstream", start));
    // An empty stream holds only the line break before its end.
    if (bytes.length <= 2) continue;
    // Some writers leave the checksum out, which this flush allows.
    const inflate = createInflate({ finishFlush: constants.Z_SYNC_FLUSH });
    await finished(inflate.end(bytes).resume(), { writable: false });
  }
}

/** The text by page of a PDF that is whole and sound. */
export async function checkedPagesOf(file: Buffer): Promise<string[]> {
  if (!file.subarray(0, 1024).includes("%PDF-"))
    throw new UnusableReply("The source sent something other than a PDF.");
  if (!file.subarray(-2048).includes("%%EOF"))
    throw new UnusableReply("The source sent a PDF that is cut short.");
  try {
    await checkStreams(file);
    const pages = await pagesOf(file);
    if (pages.length === 0) throw new Error("It has no pages.");
    return pages;
  } catch (cause) {
    throw new UnusableReply("The source sent a PDF that can't be opened.", {
      cause,
    });
  }
}
