import { currentCompetition } from "@toolbox/rules/competition";
import { chanceText, type Sliced } from "@toolbox/rules/rating";
import { isPast, type OurMatch } from "@toolbox/rules/schedule";
import { ordinal } from "@toolbox/rules/stats";
import { useCallback, useEffect } from "react";
import { usePreferences } from "../../storage/preferences";
import { useWorkspace } from "../../workspace/hooks";
import {
  figuresAt,
  useKeptUp,
  useNotedRatings,
  type AllRead,
  type Figures,
  type FigureSources,
} from "../figures";
import { scheduleOf } from "../schedule";
import { comingMatch } from "./comingMatch";
import { storeOurs, type ComingMatch, type Ours } from "./summary";

function rankIn({ standings }: Figures, team: number): string | undefined {
  const row = standings.find((one) => one.team === team);
  return row?.played ? ordinal(row.rank) : undefined;
}

function chanceIn(
  sources: FigureSources,
  { listed, alliance }: OurMatch,
): string | undefined {
  const { redWins } =
    (listed && figuresAt(sources, listed.competitionId).forecastOf(listed)) ??
    {};
  if (redWins === undefined) return undefined;
  return chanceText(alliance === "red" ? redWins : 1 - redWins);
}

function* oursIn(sources: FigureSources, leadMinutes: number): Sliced<Ours> {
  const { session, season, records } = sources;
  const hereId = currentCompetition(records.competitions, season.id)?.id;
  const coming: ComingMatch[] = [];
  for (const match of scheduleOf(session)) {
    if (isPast(match, Date.now())) continue;
    yield 0;
    coming.push({
      ...comingMatch(match, { leadMinutes, hereId }),
      chance: chanceIn(sources, match),
    });
  }
  const { teamNumber } = session.workspace;
  return {
    rank: hereId && rankIn(figuresAt(sources, hereId), teamNumber),
    coming,
  };
}

const nothingKnown: Ours = {};

/** Keeps our rank and coming matches in Home's summary in step with the records, between taps. */
export function OursKeeper(): null {
  const { owner } = useWorkspace();
  const noted = useNotedRatings();
  const lead = usePreferences((state) => state.reminderLeadMinutes);
  const ours = useKeptUp(
    useCallback(
      (read: AllRead) => oursIn({ ...read, noted }, lead),
      [noted, lead],
    ),
    nothingKnown,
  );
  useEffect(() => ours && storeOurs(owner, ours), [owner, ours]);
  return null;
}
