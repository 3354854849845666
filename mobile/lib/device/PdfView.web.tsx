import type { PDFViewer } from "pdfjs-dist/web/pdf_viewer.mjs";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, widths } from "../colors";
import { openViewer, PDFJS, rangesOf } from "./pdfjs.web";
import type { PdfViewProps } from "./PdfView.types";

const foundStyle = `::highlight(found) { background: ${colors.stale}80 }`;

/** A point on a page, in shares of its width and height, so that it holds at any zoom. */
type Spot = { page: Element; x: number; y: number };

function spotOf(range: Range, page: Element): Spot {
  const text = range.getClientRects()[0] ?? range.getBoundingClientRect();
  const { left, top, width, height } = page.getBoundingClientRect();
  return { page, x: (text.left - left) / width, y: (text.top - top) / height };
}

/** How far the spot is from the top left of the view. */
function offsetOf(
  { page, x, y }: Spot,
  view: Element,
): { left: number; top: number } {
  const { left, top, width, height } = page.getBoundingClientRect();
  const frame = view.getBoundingClientRect();
  return {
    left: left + x * width - frame.left,
    top: top + y * height - frame.top,
  };
}

/** Sets the zoom. If what was found is in view, it stays so, with room to read on from it. */
function fit(viewer: PDFViewer, zoom: number, found?: Spot): void {
  const { container } = viewer;
  const { clientWidth, clientHeight } = container;
  if (clientWidth === 0) return;
  const topBefore = found ? offsetOf(found, container).top : NaN;
  const { width, scale } = viewer.getPageView(0);
  viewer.currentScale = (zoom * clientWidth * scale) / width;
  if (found && topBefore >= 0 && topBefore < clientHeight) {
    const { left, top } = offsetOf(found, container);
    container.scrollBy(
      left - clientWidth / 8,
      top - Math.min(topBefore, clientHeight / 3),
    );
  }
}

/** Goes to the page. Once its text is drawn, marks what was found there and brings it into view. */
function follow(
  viewer: PDFViewer,
  { page, found }: PdfViewProps["jump"],
  onFound: (spot?: Spot) => void,
): (() => void) | undefined {
  if (viewer.currentPageNumber !== page) viewer.currentPageNumber = page;
  onFound(undefined);
  if (!found) return;
  let shown = false;
  function mark(): void {
    const layer = viewer.getPageView(page - 1).textLayer?.div;
    const ranges = found && layer ? rangesOf(found, layer) : [];
    if (!ranges[0]) return;
    // Safari before 17.2 can't mark it.
    CSS.highlights?.set("found", new Highlight(...ranges));
    if (shown) return;
    shown = true;
    onFound(spotOf(ranges[0], viewer.getPageView(page - 1).div));
    ranges[0].startContainer.parentElement?.scrollIntoView({
      block: "nearest",
    });
  }
  mark();
  viewer.eventBus.on("textlayerrendered", mark);
  return () => viewer.eventBus.off("textlayerrendered", mark);
}

/** Every page in one scroll, with text that can be selected and links that work. */
export function PdfView({
  uri,
  jump,
  zoom,
  onPage,
  onError,
}: PdfViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [styled, setStyled] = useState(false);
  const [viewer, setViewer] = useState<PDFViewer>();
  const [width, setWidth] = useState(0);
  const fail = useEffectEvent(onError);
  const turned = useEffectEvent(onPage);

  useEffect(() => {
    if (!container.current) return;
    const closing = new AbortController();
    openViewer(container.current, uri, closing.signal).then(
      (opened) => {
        opened.eventBus.on("pagechanging", () =>
          turned(opened.currentPageNumber),
        );
        setViewer(opened);
      },
      () => closing.signal.aborted || fail(),
    );
    return () => closing.abort();
  }, [uri]);

  const ready = styled ? viewer : undefined;
  const found = useRef<Spot>(undefined);
  useEffect(
    () => ready && fit(ready, zoom, found.current),
    [ready, zoom, width],
  );
  useEffect(
    () => ready && follow(ready, jump, (spot) => (found.current = spot)),
    [ready, jump],
  );

  return (
    <View
      style={styles.column}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <link
        rel="stylesheet"
        href={`${PDFJS}pdf_viewer.css`}
        onLoad={() => setStyled(true)}
        onError={onError}
      />
      <style>{foundStyle}</style>
      <div
        ref={container}
        role="document"
        aria-label="Pages"
        tabIndex={0}
        style={{
          position: "absolute",
          inset: 0,
          overflow: "auto",
          scrollPaddingBottom: "30%",
        }}
      >
        <div className="pdfViewer" />
      </div>
      {!ready && (
        <ActivityIndicator
          aria-label="Opening"
          color={colors.accent.rest}
          style={styles.column}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
  },
});
