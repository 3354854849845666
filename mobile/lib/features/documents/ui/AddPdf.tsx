import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import {
  MAX_PAGES,
  type PdfFailure,
  type PdfOutcome,
  type PdfProgress,
} from "../../../device/pdfText";
import { PdfTextReader } from "../../../device/PdfTextReader";
import { pickFile, type PickedFile } from "../../../device/pickFile";
import { addDocument } from "../addedDocuments";

/** A phone holds the file in memory twice while it reads the text. */
const MAX_BYTES = 50_000_000;

const failures: Record<PdfFailure, string> = {
  password: "That PDF needs a password. Save a copy without one, and add that.",
  damaged:
    "That file isn’t a PDF, or is damaged. Get a fresh copy, and add that.",
  tooLong: `That PDF is too long. The most is ${MAX_PAGES} pages.`,
  stopped:
    "This phone couldn’t finish reading that PDF. Close other apps and try again, or add a smaller one.",
};

/** A button that picks a PDF, reads its text for search, and stores both. */
export function AddPdf({ onAdded }: { onAdded(id: string): void }): ReactNode {
  const [file, setFile] = useState<PickedFile>();
  const [progress, setProgress] = useState<PdfProgress>();
  const { run, busy, error } = useAction();

  async function pick(): Promise<void> {
    setProgress(undefined);
    setFile(await pickFile(MAX_BYTES, "application/pdf"));
  }
  async function finish(read: PickedFile, outcome: PdfOutcome): Promise<void> {
    setFile(undefined);
    if ("failure" in outcome) throw new Error(failures[outcome.failure]);
    onAdded(await addDocument(read, outcome.pages));
  }

  return (
    <>
      <ErrorText>{error}</ErrorText>
      {file && (
        <>
          <Txt center>
            {progress
              ? `Reading page ${progress.page} of ${progress.of}…`
              : "Reading the PDF…"}
          </Txt>
          <PdfTextReader
            bytes={file.bytes}
            onProgress={setProgress}
            onDone={(outcome) => run(() => finish(file, outcome))}
          />
        </>
      )}
      <Button
        icon={file ? "close" : "add"}
        label={file ? "Cancel" : "Add a PDF"}
        working={busy}
        maxFontSizeMultiplier={1.5}
        onPress={() => (file ? setFile(undefined) : run(pick))}
      />
    </>
  );
}
