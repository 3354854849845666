import { chanceText } from "@toolbox/rules/rating";
import type { Alliance, MatchRecord } from "@toolbox/rules/records";
import { ordinal } from "@toolbox/rules/stats";
import { useDeferredValue, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { useFiguresOf, type Figures } from "../../figures";

/** None in the first drawing, so that the screen is up before any figure is worked out. */
function useDeferredFigures(competitionId: string): Figures | null {
  return useDeferredValue<Figures | null>(useFiguresOf(competitionId), null);
}

export function OurRank({
  competitionId,
}: {
  competitionId: string;
}): ReactNode {
  const { teamNumber } = useWorkspace().workspace;
  const ours = useDeferredFigures(competitionId)?.standings.find(
    ({ team }) => team === teamNumber,
  );
  if (!ours?.played) return null;
  return (
    <Txt kind="label" maxFontSizeMultiplier={1.4}>
      {`\u00a0· we are ${ordinal(ours.rank)}`}
    </Txt>
  );
}

export function OurChance({
  match,
  alliance,
}: {
  match: MatchRecord;
  alliance: Alliance;
}): ReactNode {
  const redWins = useDeferredFigures(match.competitionId)?.forecastOf(
    match,
  )?.redWins;
  if (redWins === undefined) return null;
  return (
    <Txt kind="label" color={colors.text.white} maxFontSizeMultiplier={1.2}>
      {`${chanceText(alliance === "red" ? redWins : 1 - redWins)} to win`}
    </Txt>
  );
}
