import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";
import { colors } from "../colors";
import { MAX_ZOOM, type PdfViewProps } from "./PdfView.types";

export function PdfView({
  uri,
  jump,
  zoom,
  onPage,
  onError,
}: PdfViewProps): ReactNode {
  const view = useRef<PdfRef>(null);
  const loaded = useRef(false);
  // The `page` prop alone would miss a second jump to the same page after scrolling away.
  useEffect(() => {
    if (loaded.current) view.current?.setPage(jump.page);
  }, [jump]);
  return (
    <Pdf
      ref={view}
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      page={jump.page}
      scale={zoom}
      maxScale={MAX_ZOOM}
      onLoadComplete={() => {
        loaded.current = true;
      }}
      onPageChanged={(page) => onPage(page)}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.page },
});
