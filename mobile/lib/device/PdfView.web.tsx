import type { PDFDocumentProxy } from "pdfjs-dist";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, widths } from "../colors";
import type { PdfViewProps } from "./PdfView.types";

// scripts/build.mjs copies pdf.js here, which keeps it out of the app's bundles.
const PDFJS = "/app/pdfjs/";
// Safari leaves a canvas blank past 16 million pixels.
const MAX_PIXELS = 12_000_000;

async function load(url: string): Promise<PDFDocumentProxy> {
  const address = `${PDFJS}pdf.min.mjs`;
  const pdfjs = (await import(
    /* @metro-ignore */ address
  )) as typeof import("pdfjs-dist");
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    data: await (await fetch(url)).arrayBuffer(),
    isEvalSupported: false,
    wasmUrl: `${PDFJS}wasm/`,
    standardFontDataUrl: `${PDFJS}standard_fonts/`,
  }).promise;
}

async function draw(
  pdf: PDFDocumentProxy,
  number: number,
  width: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const natural = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(
      (width * devicePixelRatio) / natural.width,
      Math.sqrt(MAX_PIXELS / (natural.width * natural.height)),
    ),
  });
  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = `display:block;margin:0 auto;width:${width}px`;
  const [{ items }] = await Promise.all([
    page.getTextContent(),
    page.render({ canvas, viewport }).promise,
  ]);
  // Screen readers read a canvas's content in place of the picture.
  canvas.textContent = items
    .map((item) => ("str" in item ? item.str : ""))
    .join(" ");
  page.cleanup();
  return canvas;
}

/** One page at a time, drawn by pdf.js. */
export function PdfView({
  uri,
  jump: { page },
  zoom,
  onError,
}: PdfViewProps): ReactNode {
  const holder = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [width, setWidth] = useState(0);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const loading = load(uri);
    loading.then(setPdf, () => fail());
    return () =>
      void loading.then(
        (opened) => opened.destroy(),
        () => {},
      );
  }, [uri]);

  useEffect(() => {
    if (!pdf || width === 0) return;
    let wanted = true;
    draw(pdf, page, width * zoom).then(
      (canvas) => wanted && holder.current?.replaceChildren(canvas),
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
    };
  }, [pdf, page, width, zoom]);

  useEffect(() => void holder.current?.scrollTo({ top: 0 }), [page]);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) =>
        setWidth(Math.min(nativeEvent.layout.width, widths.list))
      }
    >
      {!pdf && (
        <ActivityIndicator
          aria-label="Opening"
          color={colors.accent.rest}
          style={styles.fill}
        />
      )}
      <div
        ref={holder}
        role="document"
        aria-label={`Page ${page}`}
        tabIndex={0}
        style={{ position: "absolute", inset: 0, overflow: "auto" }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
