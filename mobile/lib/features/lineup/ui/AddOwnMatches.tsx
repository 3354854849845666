import { matchLabel } from "@toolbox/rules/records";
import { addDays } from "date-fns/addDays";
import { useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { counted } from "../../../components/counted";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { useOwnMatches } from "../useOwnMatches";
import type { CompetitionProps } from "./WithCompetition";

export function AddOwnMatches({ competition }: CompetitionProps): ReactNode {
  const { workspace } = useWorkspace();
  const { own, day, setDay, schedule } = useOwnMatches(competition);
  const [outcome, setOutcome] = useState<string>();
  const timed = own.filter(({ startsAt }) => startsAt);
  const untimed = own
    .filter(({ startsAt }) => !startsAt)
    .map(({ fields }) => matchLabel(fields));

  async function add(): Promise<void> {
    const stale = await schedule();
    const removed =
      stale.length > 0
        ? ` Removed, since we no longer play there: ${stale.map(matchLabel).join(", ")}.`
        : "";
    setOutcome(
      `${counted(timed.length, "match", "matches")} in the schedule.${removed}`,
    );
  }

  if (own.length === 0)
    return <Txt>Team {workspace.teamNumber} isn’t in this line-up.</Txt>;
  return (
    <Card>
      {competition.lineup.some(({ date, time }) => time && !date) && (
        <Row>
          <IconButton
            icon="remove"
            label="A day earlier"
            onPress={() => setDay(addDays(day, -1))}
          />
          <Txt kind="label" center style={{ flex: 1 }}>
            Starts{" "}
            {day.toLocaleDateString(undefined, {
              weekday: "short",
              month: "short",
              day: "numeric",
            })}
          </Txt>
          <IconButton
            icon="add"
            label="A day later"
            onPress={() => setDay(addDays(day, 1))}
          />
        </Row>
      )}
      {timed.length > 0 && (
        <Button label="Add our matches to the schedule" onPress={add} />
      )}
      {untimed.length > 0 && (
        <Txt>
          The line-up has no time for our {untimed.join(", ")}. Add those in
          Schedule, on Home.
        </Txt>
      )}
      {outcome && (
        <Txt role="status" color={colors.good}>
          {outcome}
        </Txt>
      )}
    </Card>
  );
}
