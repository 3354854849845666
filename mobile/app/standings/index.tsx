import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { useFigures } from "../../lib/features/figures";
import { NoCompetition } from "../../lib/features/lineup";
import { Standings } from "../../lib/features/standings";
import { matchLinks } from "../../lib/matchLinks";

export default function StandingsRoute(): ReactNode {
  const figures = useFigures();
  const { competition } = figures.contents;
  return (
    <Screen
      title="Standings"
      pane={
        competition ? (
          <Standings
            key={competition.id}
            figures={figures}
            competition={competition}
            links={matchLinks}
            onMatches={() => router.dismissTo("/matches")}
            onPaste={() => router.push("/lineup/paste")}
            onPostedOrder={() => router.push("/standings/posted")}
          />
        ) : (
          <NoCompetition onChoose={() => router.push("/competition")} />
        )
      }
    />
  );
}
