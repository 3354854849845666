// The script of the hidden page in PdfTextReader.tsx. It runs in the WebView, not in the app.
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
// This leaves the worker's code in a global, where pdf.js finds it and so needs no second file.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { readPdfText, type PdfOutcome, type PdfProgress } from "./pdfText";

/** `wants` asks for the file's bytes from that offset on. */
export type PageMessage = { wants: number } | PdfProgress | PdfOutcome;

declare const window: {
  ReactNativeWebView: { postMessage(text: string): void };
  receivePiece?: typeof receivePiece;
};

const post = (message: PageMessage): void =>
  window.ReactNativeWebView.postMessage(JSON.stringify(message));

let data: Uint8Array | undefined;
let received = 0;

function receivePiece(base64: string, fileSize: number): void {
  data ??= new Uint8Array(fileSize);
  for (const character of atob(base64))
    data[received++] = character.charCodeAt(0);
  if (received < fileSize) return post({ wants: received });
  const task = getDocument({ data, isEvalSupported: false, verbosity: 0 });
  void readPdfText(task, post).then(post);
}

// The script is injected each time the WebView reports a finished load, and only one may ask for the file.
if (!window.receivePiece) {
  window.receivePiece = receivePiece;
  post({ wants: 0 });
}
