import {
  findLineupMatch,
  nearestTeam,
  stationLabel,
  stationOf,
} from "@toolbox/rules/lineup";
import { alliances, levelOptions } from "@toolbox/rules/records";
import { allianceOptions } from "@toolbox/rules/scoring";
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
import { typedMatch, type FormProps } from "../form";

const plays = [
  { value: 1, label: "First play" },
  { value: 2, label: "After a tie" },
  { value: 3, label: "After two" },
];

/** An `onChange` under which the alliance follows the line-up, whichever of the match and the team is given last. */
function useRobotChange({ form, onChange }: FormProps): FormProps["onChange"] {
  const lineup = useMatches(form.competitionId);
  return (change) => {
    const next = { ...form, ...change };
    const match = findLineupMatch(lineup, typedMatch(next));
    const station =
      match && stationOf(match, parseWholeNumber(next.teamNumber));
    onChange({ ...change, ...(station && { alliance: station.alliance }) });
  };
}

export function LevelFields(props: FormProps): ReactNode {
  const { level, play = 1 } = props.form;
  const change = useRobotChange(props);
  return (
    <>
      <Segments
        label="Level"
        options={levelOptions}
        value={level}
        onChange={(value) => change({ level: value, play: undefined })}
      />
      {level === "playoff" && (
        <Segments
          label="Play"
          options={plays}
          value={play}
          onChange={(value) => change({ play: value > 1 ? value : undefined })}
        />
      )}
    </>
  );
}

/** The robots that the line-up has in the form's match, if it has that match. */
export function RobotChoice(props: FormProps): ReactNode {
  const { form } = props;
  const change = useRobotChange(props);
  const match = findLineupMatch(
    useMatches(form.competitionId),
    typedMatch(form),
  );
  const robots = alliances.flatMap((alliance) =>
    (match?.[alliance] ?? []).map((value, index) => ({
      value,
      label: `${stationLabel({ alliance, position: index + 1 })}\n${value}`,
    })),
  );
  return (
    robots.length > 0 && (
      <Segments
        label="Robot"
        hideLabel
        options={robots}
        value={parseWholeNumber(form.teamNumber)}
        onChange={(team) => change({ teamNumber: String(team) })}
      />
    )
  );
}

/** Which robot in which match, checked against the competition's line-up if it has one. */
export function MatchFields({
  errorOf,
  ...props
}: FormProps & { errorOf(field: string): string | undefined }): ReactNode {
  const { form, onChange } = props;
  const change = useRobotChange(props);
  const lineup = useMatches(form.competitionId);
  const ref = typedMatch(form);
  const match = findLineupMatch(lineup, ref);
  const team = parseWholeNumber(form.teamNumber);
  const station = match && stationOf(match, team);
  const meant = team > 0 ? nearestTeam(lineup, team, ref) : undefined;
  const isElsewhere = team > 0 && !station && Boolean(match?.red.length);
  return (
    <>
      <Row style={styles.top}>
        <Field
          label="Match number"
          inputMode="numeric"
          value={form.matchNumber}
          error={errorOf("matchNumber")}
          onChangeText={(matchNumber) =>
            change({ matchNumber, play: undefined })
          }
          style={styles.fill}
        />
        <Field
          label="Team number"
          inputMode="numeric"
          value={form.teamNumber}
          error={errorOf("teamNumber")}
          onChangeText={(teamNumber) => change({ teamNumber })}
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
            onPress={() => change({ teamNumber: String(meant) })}
          />
        </Row>
      ) : (
        isElsewhere && (
          <Txt
            color={colors.stale}
          >{`The line-up doesn't have ${team} in this match.`}</Txt>
        )
      )}
      {station?.alliance !== form.alliance && (
        <Segments
          label="Alliance"
          hideLabel
          options={allianceOptions}
          value={form.alliance}
          onChange={(alliance) => onChange({ alliance })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  fill: { flex: 1 },
});
