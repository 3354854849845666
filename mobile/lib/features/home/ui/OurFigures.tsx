import { chanceText } from "@toolbox/rules/rating";
import type { Alliance, MatchRecord } from "@toolbox/rules/records";
import { ordinal } from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { useIsRead, useWorkspace } from "../../../workspace/hooks";
import { useFiguresOf, type Figures } from "../../figures";

function useFiguresOnceRead(competitionId: string): Figures | undefined {
  const figures = useFiguresOf(competitionId);
  return useIsRead(competitionId) ? figures : undefined;
}

export function OurRank({
  competitionId,
}: {
  competitionId: string;
}): ReactNode {
  const { teamNumber } = useWorkspace().workspace;
  const ours = useFiguresOnceRead(competitionId)?.standings.find(
    ({ team }) => team === teamNumber,
  );
  if (!ours?.played) return null;
  return (
    <Txt kind="label" maxFontSizeMultiplier={1.4} style={{ flexShrink: 0 }}>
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
  const redWins = useFiguresOnceRead(match.competitionId)?.forecastOf(
    match,
  )?.redWins;
  if (redWins === undefined) return null;
  return (
    <Txt kind="label" color={colors.text.white} maxFontSizeMultiplier={1.2}>
      {`${chanceText(alliance === "red" ? redWins : 1 - redWins)} to win`}
    </Txt>
  );
}
