import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { Txt } from "../../../components/Txt";
import { inIphoneTab } from "../../../device/homeScreen";
import { persistedStore } from "../../../storage/persistedStore";
import {
  installReason,
  InstallSteps,
  installTitle,
  type InstallProps,
} from "./InstallSteps";

const useInstall = persistedStore("install", { skipped: false });

const skip = (): void => void useInstall.update({ skipped: true });

function useIsOffered(): boolean {
  return useInstall(({ loaded, skipped }) => inIphoneTab && loaded && !skipped);
}

/** The card in one row, for Home. With nothing to offer it draws its children. */
export function InstallNotice({
  children,
  ...steps
}: InstallProps & { children: ReactNode }): ReactNode {
  const [explaining, setExplaining] = useState(false);
  if (!useIsOffered()) return children;
  return (
    <>
      <Notice
        icon="ios_share"
        title={installTitle}
        detail="A browser tab can lose unsent work."
        onPress={() => setExplaining(true)}
        onDismiss={skip}
      />
      {explaining && (
        <InstallSteps {...steps} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}

/** Leads from an iPhone's browser tab to the home screen, until it is skipped. Elsewhere it shows nothing. */
export function InstallCard({ onHandOver }: InstallProps): ReactNode {
  const [explaining, setExplaining] = useState(false);
  if (!useIsOffered()) return null;
  return (
    <Card>
      <View>
        <Txt kind="control" role="heading">
          {installTitle}
        </Txt>
        <Txt>{installReason}</Txt>
      </View>
      <Row style={styles.buttons}>
        <Button
          icon="ios_share"
          label="Show me how"
          onPress={() => setExplaining(true)}
          style={styles.grow}
        />
        <Button variant="plain" label="Not now" onPress={skip} />
      </Row>
      {explaining && (
        <InstallSteps
          onHandOver={onHandOver}
          onClose={() => setExplaining(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap", justifyContent: "center" },
  grow: { flexGrow: 1 },
});
