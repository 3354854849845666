import { parseWholeNumber } from "@toolbox/rules/typed";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/Button";
import { Field } from "../../../components/Field";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { PdfView } from "../../../device/PdfView";
import { MAX_ZOOM, type PdfViewProps } from "../../../device/PdfView.types";
import { patternOf } from "../searchPages";
import { SearchResults } from "./SearchResults";

const ZOOM_STEP = 0.5;
/** A pasted chapter would make a pattern too large to run. */
const MAX_QUERY_LENGTH = 200;

type Props = {
  uri: string;
  pages: string[];
  /** Shown above the pages. */
  notice: ReactNode;
  searching: boolean;
  onSearchEnd(): void;
  onError(): void;
};

export function Reader({
  uri,
  pages,
  notice,
  searching,
  onSearchEnd,
  onError,
}: Props): ReactNode {
  const [jump, setJump] = useState<PdfViewProps["jump"]>({ page: 1 });
  const [page, setPage] = useState(1);
  const [typedPage, setTypedPage] = useState<string>();
  const [zoom, setZoom] = useState(1);
  const [query, setQuery] = useState("");

  function goTo(wanted: number, found?: RegExp): void {
    const target = Math.min(Math.max(wanted, 1), pages.length);
    setJump({ page: target, found });
    setPage(target);
  }
  // iOS's number pad has no return key, so the page follows each digit.
  function typePage(text: string): void {
    const wanted = parseWholeNumber(text);
    setTypedPage(text);
    if (wanted >= 0) goTo(wanted);
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="zoom_out"
        label="Zoom out"
        disabled={zoom <= 1}
        onPress={() => setZoom(zoom - ZOOM_STEP)}
      />
      <IconButton
        icon="zoom_in"
        label="Zoom in"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => setZoom(zoom + ZOOM_STEP)}
      />
      <Field
        hideLabel
        label="Page number"
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={typedPage ?? String(page)}
        onChangeText={typePage}
        onBlur={() => setTypedPage(undefined)}
        style={styles.page}
      />
      <Txt maxFontSizeMultiplier={1.2} style={styles.total}>
        of {pages.length}
      </Txt>
      <IconButton
        icon="keyboard_arrow_up"
        label="Previous page"
        disabled={page <= 1}
        onPress={() => goTo(page - 1)}
      />
      <IconButton
        icon="keyboard_arrow_down"
        label="Next page"
        disabled={page >= pages.length}
        onPress={() => goTo(page + 1)}
      />
    </View>
  );
  return (
    <Pane
      scroll={false}
      top={
        searching ? (
          <Field
            hideLabel
            autoFocus
            label="Search this document"
            placeholder="Word or rule"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        ) : (
          notice
        )
      }
    >
      {/* Hiding a collapsable view detaches the PDF, and Android then undoes the jump to a result. */}
      <View collapsable={false} style={styles.fill} aria-hidden={searching}>
        <PdfView
          uri={uri}
          jump={jump}
          zoom={zoom}
          onPage={setPage}
          onError={onError}
        />
        {!searching && controls}
      </View>
      {searching && (
        <SearchResults
          pages={pages}
          query={query}
          onChoose={(chosen) => {
            Keyboard.dismiss();
            goTo(chosen, patternOf(query));
            onSearchEnd();
          }}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: 7,
  },
  page: { width: 68, marginLeft: 10 },
  total: { marginLeft: 4, marginRight: 10 },
});
