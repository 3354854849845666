import { alliances as colours } from "../records";
import type { HeldMatch } from "../standings";
import { storedPlayoffs } from "./bracket";
import { bracketChanges } from "./changes";
import { allianceCount, pairingsFor } from "./formats";

/**
 * The alliances that a line-up's playoff matches show, each led by its best team in `order`. None
 * until every alliance has a match, or if the matches don't follow the bracket.
 */
export function alliancesInLineup(
  matches: readonly HeldMatch[],
  order: readonly number[],
): number[][] | undefined {
  const playoffs = storedPlayoffs(matches);
  // An alliance of three fields different pairs, and any two of those share a team.
  let groups: number[][] = [];
  for (const side of playoffs.flatMap(({ red, blue }) => [red, blue])) {
    const joined = groups.filter((teams) =>
      teams.some((team) => side.includes(team)),
    );
    if (side.length > 0)
      groups = [
        ...groups.filter((teams) => !joined.includes(teams)),
        [...new Set([...joined.flat(), ...side])],
      ];
  }
  // The first matches of a large bracket look like those of a smaller one, until a loser plays again.
  const isWhole =
    groups.length >= allianceCount(order.length) ||
    playoffs.some(({ number }) => number > groups.length);
  if (!isWhole) return undefined;

  const rankOf = (team: number): number =>
    order.includes(team) ? order.indexOf(team) : order.length;
  for (const teams of groups) teams.sort((a, b) => rankOf(a) - rankOf(b));
  const bySeed: number[][] = [];
  for (const pairing of pairingsFor(groups.length))
    for (const colour of colours) {
      const source = pairing[colour];
      const [team = 0] =
        playoffs.find(({ number }) => number === pairing.number)?.[colour] ??
        [];
      const teams = groups.find((group) => group.includes(team));
      if ("seed" in source && teams) bySeed[source.seed - 1] ??= teams;
    }
  const fits =
    groups.length > 0 &&
    groups.every((teams) => bySeed.includes(teams)) &&
    bracketChanges(bySeed, playoffs).replace.length === 0;
  return fits ? bySeed : undefined;
}
