import { alliances, type Alliance, type Side } from "../records";
import { figureOf, quoted, teamOf, teamsIn, type Figure } from "./cells";
import { layoutUnder, type Column } from "./header";
import { labelFromParts, readLabel, type Label } from "./labels";
import type { Fault, FoundMatch } from "./reading";
import { resultOf, resultOfScore, sideOf, takeScore } from "./scores";
import { fromSerial, takeWhen, type When } from "./when";

/** The row's filled cells under a heading. */
type Under = (column: Column) => string[];
type Team = Figure & { disqualified: boolean };

function wrongCell(
  column: Column,
  cell: string | undefined,
  wanted: string,
): Fault {
  const heading = column
    .replace(/^./, (letter) => letter.toUpperCase())
    .replace(/\d/, " $&");
  return {
    fault: `${heading} is ${cell ? `${quoted(cell)}, not ${wanted}` : "empty"}.`,
  };
}

const numberUnder = (under: Under, column: Column): number | undefined =>
  figureOf(under(column)[0] ?? "")?.value;

function labelOfRow(under: Under): Label | Fault {
  const names = under("match");
  const [named] = names.flatMap((name) => readLabel(name) ?? []);
  const [bare] = names.flatMap((name) => figureOf(name)?.value ?? []);
  const number = bare ?? named?.number;
  if (number === undefined)
    return wrongCell("match", names[0], "a match number");
  const [level] = under("level");
  const series = bare && numberUnder(under, "series");
  const label =
    level && (series || !named?.level)
      ? labelFromParts(level, series ?? 0, number)
      : (named ?? { number });
  const play = numberUnder(under, "play") ?? named?.play;
  return play ? { ...label, play } : label;
}

const isYes = (cell: string): boolean =>
  !/^(0(\.0+)?|f|false|falsch|falso|faux|n|no|none|null|n\/?a|[-–])$/i.test(
    cell,
  );

function readAlliance(
  under: Under,
  alliance: Alliance,
  byStation: boolean,
): Team[] | Fault {
  const listed = under(alliance).flatMap(teamsIn);
  if (!byStation && listed.length > 3)
    return { fault: "An alliance has at most three teams." };
  const teams: Team[] = [];
  for (const place of [1, 2, 3] as const) {
    const station = `${alliance}${place}` as const;
    const [cell = ""] = under(station);
    const team = byStation ? teamOf(cell) : listed[place - 1];
    const unused = place === 3 && !/[1-9]/.test(cell);
    if (cell && unused) continue;
    if (cell && !team) return wrongCell(station, cell, "a team number");
    if (!team) continue;
    const is = (mark: "surrogate" | "disqualified"): boolean =>
      under(`${station} ${mark}`).some(isYes) ||
      under(mark)
        .flatMap(teamsIn)
        .some(({ value }) => value === team.value);
    teams.push({
      value: team.value,
      starred: team.starred || is("surrogate"),
      disqualified: is("disqualified"),
    });
  }
  return teams;
}

function readResult(
  under: Under,
  header: readonly Column[],
): Pick<FoundMatch, "result" | "warning"> | Fault {
  const side = (own: Alliance, other: Alliance): Side | undefined =>
    sideOf(
      numberUnder(under, `${own} total`),
      numberUnder(under, `${other} committed`),
      numberUnder(under, `${own} auto`),
    );
  const [red, blue] = [side("red", "blue"), side("blue", "red")];
  if (red && blue) return { result: { red, blue } };
  // A cell with no digit, such as "-" or "TBD", is a match still to be played.
  const totals = [...under("red total"), ...under("blue total")];
  if (/\d/.test(totals.join())) {
    const column = red ? "blue total" : "red total";
    const { fault } = wrongCell(column, under(column)[0], "a score");
    // With one total missing, the row's cells may have slipped, so its teams are in doubt too.
    return totals.length < 2
      ? { fault }
      : { warning: `${fault} The result was left out.` };
  }
  const [cell = ""] = under("score");
  const { score } = takeScore(cell);
  if (score) return resultOfScore(score, layoutUnder(header).blueTotalFirst);
  return /\d/.test(cell) && !takeWhen(cell).time
    ? {
        warning: `The score ${quoted(cell)} was left out. Write it as 84-51.`,
      }
    : {};
}

/** Whether the cell is a time or a date, with at most a weekday or a zone beside it. */
function isOnlyWhen(cell: string): boolean {
  const { rest } = takeWhen(cell);
  return rest !== cell && /^\W*([a-z]{0,3}|[a-z]+day)\W*$/i.test(rest);
}

function readWhen(under: Under): When & Pick<FoundMatch, "warning"> {
  const unnamed = [...under("unknown"), ...under("score")].filter(isOnlyWhen);
  const unnamedTimes = unnamed.filter((cell) => takeWhen(cell).time);
  const cells = (
    [under("start"), under("time"), under("actual start"), unnamedTimes].find(
      ({ length }) => length > 0,
    ) ?? []
  ).map(fromSerial);
  if (new Set(cells.flatMap((cell) => takeWhen(cell).time ?? [])).size > 1)
    return {
      warning:
        "Times were left out, since several columns hold one. Head the right one Start.",
    };
  const dates = [
    ...under("date").map(fromSerial),
    ...unnamed.filter((cell) => !unnamedTimes.includes(cell)),
  ];
  return takeWhen([...cells, ...dates].join(" "));
}

/** Reads a row whose cells line up under a header. A title or a break gives nothing. */
export function readTableRow(
  cells: readonly string[],
  header: readonly Column[],
): FoundMatch | Fault | undefined {
  const under: Under = (column) =>
    cells.filter((cell, at) => cell && header[at] === column);
  const label = labelOfRow(under);
  if ("fault" in label)
    return cells.filter(teamOf).length > 2 ? label : undefined;
  const byStation = header.includes("red1");
  const red = readAlliance(under, "red", byStation);
  if ("fault" in red) return red;
  const blue = readAlliance(under, "blue", byStation);
  if ("fault" in blue) return blue;
  const scored = readResult(under, header);
  if ("fault" in scored) return scored;

  // Results drop a robot that stayed away, and a playoff alliance may be one team. Elsewhere a gap is a slip.
  const teams = [...red, ...blue];
  const mayLackOne = !!scored.result || label.level === "playoff";
  const fewest = mayLackOne && teams.length > 2 ? 1 : 2;
  const short = alliances.find((side) => ({ red, blue })[side].length < fewest);
  if (short && !byStation)
    return { fault: `This match needs two ${short} teams.` };
  if (short)
    return wrongCell(`${short}${under(`${short}1`)[0] ? 2 : 1}`, "", "");

  const when = readWhen(under);
  const [alone] = [red, blue].find(({ length }) => length === 1) ?? [];
  const lacksPartner =
    alone &&
    `Team ${alone.value} has no partner in this match. If it had one, add it.`;
  return {
    ...when,
    label,
    red,
    blue,
    result: resultOf(
      scored.result?.red,
      scored.result?.blue,
      teams.filter((team) => team.disqualified).map(({ value }) => value),
    ),
    warning: lacksPartner ?? scored.warning ?? when.warning,
  };
}
