import type { RecordEdit } from "../competition";
import type { ListedTeam } from "../lineupText";
import type { Competition, RosterTeam } from "../records";

export type RosterChange = RosterTeam & {
  team: number;
  kind: "new" | "back" | "updated";
};

/** What a list of teams would change, given the teams that are `here`. A name or city that it leaves out stays. */
export function rosterChanges(
  { roster }: Pick<Competition, "roster">,
  here: readonly number[],
  listed: readonly ListedTeam[],
): RosterChange[] {
  return listed.flatMap(({ teamNumber: team, teamName, location }) => {
    const before = roster[team];
    const name = teamName ?? before?.name ?? "";
    const city = location ?? before?.city ?? "";
    if (before?.name === name && before.city === city && !before.removed)
      return [];
    const absent = before?.removed ? "back" : "new";
    return { team, name, city, kind: here.includes(team) ? "updated" : absent };
  });
}

/** Adds teams to a roster or changes them. A team is on it afterwards unless it says `removed`. */
export function rosterEdit(
  competition: Competition,
  teams: readonly (Partial<RosterTeam> & { team: number })[],
): RecordEdit {
  const roster = { ...competition.roster };
  for (const { team, name, city, removed } of teams)
    roster[team] = {
      name: name ?? roster[team]?.name ?? "",
      city: city ?? roster[team]?.city ?? "",
      ...(removed && { removed }),
    };
  const { id } = competition;
  return { name: "competitions", id, change: { roster }, seen: competition };
}
