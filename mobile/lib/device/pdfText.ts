import { readPageTexts } from "@toolbox/rules/text";
import type { PDFDocumentLoadingTask } from "pdfjs-dist";

export const MAX_PAGES = 2000;

/** `stopped`: the reader itself failed, as when memory ran out. */
export type PdfFailure = "password" | "damaged" | "tooLong" | "stopped";
export type PdfProgress = { page: number; of: number };
export type PdfOutcome = { pages: string[] } | { failure: PdfFailure };

/** Mounting a PdfTextReader reads the file, and unmounting it gives up. It shows nothing. */
export type PdfTextReaderProps = {
  bytes: Uint8Array<ArrayBuffer>;
  onProgress(progress: PdfProgress): void;
  onDone(outcome: PdfOutcome): void;
};

/** Runs where pdf.js can: in a browser, or in a phone's WebView. */
export async function readPdfText(
  task: PDFDocumentLoadingTask,
  onProgress: (progress: PdfProgress) => void,
): Promise<PdfOutcome> {
  try {
    const pdf = await task.promise;
    const of = pdf.numPages;
    if (of > MAX_PAGES) return { failure: "tooLong" };
    if (of === 0) return { failure: "damaged" };
    return {
      pages: await readPageTexts(pdf, (page) => onProgress({ page, of })),
    };
  } catch (error) {
    const { name } = error as Error;
    return { failure: name === "PasswordException" ? "password" : "damaged" };
  } finally {
    void task.destroy();
  }
}
