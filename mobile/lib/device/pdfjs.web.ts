import type { PDFDocumentLoadingTask } from "pdfjs-dist";
import type { PDFViewer } from "pdfjs-dist/web/pdf_viewer.mjs";

// scripts/build.mjs copies pdf.js here, which keeps it out of the app's bundles.
export const PDFJS = `${process.env.EXPO_BASE_URL}/pdfjs/`;

const part = <Module>(name: string): Promise<Module> =>
  import(/* @metro-ignore */ PDFJS + name);

const library = (): Promise<typeof import("pdfjs-dist")> => part("pdf.min.mjs");

/** Starts to read a PDF, and closes it when `signal` is aborted. */
export async function loadPdf(
  data: ArrayBuffer,
  signal: AbortSignal,
): Promise<PDFDocumentLoadingTask> {
  const pdfjs = await library();
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}pdf.worker.min.mjs`;
  signal.throwIfAborted();
  const loading = pdfjs.getDocument({
    data,
    isEvalSupported: false,
    wasmUrl: `${PDFJS}wasm/`,
    standardFontDataUrl: `${PDFJS}standard_fonts/`,
  });
  signal.addEventListener("abort", () => void loading.destroy());
  return loading;
}

/** Shows the PDF in `container` with pdf.js's own viewer, until `signal` is aborted. */
export async function openViewer(
  container: HTMLDivElement,
  url: string,
  signal: AbortSignal,
): Promise<PDFViewer> {
  const pdfjs = await library();
  const loading = await loadPdf(await (await fetch(url)).arrayBuffer(), signal);
  // The viewer takes pdf.js from a global, so it has to load second.
  const [parts, pdf] = await Promise.all([
    part<typeof import("pdfjs-dist/web/pdf_viewer.mjs")>("pdf_viewer.js"),
    loading.promise,
  ]);
  signal.throwIfAborted();
  const eventBus = new parts.EventBus();
  const linkService = new parts.PDFLinkService({
    eventBus,
    externalLinkTarget: parts.LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  });
  const options = {
    container,
    eventBus,
    linkService,
    removePageBorders: true,
    // Older versions of Safari draw nothing on a larger canvas.
    maxCanvasPixels: 4096 * 4096,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    // Missing from the library's types.
    abortSignal: signal,
  };
  const viewer = new parts.PDFViewer(options);
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  await new Promise((resolve, reject) => {
    eventBus.on("pagesinit", resolve);
    viewer.setDocument(pdf);
    viewer.pagesPromise.catch(reject);
  });
  return viewer;
}

/** Where `pattern` matches the text that pdf.js lays over a page, which comes in pieces of any size. */
export function rangesOf(pattern: RegExp, layer: Element): Range[] {
  /** Last first. */
  const starts: [node: Node, at: number][] = [];
  let text = "";
  const walker = document.createTreeWalker(layer);
  for (let node; (node = walker.nextNode());) {
    if (node.nodeName === "BR") text += " ";
    if (!(node instanceof Text)) continue;
    starts.unshift([node, text.length]);
    text += node.data;
  }
  const place = (character: number, past: number): [Node, number] => {
    const [node, at] = starts.find(([, at]) => at <= character)!;
    return [node, Math.min(character - at + past, node.textContent!.length)];
  };
  return [...text.matchAll(new RegExp(pattern, "gi"))].map((match) => {
    const range = new Range();
    range.setStart(...place(match.index, 0));
    range.setEnd(...place(match.index + match[0].length - 1, 1));
    return range;
  });
}
