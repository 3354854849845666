import type { Alliance, ScoreSheet } from "../records";

type SheetTeams = Pick<ScoreSheet, "redTeams" | "blueTeams" | "stations">;
/** An alliance's teams in the order of its stations. An empty station is undefined. */
type Placed = (number | undefined)[];

const present = (teams: Placed): number[] =>
  teams.filter((team) => team !== undefined);

/** A sheet's lists of teams have no gaps, so `stations` is added when a team stands after an empty one. */
export function sheetTeams(placed: Record<Alliance, Placed>): SheetTeams {
  const sides = Object.entries(placed);
  const hasGap = sides.some(([, teams]) =>
    present(teams).some((team, at) => teams[at] !== team),
  );
  const stations = sides.flatMap(([alliance, teams]) =>
    teams.flatMap((team, at) => (team ? [[alliance + (at + 1), team]] : [])),
  );
  return {
    redTeams: present(placed.red),
    blueTeams: present(placed.blue),
    stations: hasGap ? Object.fromEntries(stations) : undefined,
  };
}

/** A program that knows no `stations` may have changed the list since, and then the list wins. */
export function teamsByStation(sheet: SheetTeams, alliance: Alliance): Placed {
  const teams = sheet[`${alliance}Teams`];
  const placed = [1, 2, 3, 4].map(
    (place) => sheet.stations?.[alliance + place],
  );
  return teams.length > 0 && present(placed).join() === teams.join()
    ? placed.slice(0, placed.indexOf(teams.at(-1)) + 1)
    : teams;
}
