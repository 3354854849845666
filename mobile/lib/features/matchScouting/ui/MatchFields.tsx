import {
  findLineupMatch,
  nearestTeam,
  stationLabel,
  stationOf,
  stations,
  teamAt,
} from "@toolbox/rules/lineup";
import { levelOptions } from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { Txt } from "../../../components/Txt";
import { useMatches } from "../../../workspace/competition";
import { typedMatch, type EntryForm, type FormProps } from "../form";

const allianceOptions = [
  { value: "red", label: "Red" },
  { value: "blue", label: "Blue" },
] as const;

/** Which robot in which match, checked against the competition's line-up if it has one. */
export function MatchFields({
  form,
  onChange,
  errorOf,
}: FormProps & { errorOf(field: string): string | undefined }): ReactNode {
  const lineup = useMatches(form.competitionId);
  const ref = typedMatch(form);
  const match = findLineupMatch(lineup, ref);
  const team = parseWholeNumber(form.teamNumber);
  const meant = team > 0 ? nearestTeam(lineup, team, ref) : undefined;
  const robots = stations.flatMap((station) => {
    const value = match && teamAt(match, station);
    return value
      ? [{ value, label: `${stationLabel(station)}\n${value}` }]
      : [];
  });
  /** The alliance follows the line-up, whichever of the match and the team is given last. */
  function setRobot(change: Partial<EntryForm>): void {
    const next = { ...form, ...change };
    const played = findLineupMatch(lineup, typedMatch(next));
    const station =
      played && stationOf(played, parseWholeNumber(next.teamNumber));
    onChange({ ...change, ...(station && { alliance: station.alliance }) });
  }
  const setTeam = (teamNumber: string): void => setRobot({ teamNumber });
  return (
    <>
      <Segments
        label="Level"
        options={levelOptions}
        value={form.level}
        onChange={(level) => setRobot({ level, play: undefined })}
      />
      <Row style={styles.top}>
        <Field
          label="Match number"
          inputMode="numeric"
          value={form.matchNumber}
          error={errorOf("matchNumber")}
          onChangeText={(matchNumber) =>
            setRobot({ matchNumber, play: undefined })
          }
          style={styles.fill}
        />
        <Field
          label="Team number"
          inputMode="numeric"
          value={form.teamNumber}
          error={errorOf("teamNumber")}
          onChangeText={setTeam}
          style={styles.fill}
        />
      </Row>
      {meant !== undefined ? (
        <Row>
          <Txt
            color={colors.stale}
            style={styles.fill}
          >{`${team} isn't in the line-up. Did you mean ${meant}?`}</Txt>
          <Button
            label={`Use ${meant}`}
            onPress={() => setTeam(String(meant))}
          />
        </Row>
      ) : (
        match &&
        team > 0 &&
        !stationOf(match, team) && (
          <Txt
            color={colors.stale}
          >{`The line-up doesn't have ${team} in this match.`}</Txt>
        )
      )}
      {robots.length > 0 && (
        <Segments
          label="I watch"
          options={robots}
          value={team}
          onChange={(value) => setTeam(String(value))}
        />
      )}
      <Segments
        label="Alliance"
        options={allianceOptions}
        value={form.alliance}
        onChange={(alliance) => onChange({ alliance })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  fill: { flex: 1 },
});
