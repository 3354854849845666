import type { Contents } from "@toolbox/rules/competition";
import type { Season } from "@toolbox/rules/season";
import { recordText } from "@toolbox/rules/standings";
import {
  ordinal,
  scoreMeasure,
  summarise,
  type Summary,
} from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import { figuresOf, type Figures } from "../figures";
import { dotted } from "../matches";
import type { KnownTeam } from "./usePits";

function scoresAt(
  season: Season,
  past: Contents,
  team: number,
): Summary | undefined {
  const played = figuresOf(season, past).playedByTeam.get(team) ?? [];
  return summarise(season, played, scoreMeasure);
}

/** The last that we knew of a team, in a line: "League Meet 1: visited, averaged 42". */
export function lastKnownText(
  season: Season,
  earlier: Contents[],
  known: KnownTeam,
): string | undefined {
  for (const past of [...earlier].reverse()) {
    const scores =
      past.teams.includes(known.team) && scoresAt(season, past, known.team);
    const facts = [
      known.wasVisitedAt(past.competitionId) && "visited",
      scores && `averaged ${Math.round(scores.mean)}`,
    ].filter(Boolean);
    if (facts.length > 0)
      return `${past.competition?.name}: ${facts.join(", ")}`;
  }
  return undefined;
}

/** How a team did at one earlier competition. */
export function pastResultText(
  { season, contents: past, standings }: Figures,
  known: KnownTeam,
): string {
  const standing = standings.find(({ team }) => team === known.team);
  const scores = scoresAt(season, past, known.team);
  return (
    dotted(
      !!standing?.played &&
        `${ordinal(standing.rank)} of ${standings.length}, ${recordText(standing)}`,
      scores &&
        `Averaged ${Math.round(scores.mean)} in ${counted(scores.matches, "match", "matches")}`,
      known.wasVisitedAt(past.competitionId) && "Pit visited",
    ) || "It was there, but we have no results or entries."
  );
}
