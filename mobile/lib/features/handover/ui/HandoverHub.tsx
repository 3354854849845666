import { useEffect, useMemo, useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { painted } from "../../../components/useAction";
import { prepareScanner } from "../../../device/Scanner";
import { useViewedCompetition } from "../../../workspace/competition";
import {
  useHasSeason,
  usePhoneWorkspace,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { isCaptain } from "../../../workspace/identity";
import { ExportCard } from "../../export";
import { pickBackup, saveBackup } from "../backup";
import { recordsToSend, type Scope } from "../outgoing";
import { useIntake } from "../useIntake";
import { describeBundle } from "../words";
import { IntakeSteps } from "./IntakeSteps";

type Props = {
  onReceive(): void;
  onSend(scope: Scope): void;
  onNewWorkspace(): void;
};

/** A captain mostly passes the competition on, and a scout their own work. That one comes first. */
function ShowCodes({ onSend }: Pick<Props, "onSend">): ReactNode {
  const session = useWorkspace();
  const records = useSyncState((state) => state.records);
  const ownUnsent = useSyncState((state) => state.ownUnsent);
  const competition = useViewedCompetition();
  const mine = useMemo(
    () =>
      describeBundle(
        recordsToSend(session, { records, ownUnsent }, "mine", competition),
      ),
    [session, records, ownUnsent, competition],
  );
  const rows = {
    mine: { title: "My work", detail: mine || "Nothing yet" },
    competition: {
      title: `All of ${competition?.name ?? "this season"}`,
      detail: "Matches, results, rota, scouting, picks, plans and schedule",
    },
  };
  const order: Scope[] = isCaptain(session)
    ? ["competition", "mine"]
    : ["mine", "competition"];
  return order.map((scope, place) => (
    <ListRow
      key={scope}
      {...rows[scope]}
      left={
        <Icon
          name="qr_code"
          color={place === 0 ? colors.accent.rest : undefined}
        />
      }
      onPress={() => onSend(scope)}
    />
  ));
}

export function HandoverHub({
  onReceive,
  onSend,
  onNewWorkspace,
}: Props): ReactNode {
  const session = useWorkspace();
  const intake = useIntake(session, onNewWorkspace);
  // Only the export needs the season's rules.
  const hasSeason = useHasSeason();
  const ended = useSyncState((state) => state.ended);
  // Leaving the demo erases it, so real records stay out of it.
  const takesIn = usePhoneWorkspace()?.origin !== "demo" && !ended;
  const [leftOut, setLeftOut] = useState<string>();
  useEffect(prepareScanner, []);

  return (
    <IntakeSteps intake={intake} onDone={intake.reset}>
      <Pane
        footer={
          takesIn && (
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
          Show codes to a teammate
        </Txt>
        <ShowCodes onSend={onSend} />
        <Card heading="Backup">
          <Txt>
            One file with every record and photo. It opens on any phone.
          </Txt>
          <Button
            icon="save"
            label="Save a file"
            onPress={async () =>
              setLeftOut(await painted().then(() => saveBackup(session)))
            }
          />
          {leftOut ? (
            <Txt role="status" color={colors.stale}>
              {leftOut}
            </Txt>
          ) : null}
          {takesIn && (
            <Button
              icon="upload"
              label="Open a file"
              onPress={() => pickBackup().then(intake.takeFile)}
            />
          )}
        </Card>
        {hasSeason && <ExportCard />}
      </Pane>
    </IntakeSteps>
  );
}
