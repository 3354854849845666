import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { CheckRow, Segments } from "../../../components/Choices";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { usePreferences } from "../../../storage/preferences";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import { AccountActions } from "./AccountActions";
import { Members } from "./Members";
import { SeasonChoice } from "./SeasonChoice";

const leadTimes = [5, 10, 15, 20, 30, 45].map((value) => ({
  value,
  label: String(value),
}));

function JoinCode(): ReactNode {
  const { teamNumber, teamName, joinCode } = useWorkspace().workspace;
  const [copied, setCopied] = useState<string>();
  async function copy(): Promise<void> {
    if (!(await setStringAsync(joinCode)))
      throw new Error("Couldn't copy. Read the code out instead.");
    setCopied(joinCode);
  }
  return (
    <Card heading={`${teamNumber} ${teamName}`}>
      <Txt center>Teammates join with this code</Txt>
      <Txt kind="title" center selectable style={{ letterSpacing: 4 }}>
        {joinCode}
      </Txt>
      <Button
        icon={copied === joinCode ? "check" : "content_copy"}
        label={copied === joinCode ? "Copied" : "Copy join code"}
        onPress={copy}
      />
    </Card>
  );
}

function ThisPhone(): ReactNode {
  const { haptics, reminderLeadMinutes, writeFailed } = usePreferences();
  return (
    <Card heading="This phone">
      <Segments
        label="Reminder lead time, in minutes"
        options={leadTimes}
        value={reminderLeadMinutes}
        onChange={(minutes) =>
          void usePreferences.keep({ reminderLeadMinutes: minutes })
        }
      />
      <View style={styles.flush}>
        <CheckRow
          role="switch"
          label="Haptics"
          detail="Vibrate when a tap is counted"
          checked={haptics}
          onChange={(on) => void usePreferences.keep({ haptics: on })}
        />
      </View>
      <ErrorText>
        {writeFailed
          ? "This choice couldn't be stored. Free some space on this phone."
          : undefined}
      </ErrorText>
    </Card>
  );
}

export function Settings(): ReactNode {
  const ended = useSyncState((state) => state.ended);
  return (
    <Screen title="Settings">
      {!ended && (
        <>
          <JoinCode />
          <Members />
          <SeasonChoice />
        </>
      )}
      <ThisPhone />
      <AccountActions />
    </Screen>
  );
}

const styles = StyleSheet.create({ flush: { marginHorizontal: -14 } });
