import type { FieldChanges } from "../competition";
import { fieldOf, lastWrite } from "../merge";
import type { Alliance, Conflict, Match, MatchRecord } from "../records";
import { currentResult } from "../standings";
import type { PlayoffMatch } from "./bracket";
import { resultBetween, seedOf, type Alliances } from "./plays";

type Played = NonNullable<Match["setAside"]>[number];

const mostSetAside = 4;

/** Empty for a unit that was never written. */
export function writtenAt(match: MatchRecord, unit: string): string {
  return lastWrite("matches", match, unit)?.at ?? "";
}

/** Whether the bracket made the match, and nobody has put other teams into it since. */
export function isDrawn({ drawn, red, blue }: Match): boolean {
  return (
    drawn !== undefined &&
    (drawn.length === 0 ||
      [...red, ...blue].every((team) => drawn.includes(team)))
  );
}

export function teamClashes(match: MatchRecord | undefined): Conflict[] {
  return (match?.conflicts ?? []).filter(
    ({ field }) => fieldOf(field) === "red",
  );
}

/** The match's result, with the teams that it was entered for. */
function asPlayed(match: MatchRecord): Played[] {
  const result = currentResult(match);
  if (!result) return [];
  const enteredAt = writtenAt(match, "result");
  // A phone that was offline can have drawn other teams into the match after it was played.
  const displaced =
    writtenAt(match, "red+blue") > enteredAt &&
    teamClashes(match)
      .filter(({ at }) => at <= enteredAt)
      .sort((a, b) => (a.at < b.at ? -1 : 1))
      .at(-1);
  const { red = [], blue = [] } = displaced
    ? (displaced.value as Partial<Pick<Match, Alliance>>)
    : match;
  return [{ red, blue, result }];
}

/**
 * The change that puts the bracket's teams into a stored match. A result between other alliances is
 * set aside, and returns if the bracket ever leads to them again.
 */
export function redrawn(
  alliances: Alliances,
  match: MatchRecord,
  { number, red, blue }: PlayoffMatch,
): FieldChanges<"matches"> {
  const seeds = [red, blue].map((side) => seedOf(alliances, side));
  // An alliance is still the same one after two partners that were mixed up have been swapped back.
  const byLead = (side: number[]): number[] => {
    const leads = side.filter((team) =>
      alliances.some(([lead]) => lead === team),
    );
    return leads.length === 1 ? leads : side;
  };
  const resultNow = (played: Played): Match["result"] =>
    resultBetween(
      alliances,
      {
        level: "playoff",
        number,
        red: byLead(played.red),
        blue: byLead(played.blue),
        result: played.result,
      },
      seeds,
    );
  const all = [...(match.setAside ?? []), ...asPlayed(match)];
  const others = all.filter((played) => !resultNow(played));
  return {
    red,
    blue,
    drawn: [...red, ...blue],
    result: all.flatMap((played) => resultNow(played) ?? []).at(-1) ?? null,
    setAside: others.length > 0 ? others.slice(-mostSetAside) : null,
  };
}
