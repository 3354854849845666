import { readFile } from "node:fs/promises";
import { setImmediate as nextTurn } from "node:timers/promises";

/** A PDF marks its start and its end, so this also catches one that was cut short. */
export function isWholePdf(body: Buffer): boolean {
  return (
    body.subarray(0, 1024).includes("%PDF-") &&
    body.subarray(-2048).includes("%%EOF")
  );
}

export async function readPageTexts(path: string): Promise<string[]> {
  // Large, and most runs of the server never need it.
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const task = getDocument({
    data: new Uint8Array(await readFile(path)),
    isEvalSupported: false,
    verbosity: 0,
  });
  try {
    const pdf = await task.promise;
    const pages: string[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const { items } = await page.getTextContent();
      const text = items
        .map((item) =>
          "str" in item ? item.str + (item.hasEOL ? " " : "") : "",
        )
        .join("");
      pages.push(text.replace(/\s+/g, " ").trim());
      page.cleanup();
      await nextTurn(); // Lets other requests through between pages.
    }
    return pages;
  } finally {
    await task.destroy();
  }
}
