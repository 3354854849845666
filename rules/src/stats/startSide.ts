import { seasonDetails, type Season } from "../season";
import type { Entry } from "./counted";
import type { PlayedMatch } from "./playedMatches";

export type UsualStart = {
  /** Words that follow "starts", such as "left". Absent for a robot that can start on either side. */
  side?: string;
  from: "pit" | "matches";
};

/** A side is the usual one when at least this share of a robot's starts were there. */
const usualShare = 0.75;

/** The side on which an entry's robot started. Absent with no position, or one between the sides. */
export function startSideOf(
  season: Season,
  { startPosition, alliance }: Pick<Entry, "startPosition" | "alliance">,
): string | undefined {
  const { startSides } = seasonDetails(season);
  if (!startSides || !startPosition) return undefined;
  const { size } = season.fieldImage;
  let x = (startPosition[0] - 0.5) * size;
  let y = (0.5 - startPosition[1]) * size;
  if (alliance === "blue") {
    x = -x;
    if (startSides.blue === "turned") y = -y;
  }
  const within = (at: number, span: [number, number]) =>
    at >= Math.min(...span) && at <= Math.max(...span);
  return startSides.sides.find((side) => within(x, side.x) && within(y, side.y))
    ?.label;
}

/**
 * Where a team's auto starts, from its pit answers for this season and its matches. Two or more
 * starts that scouts saw outweigh a side named in the pit, but not a team's word that it can use either.
 */
export function usualStart(
  season: Season,
  played: readonly PlayedMatch<Entry>[],
  answers: Readonly<Record<string, unknown>> = {},
): UsualStart | undefined {
  const { startSides } = seasonDetails(season);
  if (!startSides) return undefined;
  const seen = played.flatMap(
    ({ reports }) =>
      reports
        .filter(({ noShow }) => !noShow)
        .map((entry) => startSideOf(season, entry))
        .find(Boolean) ?? [],
  );
  const answer = startSides.question && answers[startSides.question];
  if (answer) {
    const said = startSides.sides.find((side) => side.answer === answer);
    if (!said || seen.length < 2) return { side: said?.label, from: "pit" };
  }
  if (seen.length === 0) return undefined;
  const isUsual = (side: string) =>
    seen.filter((other) => other === side).length >= usualShare * seen.length;
  return { side: seen.find(isUsual), from: "matches" };
}

/** The side that two partners' autos both need, if they do. */
export function clashingSide(
  ours: UsualStart | undefined,
  theirs: UsualStart | undefined,
): string | undefined {
  return ours?.side === theirs?.side ? ours?.side : undefined;
}
