import type { MatchChange } from "@toolbox/rules/matches";
import { labelOf, type Match } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { dotted, startText } from "../matches";

const labelsShown = 8;

export function labelsOf(matches: Match[]): string {
  const labels = matches.map(labelOf);
  return labels.length > labelsShown
    ? `${labels.slice(0, labelsShown - 1).join(", ")} … ${labels.at(-1)}`
    : labels.join(", ");
}

const kinds: [
  one: string,
  many: string,
  is: (change: MatchChange) => boolean,
][] = [
  ["new match", "new matches", ({ before }) => !before],
  ["new result", "new results", ({ result }) => result === "new"],
  ["changed result", "changed results", ({ result }) => result === "changed"],
  [
    "result with new details",
    "results with new details",
    ({ result }) => result === "details",
  ],
  [
    "match with changed teams",
    "matches with changed teams",
    ({ teams }) => teams,
  ],
  ["new time", "new times", ({ time }) => time],
];

/** A line such as "2 new results: Q11, Q12" for each kind of change. */
export function changeSummary(changes: readonly MatchChange[]): string[] {
  return kinds.flatMap(([one, many, is]) => {
    const matches = changes.filter(is).map(({ match }) => match);
    return matches.length > 0
      ? `${counted(matches.length, one, many)}: ${labelsOf(matches)}`
      : [];
  });
}

/** What saving would replace. Empty when it only adds. */
export function replacedText({
  before,
  teams,
  time,
  result,
}: MatchChange): string {
  if (!before) return "";
  const side = (members: number[]): string =>
    members
      .map((team) => (before.surrogates?.includes(team) ? `${team}*` : team))
      .join(" ");
  const was = dotted(
    teams && `${side(before.red)} against ${side(before.blue)}`,
    result === "changed" &&
      `red ${before.result?.red.total}, blue ${before.result?.blue.total}`,
    time && startText(before),
  );
  return was && `${labelOf(before)} was ${was}`;
}
