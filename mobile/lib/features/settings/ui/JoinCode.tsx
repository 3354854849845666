import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { renewJoinCode } from "../../../api/workspaces";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { rememberWorkspace } from "../../../workspace/session";

export function JoinCode(): ReactNode {
  const {
    user,
    workspace: { id, joinCode, ownerId },
  } = useWorkspace();
  const [lastCopied, setLastCopied] = useState<string>();
  const [renewing, setRenewing] = useState(false);
  const copied = lastCopied === joinCode;
  async function copy(): Promise<void> {
    if (!(await setStringAsync(joinCode)))
      throw new Error("Couldn't copy. Read the code out instead.");
    setLastCopied(joinCode);
  }
  return (
    <View style={styles.box}>
      <Txt center>Teammates join with this code</Txt>
      <Txt kind="title" center selectable style={styles.code}>
        {joinCode}
      </Txt>
      <Row style={styles.buttons}>
        <Button
          icon={copied ? "check" : "content_copy"}
          label={copied ? "Copied" : "Copy"}
          spoken={copied ? "Copied" : "Copy join code"}
          onPress={copy}
          style={styles.button}
        />
        {ownerId === user.id && (
          <Button
            icon="refresh"
            label="Renew"
            spoken="Renew join code"
            onPress={() => setRenewing(true)}
            style={styles.button}
          />
        )}
      </Row>
      {renewing && (
        <Confirm
          title="Renew the join code?"
          message="The old code stops working, so anyone who has left can't come back with it. Your members stay."
          action="Renew code"
          variant="accent"
          onConfirm={() => renewJoinCode(id).then(rememberWorkspace)}
          onClose={() => setRenewing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: 10 },
  code: { letterSpacing: 4, marginBottom: space.label },
  buttons: { flexWrap: "wrap", alignItems: "flex-end" },
  button: { flexGrow: 1 },
});
