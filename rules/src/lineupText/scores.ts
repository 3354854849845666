import type { MatchResult, Side } from "../records";
import type { FoundMatch } from "./reading";

type Points = number | null | undefined;

/** Nothing without a total, since the match is then still to be played. */
export function sideOf(
  total: Points,
  foulPoints?: Points,
  auto?: Points,
): Side | undefined {
  if (typeof total !== "number") return undefined;
  return {
    total,
    ...(typeof foulPoints === "number" && { foulPoints }),
    ...(typeof auto === "number" && { auto }),
  };
}

export function resultOf(
  red: Side | undefined,
  blue: Side | undefined,
  disqualified: number[] = [],
): MatchResult | undefined {
  if (!red || !blue) return undefined;
  return { red, blue, ...(disqualified.length > 0 && { disqualified }) };
}

/** Both totals as they were written, with the winner's letter (R, B, or T for a tie) if any. */
export type Score = { first: number; second: number; winner?: string };

const scoreForm = /(?:^| )(\d{1,3}) ?[-–] ?(\d{1,3})(?: ?([RBT]))?(?= |$)/;

/** Finds a score such as "212-187 R" in the text, and gives back what is left of it. */
export function takeScore(text: string): { score?: Score; rest: string } {
  const [found, first, second, winner] = scoreForm.exec(text) ?? [];
  if (!found) return { rest: text };
  return {
    score: { first: Number(first), second: Number(second), winner },
    rest: text.replace(scoreForm, "").trim(),
  };
}

export function resultOfScore(
  score: Score | undefined,
  blueFirst = false,
): Pick<FoundMatch, "result" | "warning"> {
  if (!score) return {};
  const { first, second, winner } = score;
  const [red, blue] = blueFirst ? [second, first] : [first, second];
  const ahead = red === blue ? "T" : red > blue ? "R" : "B";
  return winner && winner !== ahead
    ? {
        warning: `The score ${first}-${second} ${winner} was left out: its letter and its order name different winners.`,
      }
    : { result: { red: { total: red }, blue: { total: blue } } };
}
