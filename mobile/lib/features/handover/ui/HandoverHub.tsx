import {
  fromHandoverFile,
  handoverLimits,
  selectRecords,
  toHandoverFile,
} from "@toolbox/rules/handover";
import { lightFormat } from "date-fns/lightFormat";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Screen } from "../../../components/Screen";
import { Txt } from "../../../components/Txt";
import { painted } from "../../../components/useAction";
import { pickText } from "../../../device/pickText";
import { shareText } from "../../../device/textFiles";
import { useCompetition } from "../../../workspace/competition";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import { describeBundle, describeReceived } from "../words";

export function HandoverHub({ children }: { children: ReactNode }): ReactNode {
  const { engine, workspace } = useWorkspace();
  const records = useSyncState((state) => state.records);
  const unsent = useSyncState((state) => state.unsent);
  const ended = useSyncState((state) => state.ended);
  const competition = useCompetition();
  const [opened, setOpened] = useState<string>();
  const waiting = useMemo(
    () => describeBundle(selectRecords(records, ({ id }) => unsent.has(id))),
    [records, unsent],
  );

  async function saveFile(): Promise<void> {
    await painted();
    const name = `team-${workspace.teamNumber}-backup-${lightFormat(new Date(), "yyyy-MM-dd")}.txt`;
    return shareText(
      name,
      "text/plain",
      toHandoverFile(selectRecords(records, () => true)),
    );
  }

  async function openFile(): Promise<void> {
    setOpened(undefined);
    const text = await pickText(handoverLimits.fileBytes);
    if (text === undefined) return;
    setOpened(
      describeReceived(
        await engine.receive(fromHandoverFile(text, workspace.id)),
      ),
    );
  }

  return (
    <Screen
      title="Hand over"
      footer={
        !ended && (
          <Button
            variant="accent"
            icon="qr_code_scanner"
            label="Receive"
            onPress={() => router.push("/handover/receive")}
          />
        )
      }
    >
      <Txt kind="heading" role="heading">
        Show codes
      </Txt>
      <Txt>No signal needed: a teammate taps Receive and scans them.</Txt>
      <ListRow
        left={<Icon name="qr_code" color={colors.accent.rest} />}
        title="Everything not yet sent"
        detail={waiting || "Nothing is waiting"}
        onPress={() => router.push("/handover/send")}
      />
      {competition && (
        <ListRow
          left={<Icon name="qr_code" color={colors.accent.rest} />}
          title={`All of ${competition.name}`}
          detail="Line-up, entries, score sheets and pit records"
          onPress={() => router.push("/handover/send?scope=competition")}
        />
      )}
      <Card heading="File">
        <Txt>
          Everything on this phone but photos. It is also a backup of the
          workspace.
        </Txt>
        <Button icon="save" label="Save a file" onPress={saveFile} />
        {!ended && (
          <Button icon="upload" label="Open a file" onPress={openFile} />
        )}
        {opened && (
          <Txt role="status" color={colors.good}>
            {opened}
          </Txt>
        )}
      </Card>
      {children}
    </Screen>
  );
}
