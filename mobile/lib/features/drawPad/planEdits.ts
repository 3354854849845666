import { findMatch } from "@toolbox/rules/competition";
import type { HeldRecords, MatchRecord } from "@toolbox/rules/records";
import type { Edit } from "../../sync/types";
import { markersOf, teamOnField, type Robots } from "./markers";
import { newPlan } from "./planDraft";

/** The markers whose team has left its alliance, each with the team that came in. */
function replacedRobots(
  robots: Robots,
  before: MatchRecord,
  after: MatchRecord,
  ourTeam: number,
): Robots {
  const replaced: Robots = {};
  for (const { key, station, team, at } of markersOf(robots)) {
    const [was, now] = [before[station.alliance], after[station.alliance]];
    const left = was.filter((one) => !now.includes(one));
    if (!team || !left.includes(team)) continue;
    const came =
      left.length === was.length
        ? teamOnField(after, station, ourTeam)
        : now.filter((one) => !was.includes(one))[left.indexOf(team)];
    replaced[key] = came ? { team: came, at } : { at };
  }
  return replaced;
}

/** Save these with `edits`, so that the plans of its matches get the new teams. A name that was typed stays. */
export function planEdits(
  held: HeldRecords,
  edits: Edit[],
  ourTeam: number,
): Edit[] {
  const plans = [...held.plans.values()].filter(({ deleted }) => !deleted);
  return plans.flatMap(({ id, matchId, name, robots = {} }): Edit | [] => {
    // A match that was taken out can come back with other teams.
    const before = findMatch(held, matchId) ?? held.matches.get(matchId ?? "");
    const edit = edits.find((one) => one.id === before?.id);
    if (!before || edit?.name !== "matches") return [];
    const after = {
      ...before,
      red: edit.change?.red ?? before.red,
      blue: edit.change?.blue ?? before.blue,
    };
    const replaced = replacedRobots(robots, before, after, ourTeam);
    if (Object.keys(replaced).length === 0) return [];
    const change = {
      robots: { ...robots, ...replaced },
      ...(name === newPlan(before, ourTeam).name && {
        name: newPlan(after, ourTeam).name,
      }),
    };
    return { name: "plans", id, change };
  });
}
