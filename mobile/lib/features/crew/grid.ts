import {
  entriesByMatch,
  stationKey,
  stations,
  teamAt,
  type Station,
} from "@toolbox/rules/lineup";
import type { MatchRecord, MatchScout } from "@toolbox/rules/records";
import {
  crewOf,
  isSameName,
  rotaProblems,
  type RotaProblem,
} from "@toolbox/rules/rota";
import { whyLeftOut } from "@toolbox/rules/stats";
import type { Figures } from "../figures";

type CellLook = "scouted" | "planned" | "mine" | "empty" | "wrong";

/** One robot in one match. */
export type Cell = {
  station: Station;
  team?: number;
  entries: MatchScout[];
  /** Whether one of them counts. */
  isScouted: boolean;
  look: CellLook;
  /** Under the team's number, and at more length for a screen reader. */
  text: string;
  spoken?: string;
};
export type GridRow = { match: MatchRecord; played: boolean; cells: Cell[] };
type Status = Pick<Cell, "look" | "text" | "spoken">;

const problemWords: Record<RotaProblem, string> = {
  "not here": "is not here",
  driving: "is with the drive team",
  twice: "has two robots",
};

function coverage(
  entries: MatchScout[],
  counted: MatchScout[],
  scout?: string,
): Status {
  const [first] = counted;
  if (counted.length > 1)
    return { look: "wrong", text: `${counted.length} entries` };
  if (first?.scoutName)
    return {
      look: "scouted",
      text: first.scoutName,
      spoken: `scouted by ${first.scoutName}`,
    };
  if (first) return { look: "scouted", text: "Scouted" };
  if (entries.length > 0) return { look: "empty", text: "Left out" };
  // A small crew leaves most robots unwatched, so only one that the rota gave to someone stands out.
  return { look: scout ? "wrong" : "empty", text: "Missing" };
}

function duty(
  scout: string | undefined,
  me: string,
  problem?: RotaProblem,
): Status {
  if (!scout) return { look: "empty", text: "", spoken: "no scout" };
  if (problem)
    return {
      look: "wrong",
      text: scout,
      spoken: `${scout} ${problemWords[problem]}`,
    };
  return isSameName(scout, me)
    ? { look: "mine", text: "You" }
    : { look: "planned", text: scout };
}

/** Who scouted each robot in the matches behind us, and who will in those to come. */
export function gridOf(
  { contents, playedCount }: Figures,
  me: string,
  ourTeam: number,
): GridRow[] {
  const { matches, competition } = contents;
  const entriesOf = entriesByMatch(contents.entries);
  const problems = rotaProblems(
    matches,
    playedCount,
    crewOf(competition),
    ourTeam,
  );
  return matches.map((match, at) => {
    const [played, all] = [at < playedCount, entriesOf(match)];
    const cells = stations.map((station): Cell => {
      const [team, key] = [teamAt(match, station), stationKey(station)];
      const entries = all.filter(({ teamNumber }) => teamNumber === team);
      const counted = entries.filter((entry) => !whyLeftOut(entry));
      const status = played
        ? coverage(entries, counted, match.scouts[key])
        : duty(match.scouts[key], me, problems.get(match)?.[key]);
      return {
        station,
        team,
        entries,
        isScouted: counted.length > 0,
        ...status,
      };
    });
    return { match, played, cells };
  });
}

/** "87 of 92 robots scouted". None before the first match. */
export function coverageText(grid: readonly GridRow[]): string | undefined {
  const robots = grid.flatMap(({ played, cells }) =>
    played ? cells.filter(({ team }) => team) : [],
  );
  const scouted = robots.filter(({ isScouted }) => isScouted);
  return robots.length > 0
    ? `${scouted.length} of ${robots.length} robots scouted`
    : undefined;
}
