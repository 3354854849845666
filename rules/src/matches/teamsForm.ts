import { z } from "zod";
import { stationLabel } from "../lineup";
import {
  alliances,
  typedTeamOrNone,
  type Alliance,
  type Match,
} from "../records";

const positions = [1, 2, 3, 4] as const;
type StationName = `${Alliance}${(typeof positions)[number]}`;

/** A match's teams as they are typed, and the stations whose teams are surrogates. */
type TeamsValues = Record<StationName, string> & {
  marked: StationName[];
};

/** Every station that a match can have. */
export const stationFields = alliances.flatMap((alliance) =>
  positions.map((position) => ({
    alliance,
    position,
    name: `${alliance}${position}` as const,
    label: stationLabel({ alliance, position }),
  })),
);

function byStation<Value>(
  valueAt: (field: (typeof stationFields)[number]) => Value,
): Record<StationName, Value> {
  return Object.fromEntries(
    stationFields.map((field) => [field.name, valueAt(field)]),
  ) as Record<StationName, Value>;
}

export function teamsValuesOf(match: Match): TeamsValues {
  const typed = byStation(({ alliance, position }) =>
    String(match[alliance][position - 1] ?? ""),
  );
  const marked = stationFields
    .map(({ name }) => name)
    .filter((name) => match.surrogates?.includes(Number(typed[name])));
  return { ...typed, marked };
}

export const teamsFormSchema = z
  .object({ ...byStation(() => typedTeamOrNone), marked: z.array(z.string()) })
  .transform((typed, context) => {
    const teams: Record<Alliance | "surrogates", number[]> = {
      red: [],
      blue: [],
      surrogates: [],
    };
    const refuse = (name: StationName, message: string): void =>
      context.addIssue({ code: "custom", path: [name], message });
    for (const { name, alliance } of stationFields) {
      const team = typed[name];
      if (!team) continue;
      if ([...teams.red, ...teams.blue].includes(team))
        refuse(name, `${team} is in this match twice.`);
      teams[alliance].push(team);
      if (typed.marked.includes(name)) teams.surrogates.push(team);
    }
    for (const alliance of alliances)
      if (teams[alliance].length === 0)
        refuse(`${alliance}1`, "An alliance needs a team.");
    return teams;
  });
