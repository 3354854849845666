import { figureOf, namedTeamOf, teamOf, type Figure } from "./cells";
import { blueFirst, teamColumns, type Column, type TeamColumn } from "./header";
import { labelOf, levelOf, takeLabel, type Label } from "./labels";
import { fromSerial, takeWhen, type When } from "./when";

/** What a row seems to say, before it is checked. `figures` may hold scores and field numbers too. */
export type Reading = When & {
  label?: Label;
  figures: Figure[];
  order: readonly TeamColumn[];
  /** Set when a header says that the figures are the four teams. */
  certain?: boolean;
  fault?: string;
};

const wrongCell = (heading: string, cell: string, wanted: string): string =>
  `${heading} is ${cell ? `"${cell.slice(0, 40)}", not a ${wanted} number` : "empty"}.`;

export function readByHeader(cells: string[], header: Column[]): Reading {
  const under = (column: Column): string[] =>
    cells.filter((_, at) => header[at] === column);
  const { date, time, dial } = takeWhen(
    under("when").map(fromSerial).join(" "),
  );
  const names = under("match");
  const name = names.find(labelOf) ?? names.find(figureOf) ?? "";
  const named = labelOf(name);
  const number = named?.number ?? figureOf(name)?.value;
  const [stage = ""] = under("level");
  const level = named?.level ?? levelOf(stage);
  // "Finals" or "Practice Match" names a level only with the number after it.
  const staged = level ? undefined : labelOf(`${stage} ${number}`);
  const figures: Figure[] = [];
  let fault: string | undefined;
  for (const column of teamColumns) {
    const [cell = ""] = under(column);
    const team = teamOf(cell);
    const heading = column
      .replace(/^./, (c) => c.toUpperCase())
      .replace(/\d/, " $&");
    if (team) figures.push(team);
    else fault ??= wrongCell(heading, cell, "team");
  }
  if (number === undefined)
    fault ??= wrongCell("Match", names[0] ?? "", "match");
  if (stage && !level && !staged)
    fault ??= `Level is "${stage.slice(0, 40)}". Use Practice, Qualification or Playoff.`;
  if (under("third").some((cell) => teamOf(cell)?.value))
    fault ??= "An alliance has three teams here. Keep the two that play.";
  return {
    date,
    time,
    dial,
    label:
      number === undefined ? undefined : { ...named, level, number, ...staged },
    figures,
    order: teamColumns,
    certain: true,
    fault,
  };
}

/** "Blue: 1111 2222, Red: 3333 4444". */
const blueThenRed =
  /\bblue(?: alliance)?\W+\d+\W+\d+\W+(?:vs?\W+)?red(?: alliance)?\W+\d+\W+\d/i;

export function readLoosely(
  cells: string[],
  order: Reading["order"],
  numberLast: boolean,
): Reading {
  const reading: Reading = {
    figures: [],
    order: blueThenRed.test(cells.join(" ")) ? blueFirst : order,
  };
  const rests = cells.map((cell) => {
    const { date, time, dial, rest } = takeWhen(cell);
    reading.date ??= date;
    reading.time ??= time;
    reading.dial ??= dial;
    return rest.replace(/\b(field|table) ?#?\d\b/gi, "").trim();
  });
  const withoutScore = (text: string): string =>
    text.replace(/(^| )\d{1,3} ?[-–] ?\d{1,3}( [RBT])?(?= |$)/g, "").trim();
  let parts: string[];
  if (cells.length < 5) {
    const { label, rest } = takeLabel(rests.filter(Boolean).join(" "));
    reading.label = label;
    parts = withoutScore(rest).split(/[ ,;/&|:()-]+/);
  } else {
    reading.label = labelOf(rests.find(labelOf) ?? "");
    parts = rests
      .map(withoutScore)
      .flatMap((part) =>
        /^\d{3,}\*?[ ,/&]+\d{3,}\*?$/.test(part)
          ? part.split(/[ ,/&]+/)
          : [part],
      );
  }
  const bare = parts.flatMap((part) => figureOf(part) ?? []);
  const named = parts.filter(namedTeamOf);
  // Beside four plain numbers, "3 Amigos" is a name. Without them it is a team and its name.
  reading.figures =
    named.length >= 4 || bare.length < (reading.label ? 4 : 5)
      ? parts.flatMap((part) => teamOf(part) ?? [])
      : bare;
  if (!reading.label && reading.figures.length > 4) {
    const number = numberLast ? reading.figures.pop() : reading.figures.shift();
    const level = levelOf(
      parts.find((part) => part.length > 1 && levelOf(part)) ?? "",
    );
    reading.label = number && { level, number: number.value };
  }
  return reading;
}
