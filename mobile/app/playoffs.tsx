import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { useFigures } from "../lib/features/figures";
import { NoCompetition } from "../lib/features/lineup";
import { Playoffs } from "../lib/features/playoffs";
import { matchLinks } from "../lib/matchLinks";

export default function PlayoffsRoute(): ReactNode {
  const figures = useFigures();
  const { competition } = figures.contents;
  return (
    <Screen
      title="Playoffs"
      pane={
        competition ? (
          <Playoffs
            key={competition.id}
            figures={figures}
            competition={competition}
            links={matchLinks}
            onBoard={() => router.dismissTo("/alliance/board")}
          />
        ) : (
          <NoCompetition onChoose={() => router.push("/competition")} />
        )
      }
    />
  );
}
