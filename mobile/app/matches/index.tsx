import { stationOf } from "@toolbox/rules/lineup";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { useBreakpoint } from "../../lib/components/useBreakpoint";
import { useFigures } from "../../lib/features/figures";
import { NoCompetition } from "../../lib/features/lineup";
import {
  LineupMenu,
  MatchList,
  TitledBriefing,
} from "../../lib/features/matches";
import { matchLinks } from "../../lib/matchLinks";
import { useWorkspace } from "../../lib/workspace/hooks";

const adding = {
  onPaste: () => router.push("/lineup/paste"),
  onType: () => router.push("/lineup/type"),
};

const editors = {
  result: matchLinks.result,
  teams: matchLinks.edit,
  times: (id: string) => router.push(`/schedule/${id}`),
};

export default function MatchesRoute(): ReactNode {
  const { wide } = useBreakpoint();
  const { teamNumber } = useWorkspace().workspace;
  const figures = useFigures();
  const { contents, matches } = figures;
  const [chosenId, setChosenId] = useState<string>();
  const toCome = matches.slice(figures.playedCount);
  const shown =
    matches.find(({ id }) => id === chosenId) ??
    toCome.find((match) => stationOf(match, teamNumber)) ??
    toCome[0] ??
    matches.at(-1);
  // The briefing that opened stays, also when its result comes in.
  if (wide && shown && shown.id !== chosenId) setChosenId(shown.id);
  if (!contents.competition)
    return (
      <Screen
        title="Matches"
        pane={<NoCompetition onChoose={() => router.push("/competition")} />}
      />
    );
  return (
    <Screen
      title="Matches"
      right={<LineupMenu contents={contents} {...adding} />}
      pane={
        <MatchList
          {...adding}
          figures={figures}
          selectedId={wide ? shown?.id : undefined}
          onOpen={wide ? setChosenId : matchLinks.match}
          editors={editors}
          onPlayoffs={() => router.push("/playoffs")}
          onStandings={() => router.push("/standings")}
        />
      }
      beside={shown && <TitledBriefing id={shown.id} links={matchLinks} />}
    />
  );
}
