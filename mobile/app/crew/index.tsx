import { router } from "expo-router";
import type { ReactNode } from "react";
import { colors } from "../../lib/colors";
import { Screen } from "../../lib/components/Screen";
import { Touchable } from "../../lib/components/Touchable";
import { Txt } from "../../lib/components/Txt";
import { useBreakpoint } from "../../lib/components/useBreakpoint";
import { Checks, Crew, type CrewLinks } from "../../lib/features/crew";
import { useFigures } from "../../lib/features/figures";
import { NoCompetition } from "../../lib/features/lineup";
import { matchLinks } from "../../lib/matchLinks";

const links: CrewLinks = {
  ...matchLinks,
  rota: (from) => router.push(from ? `/crew/rota?from=${from}` : "/crew/rota"),
  addLineup: () => router.push("/matches"),
};

export default function CrewRoute(): ReactNode {
  const { wide } = useBreakpoint();
  const figures = useFigures();
  const { competition, matches } = figures.contents;
  const hasLineup = matches.length > 0;
  return (
    <Screen
      key={competition?.id}
      title="Crew"
      right={
        hasLineup && (
          <Touchable onPress={() => links.rota()}>
            <Txt
              kind="control"
              color={colors.accent.rest}
              maxFontSizeMultiplier={1.2}
            >
              Rota
            </Txt>
          </Touchable>
        )
      }
      pane={
        competition ? (
          <Crew figures={figures} links={links} withChecks={!wide} />
        ) : (
          <NoCompetition onChoose={() => router.push("/competition")} />
        )
      }
      beside={hasLineup && <Checks figures={figures} links={links} />}
    />
  );
}
