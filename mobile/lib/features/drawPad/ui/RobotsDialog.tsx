import {
  stationKey,
  stationLabel,
  stationOf,
  stations,
  type Station,
} from "@toolbox/rules/lineup";
import { alliances, labelOf, teamNumberSchema } from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { useDraftState } from "../../../editing/useDraft";
import {
  useMatches,
  useViewedCompetition,
} from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { markersOf, teamOnField, withTeams } from "../markers";
import type { PlanDraft } from "../planDraft";
import { usePlannedMatch } from "../usePlanOf";

function teamProblem(text: string): string | undefined {
  if (text.trim() === "") return undefined;
  return teamNumberSchema.safeParse(parseWholeNumber(text)).error?.issues[0]
    ?.message;
}

/** Chooses the plan's match, which fills in its teams, or takes the four numbers by hand. */
export function RobotsDialog({
  draft,
  onClose,
}: {
  draft: PlanDraft;
  onClose(): void;
}): ReactNode {
  const { teamNumber } = useWorkspace().workspace;
  const { values, seasonId } = useDraftState(draft, (state) => state);
  const planned = usePlannedMatch(values.matchId);
  const viewed = useViewedCompetition();
  const [matchId, setMatchId] = useState(planned?.id ?? values.matchId);
  const [typed, setTyped] = useState<Record<string, string>>({});
  const textAt = (station: Station): string =>
    typed[stationKey(station)] ??
    String(values.robots?.[stationKey(station)]?.team ?? "");

  const ours = useMatches(viewed?.id).filter(
    (match) =>
      match === planned ||
      (match.seasonId === seasonId && stationOf(match, teamNumber)),
  );
  const offered =
    planned && !ours.includes(planned) ? [planned, ...ours] : ours;
  const options = offered.map((match) => ({
    value: match.id,
    label: labelOf(match) + (ours.includes(match) ? "" : " elsewhere"),
  }));

  function choose(id: string | undefined): void {
    setMatchId(id);
    const match = offered.find((one) => one.id === id);
    if (!match) return;
    const teams = stations.map((station) => [
      stationKey(station),
      String(teamOnField(match, station, teamNumber) ?? ""),
    ]);
    setTyped(Object.fromEntries(teams));
  }
  function finish(robots: typeof values.robots): void {
    draft.edit({ matchId, robots });
    onClose();
  }
  const isValid = !stations.map(textAt).some(teamProblem);
  const place = (): void => {
    if (isValid)
      finish(
        withTeams(values.robots, (station) =>
          parseWholeNumber(textAt(station)),
        ),
      );
  };

  return (
    <Dialog
      title="Match and robots"
      onClose={onClose}
      dismiss="Cancel"
      actions={
        <Button
          variant="accent"
          label="Place robots"
          disabled={!isValid}
          onPress={place}
        />
      }
    >
      {offered.length > 0 && (
        <Segments
          label="For match"
          options={[{ value: undefined, label: "None" }, ...options]}
          value={matchId}
          onChange={choose}
        />
      )}
      {alliances.map((alliance) => (
        <Row key={alliance} style={styles.pair}>
          {stations
            .filter((station) => station.alliance === alliance)
            .map((station) => (
              <Field
                key={station.position}
                label={stationLabel(station)}
                inputMode="numeric"
                value={textAt(station)}
                error={teamProblem(textAt(station))}
                onChangeText={(text) =>
                  setTyped({ ...typed, [stationKey(station)]: text })
                }
                onSubmitEditing={place}
                style={styles.half}
              />
            ))}
        </Row>
      ))}
      {markersOf(values.robots).length > 0 && (
        <Button
          variant="plain"
          label="Take robots off the field"
          onPress={() => finish({})}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  half: { flex: 1 },
});
