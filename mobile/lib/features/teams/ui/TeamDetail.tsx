import { photoIdOf, teamScoutId, type TeamScout } from "@toolbox/rules/records";
import { playedMatches } from "@toolbox/rules/stats";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { ClashNotice } from "../../../editing/ClashNotice";
import { RobotPhoto } from "../../../workspace/RobotPhoto";
import { useUnsavedIds } from "../../../editing/useDraft";
import { useSeason, useSeasons, useWorkspace } from "../../../workspace/hooks";
import { answerText, textFields } from "../pitForm";
import { usePitRecords, useWorkInView } from "../useTeams";
import { Averages, Headline } from "./Averages";
import { MatchByMatch } from "./MatchByMatch";
import { Trend } from "./Trend";
import { ScopeSwitch } from "./ViewControls";

function PitCard({ pit }: { pit: TeamScout }): ReactNode {
  const current = useSeason();
  const others = useSeasons().filter(({ id }) => id !== current.id);
  const photoId = photoIdOf(pit.photoUrl);
  const facts = [
    ...textFields
      .filter(({ name }) => name !== "teamName")
      .map(({ name, label }) => [label, pit[name]]),
    ...[current, ...others].flatMap(({ id, name, pitQuestions }) =>
      pitQuestions.map(({ key, label }) => [
        id === current.id ? label : `${name}: ${label}`,
        answerText(pit.answers[id]?.[key]),
      ]),
    ),
  ].filter(([, text]) => text);
  return (
    <Card heading="From the pits">
      {photoId && <RobotPhoto key={photoId} id={photoId} />}
      {facts.map(([label, text], index) => (
        <View key={index}>
          <Txt>{label}</Txt>
          <Txt kind="control">{text}</Txt>
        </View>
      ))}
      {facts.length === 0 && !photoId && <Txt>Nothing is filled in yet.</Txt>}
    </Card>
  );
}

type Props = {
  teamNumber: number;
  onEdit(): void;
  onOpenEntry(id: string): void;
};

export function TeamDetail({
  teamNumber,
  onEdit,
  onOpenEntry,
}: Props): ReactNode {
  const { workspace } = useWorkspace();
  const unsaved = useUnsavedIds("team-scouts").includes(
    teamScoutId(workspace.id, teamNumber),
  );
  const stored = usePitRecords().get(teamNumber);
  const pit = stored?.deleted ? undefined : stored;
  const { entries, matches: lineup } = useWorkInView();
  const matches = useMemo(
    () =>
      playedMatches(
        entries.filter((entry) => entry.teamNumber === teamNumber),
        lineup,
      ),
    [entries, lineup, teamNumber],
  );
  return (
    <Pane
      footer={
        <Button
          variant="accent"
          icon={pit ? "edit" : "add"}
          label={
            unsaved
              ? "Continue unsaved changes"
              : pit
                ? "Edit pit record"
                : "Add pit record"
          }
          onPress={onEdit}
        />
      }
    >
      {pit?.teamName ? <Txt kind="title">{pit.teamName}</Txt> : null}
      <ClashNotice name="team-scouts" record={pit} />
      <ScopeSwitch />
      <Headline matches={matches} />
      {pit && <PitCard pit={pit} />}
      {matches.length === 0 ? (
        <Txt center>
          Scout one of this team’s matches to see its averages here.
        </Txt>
      ) : (
        <>
          <Trend matches={matches} />
          <BelowTheFold>
            <MatchByMatch matches={matches} onOpenEntry={onOpenEntry} />
            <Averages matches={matches} />
          </BelowTheFold>
        </>
      )}
    </Pane>
  );
}
