import type { TeamScout } from "@toolbox/rules/records";
import { playedMatches } from "@toolbox/rules/stats";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { Txt } from "../../../components/Txt";
import { useSeason } from "../../../workspace/hooks";
import { answerText, photoIdOf, textFields } from "../pitDraft";
import { useEntriesInView, usePitRecords } from "../useTeams";
import { Averages, Headline } from "./Averages";
import { MatchByMatch } from "./MatchByMatch";
import { RobotPhoto } from "./RobotPhoto";
import { Trend } from "./Trend";
import { ScopeSwitch } from "./ViewControls";

function PitCard({ pit }: { pit: TeamScout }): ReactNode {
  const { pitQuestions } = useSeason();
  const photoId = photoIdOf(pit);
  const facts = [
    ...textFields
      .filter(({ name }) => name !== "teamName")
      .map(({ name, label }) => [label, pit[name]]),
    ...pitQuestions.map(({ key, label }) => [
      label,
      answerText(pit.gameData[key]),
    ]),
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

export function TeamDetail({ teamNumber }: { teamNumber: number }): ReactNode {
  const stored = usePitRecords().get(teamNumber);
  const pit = stored?.deleted ? undefined : stored;
  const entries = useEntriesInView();
  const matches = useMemo(
    () =>
      playedMatches(entries.filter((entry) => entry.teamNumber === teamNumber)),
    [entries, teamNumber],
  );
  return (
    <Screen
      title={`Team ${teamNumber}`}
      footer={
        <Button
          variant="accent"
          icon={pit ? "edit" : "add"}
          label={pit ? "Edit pit record" : "Add pit record"}
          onPress={() => router.push(`/teams/${teamNumber}/edit`)}
        />
      }
    >
      {pit?.teamName ? <Txt kind="title">{pit.teamName}</Txt> : null}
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
            <MatchByMatch matches={matches} />
            <Averages matches={matches} />
          </BelowTheFold>
        </>
      )}
    </Screen>
  );
}
