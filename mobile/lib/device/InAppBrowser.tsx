import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { colors } from "../colors";

type Props = { url: string; allows(url: string): boolean; failure: ReactNode };

function Browser({ url, allows, failure }: Props): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      // An address outside this list would be handed to another app, so `allows` judges them all.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => allows(request.url)}
      startInLoadingState
      renderError={() => (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
        >
          {failure}
        </View>
      )}
    />
  );
}

/** Missing on the web. */
export const InAppBrowser: ComponentType<Props> | undefined = Browser;
