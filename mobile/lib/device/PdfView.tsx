import { useEffect, useRef, useState, type ReactNode } from "react";
import { Linking, StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";
import { colors } from "../colors";
import { MAX_ZOOM, type PdfViewProps } from "./PdfView.types";

/** A PDF can hold any address, so only web and mail links are handed to the phone. */
function openLink(url: string): void {
  // A phone with no mail app refuses.
  if (/^(https?|mailto):/i.test(url))
    Linking.openURL(url).catch(() => undefined);
}

export function PdfView({
  uri,
  jump,
  zoom,
  onPage,
  onError,
}: PdfViewProps): ReactNode {
  const view = useRef<PdfRef>(null);
  const loaded = useRef(false);
  // On any change, iOS's view returns to the last page that it was given. So a zoom gives it the one on screen.
  const [shownPage, setShownPage] = useState(jump.page);
  const [given, setGiven] = useState({ jump, zoom, page: jump.page });
  if (given.jump !== jump) {
    setGiven({ jump, zoom, page: jump.page });
    setShownPage(jump.page);
  } else if (given.zoom !== zoom) setGiven({ jump, zoom, page: shownPage });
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
      page={given.page}
      scale={zoom}
      maxScale={MAX_ZOOM}
      onLoadComplete={() => {
        loaded.current = true;
      }}
      onPageChanged={(page) => {
        setShownPage(page);
        onPage(page);
      }}
      onPressLink={openLink}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.page },
});
