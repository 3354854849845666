import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import type { PdfTextReaderProps } from "./pdfText";
import type { PageMessage } from "./pdfTextPage";

/** Replaced at build time with the bundled script: see inlineScript.babel.js. */
declare function inlineScript(path: string): string;
const pageScript = inlineScript("./pdfTextPage.ts");

const blankPage = { html: "<!doctype html><title></title>" };
const PIECE_BYTES = 256_000;
/** Few enough to be one call's arguments. */
const CALL_BYTES = 8000;
const SILENCE_LIMIT_MS = 60_000;

function base64Of(bytes: Uint8Array): string {
  let text = "";
  for (let at = 0; at < bytes.length; at += CALL_BYTES)
    text += String.fromCharCode(...bytes.subarray(at, at + CALL_BYTES));
  return btoa(text);
}

/**
 * The native PDF view gives no text, and Hermes can't run pdf.js. So pdf.js runs in a hidden blank
 * page, which has no access to files and asks for the PDF piece by piece.
 */
export function PdfTextReader({
  bytes,
  onProgress,
  onDone,
}: PdfTextReaderProps): ReactNode {
  const view = useRef<WebView>(null);
  const [messages, setMessages] = useState(0);
  const giveUp = (): void => onDone({ failure: "stopped" });

  // A WebView that is too old for the script says nothing at all.
  const onSilence = useEffectEvent(giveUp);
  useEffect(() => {
    const timer = setTimeout(() => onSilence(), SILENCE_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [messages]);

  function answer(message: PageMessage): void {
    setMessages((count) => count + 1);
    if ("wants" in message) {
      const piece = bytes.subarray(message.wants, message.wants + PIECE_BYTES);
      view.current?.injectJavaScript(
        `receivePiece("${base64Of(piece)}", ${bytes.length}); true;`,
      );
    } else if ("page" in message) onProgress(message);
    else onDone(message);
  }

  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={view}
        source={blankPage}
        injectedJavaScript={pageScript}
        onMessage={({ nativeEvent }) =>
          answer(JSON.parse(nativeEvent.data) as PageMessage)
        }
        onError={giveUp}
        onContentProcessDidTerminate={giveUp}
        onRenderProcessGone={giveUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
