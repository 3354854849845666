import { findLineupMatch, type MatchRef } from "@toolbox/rules/lineup";
import { labelOf } from "@toolbox/rules/records";
import type { ComponentProps, ReactNode } from "react";
import { Button } from "../../../components/Button";
import { useCompetition } from "../../../workspace/competition";
import { useFiguresOf, type Figures, type ShownMatch } from "../../figures";

/** The match that was played last, or else `played`, if its posted result is still to be entered. */
export function awaitedResult(
  figures: Figures,
  played?: MatchRef,
): ShownMatch | undefined {
  const match = played
    ? findLineupMatch(figures.matches, played)
    : figures.matches[figures.playedCount - 1];
  return match?.level !== "practice" && (!match?.result || match.standIn)
    ? match
    : undefined;
}

type Props = Pick<ComponentProps<typeof Button>, "variant" | "style"> & {
  onOpen(matchId: string): void;
};

export function ResultButton({
  match,
  onOpen,
  ...look
}: Props & { match: ShownMatch }): ReactNode {
  return (
    <Button
      {...look}
      icon="scoreboard"
      label={`Enter ${labelOf(match)}’s result`}
      maxFontSizeMultiplier={1.4}
      onPress={() => onOpen(match.id)}
    />
  );
}

/**
 * For the moments between matches, while the audience display shows a result: that of `played`, or of
 * the last match at the team's competition. Nothing shows once someone has entered it.
 */
export function ResultOffer({
  played,
  ...button
}: Props & { played?: MatchRef & { competitionId?: string } }): ReactNode {
  const here = useCompetition()?.id;
  const match = awaitedResult(
    useFiguresOf(played ? played.competitionId : here),
    played,
  );
  return match && <ResultButton {...button} match={match} />;
}
