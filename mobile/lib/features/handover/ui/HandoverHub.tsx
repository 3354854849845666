import {
  fromHandoverFile,
  handoverLimits,
  selectRecords,
  toHandoverFile,
} from "@toolbox/rules/handover";
import { lightFormat } from "date-fns/lightFormat";
import { useMemo, useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { painted } from "../../../components/useAction";
import { shareFile } from "../../../device/files";
import { pickText } from "../../../device/pickText";
import { useViewedCompetition } from "../../../workspace/competition";
import {
  useSeasons,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { ExportCard } from "../../export";
import { useIntake } from "../useIntake";
import { describeBundle } from "../words";

type Props = {
  onReceive(): void;
  onSendUnsent(): void;
  onSendCompetition(): void;
};

export function HandoverHub({
  onReceive,
  onSendUnsent,
  onSendCompetition,
}: Props): ReactNode {
  const { workspace } = useWorkspace();
  const { take, question } = useIntake();
  // Only the export needs the season's rules.
  const hasSeason = useSeasons().some(({ id }) => id === workspace.seasonId);
  const records = useSyncState((state) => state.records);
  const unsent = useSyncState((state) => state.unsent);
  const ended = useSyncState((state) => state.ended);
  const competition = useViewedCompetition();
  const [opened, setOpened] = useState<string>();
  const waiting = useMemo(
    () => describeBundle(selectRecords(records, ({ id }) => unsent.has(id))),
    [records, unsent],
  );

  async function saveFile(): Promise<void> {
    await painted();
    const name = `team-${workspace.teamNumber}-backup-${lightFormat(new Date(), "yyyy-MM-dd")}.txt`;
    return shareFile(
      name,
      "text/plain",
      toHandoverFile(selectRecords(records, () => true)),
    );
  }

  async function openFile(): Promise<void> {
    setOpened(undefined);
    const text = await pickText(handoverLimits.fileBytes);
    if (text === undefined) return;
    const { counts } = await take((receiver) =>
      fromHandoverFile(text, workspace.id, receiver),
    );
    setOpened(counts);
  }

  return (
    <Pane
      footer={
        !ended && (
          <Button
            variant="accent"
            icon="qr_code_scanner"
            label="Receive"
            onPress={onReceive}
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
        onPress={onSendUnsent}
      />
      {competition && (
        <ListRow
          left={<Icon name="qr_code" color={colors.accent.rest} />}
          title={`All of ${competition.name}`}
          detail="Line-up, entries, score sheets, pit records and picks"
          onPress={onSendCompetition}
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
      {hasSeason && <ExportCard />}
      {question}
    </Pane>
  );
}
