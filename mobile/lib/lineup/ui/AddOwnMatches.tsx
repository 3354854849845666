import {
  findLineupMatch,
  ownMatches,
  scheduleIdOf,
} from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { colors } from "../../colors";
import { Button, IconButton } from "../../components/Button";
import { Card, Row } from "../../components/Card";
import { counted } from "../../components/counted";
import { Txt } from "../../components/Txt";
import { useRecords, useWorkspace } from "../../workspace/hooks";
import type { CompetitionProps } from "./WithCompetition";

export function AddOwnMatches({ competition }: CompetitionProps): ReactNode {
  const { engine, workspace } = useWorkspace();
  const scheduled = useRecords("scheduled-matches").filter(
    ({ seasonId }) => seasonId === competition.seasonId,
  );
  const [day, setDay] = useState(() => new Date());
  const [outcome, setOutcome] = useState<string>();
  const own = ownMatches(
    competition,
    workspace.teamNumber,
    lightFormat(day, "yyyy-MM-dd"),
  );
  const timed = own.flatMap(({ startsAt, ...match }) =>
    startsAt ? { ...match, startTime: parseISO(startsAt).toISOString() } : [],
  );
  const untimed = own
    .filter(({ startsAt }) => !startsAt)
    .map(({ fields }) => matchLabel(fields));

  async function add(): Promise<void> {
    for (const { id, fields, startTime } of timed) {
      // A match that someone already typed into the schedule is updated, not added again.
      const there = scheduled.find(
        (match) =>
          match.id === id ||
          (matchLabel(match) === matchLabel(fields) &&
            (match.eventName === fields.eventName ||
              Math.abs(Date.parse(match.startTime) - Date.parse(startTime)) <
                12 * 3_600_000)),
      );
      await engine.save("scheduled-matches", there?.id ?? id, {
        ...fields,
        startTime,
      });
    }
    // When a line-up is drawn again, what was added from the old one would ring for another team's match.
    const stale = scheduled.filter(
      (match) =>
        match.id === scheduleIdOf(competition.id, match) &&
        findLineupMatch(competition.lineup, match) &&
        !own.some(({ id }) => id === match.id),
    );
    for (const { id } of stale) await engine.remove("scheduled-matches", id);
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
