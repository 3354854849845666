import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { painted } from "../../../components/useAction";
import { startOnPhone } from "../../../workspace/phoneWorkspaces";
import { startDemo } from "../demo";

export type WaysInProps = { onOpened(): void; onInvitation(): void };

/** The ways to begin that need no server. `leading` gives the first one the accent. */
export function WaysIn({
  start,
  leading,
  onOpened,
  onInvitation,
}: WaysInProps & { start: string; leading?: boolean }): ReactNode {
  return (
    <View style={styles.ways}>
      <Button
        variant={leading ? "accent" : "neutral"}
        label={start}
        onPress={() => startOnPhone().then(onOpened)}
      />
      <Row style={styles.pair}>
        <Button
          label="Scan an invitation"
          onPress={onInvitation}
          style={styles.grow}
        />
        <Button
          label="Look around"
          onPress={() => painted().then(startDemo).then(onOpened)}
          style={styles.grow}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.buttons },
  pair: { flexWrap: "wrap", alignItems: "flex-end" },
  grow: { flexGrow: 1, flexShrink: 1 },
});
