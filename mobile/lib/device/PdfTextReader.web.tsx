import { useEffect, useEffectEvent, type ReactNode } from "react";
import { loadPdf } from "./pdfjs.web";
import {
  readPdfText,
  type PdfOutcome,
  type PdfTextReaderProps,
} from "./pdfText";

export function PdfTextReader({
  bytes,
  onProgress,
  onDone,
}: PdfTextReaderProps): ReactNode {
  const report = useEffectEvent(onProgress);
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    const closing = new AbortController();
    // A copy, since pdf.js hands its bytes over to its worker.
    void loadPdf(bytes.slice().buffer, closing.signal)
      .then((task) => readPdfText(task, (progress) => report(progress)))
      .catch((): PdfOutcome => ({ failure: "stopped" }))
      .then((outcome) => closing.signal.aborted || finish(outcome));
    return () => closing.abort();
  }, [bytes]);
  return null;
}
