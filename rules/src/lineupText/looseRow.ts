import { counted } from "../text";
import { figureOf, namedTeamOf, teamOf, type Figure } from "./cells";
import { blueFirst, type Layout, type Station } from "./header";
import { readLabel, levelOf, takeLabel, type Label } from "./labels";
import type { Fault, FoundMatch } from "./reading";
import { resultOfScore, takeScore, type Score } from "./scores";
import { takeWhen, type When } from "./when";

/** A row that has no header, or doesn't line up under it. `figures` may hold scores and field numbers too. */
export type LooseRow = {
  label?: Label;
  whens: When[];
  score?: Score;
  figures: Figure[];
  layout: Layout;
};

/** "Blue: 1111 2222, Red: 3333 4444". */
const blueThenRed =
  /\bblue(?: alliance)?\W+\d+\W+\d+\W+(?:vs?\W+)?red(?: alliance)?\W+\d+\W+\d/i;

/** "11-7" may be a day, and "1-4" two seeds. */
const isSurelyScore = ({ first, second, winner }: Score): boolean =>
  !!winner || Math.max(first, second) > 31 || Math.min(first, second) > 12;

function figuresIn(parts: string[], wanted: number): Figure[] {
  const bare = parts.flatMap((part) => figureOf(part) ?? []);
  // Beside four plain numbers, "3 Amigos" is a name. Without them it is a team and its name.
  return parts.filter(namedTeamOf).length >= 4 || bare.length < wanted
    ? parts.flatMap((part) => teamOf(part) ?? [])
    : bare;
}

/** Takes out the times, the match's name and the score, and keeps the numbers that are left. */
export function splitLooseRow(cells: string[], layout: Layout): LooseRow {
  const whens: When[] = [];
  const texts = cells.map((cell) => {
    const first = takeWhen(cell);
    const second = takeWhen(first.rest);
    whens.push(first, second);
    return second.rest.replace(/\b(field|table) ?#?\d\b/gi, "").trim();
  });
  const isSentence = cells.length < 5;
  const sentence = isSentence && takeLabel(texts.filter(Boolean).join(" "));
  let label = sentence
    ? sentence.label
    : readLabel(texts.find(readLabel) ?? "");
  const scored = (sentence ? [sentence.rest] : texts).map(takeScore);
  const parts = scored.flatMap(({ rest }) =>
    isSentence || /^\d{3,}\*?[ ,/&]+\d{3,}\*?$/.test(rest)
      ? rest.split(/[ ,;/&|:()-]+/)
      : rest,
  );
  const figures = figuresIn(parts, label ? 4 : 5);
  if (!label && figures.length > 4) {
    const number = layout.numberLast ? figures.pop() : figures.shift();
    const word = parts.find((part) => part.length > 1 && levelOf(part));
    label = number && { level: levelOf(word ?? ""), number: number.value };
  }
  return {
    label,
    whens,
    figures,
    score: scored
      .flatMap(({ score }) => score ?? [])
      .find((score) => layout.totals || isSurelyScore(score)),
    layout: blueThenRed.test(cells.join(" "))
      ? { order: blueFirst, blueTotalFirst: true }
      : layout,
  };
}

/** Titles and footers have numbers too: "League Meet #2", "Teams: 32, Matches: 40, Rounds: 5". */
export function looksLikeMatch(
  { label, figures }: LooseRow,
  isFirst: boolean,
): boolean {
  const large = figures.filter(({ value }) => value >= 100).length;
  if (label) return !isFirst || large > 1 || figures.length > 2;
  return figures.length > 3 || (figures.length === 3 && large > 1);
}

function whenOf({ whens }: LooseRow): When & Pick<FoundMatch, "warning"> {
  const date = whens.find((when) => when.date)?.date;
  const timed = whens.filter(({ time }) => time);
  return timed.some(({ time }) => time !== timed[0]?.time)
    ? {
        date,
        warning:
          "Times were left out where a match has several. Keep only its start.",
      }
    : { ...timed[0], date };
}

/** Plain numbers are totals only where headings say on which side of the teams those are. */
function resultBeside(
  { figures, score, layout }: LooseRow,
  teams: Figure[],
): Pick<FoundMatch, "result" | "warning"> {
  if (score || !layout.totals)
    return resultOfScore(score, layout.blueTotalFirst);
  const places = teams.map((team) => figures.indexOf(team));
  const [first, second, third] =
    layout.totals === "before"
      ? figures.slice(0, Math.min(...places))
      : figures.slice(Math.max(...places) + 1);
  if (first && second && !third)
    return resultOfScore(
      { first: first.value, second: second.value },
      layout.blueTotalFirst,
    );
  return figures.length - teams.length < 2
    ? {}
    : {
        warning:
          "Scores were left out where it isn't clear which numbers they are. Use a file with a column for each.",
      };
}

export function readLooseRow(
  row: LooseRow,
  teams: Figure[] | Fault,
): FoundMatch | Fault {
  const { label, figures, layout } = row;
  if (!label)
    return {
      fault: `A match needs its number and four teams, such as Q12 1111 2222 3333 4444. This line has ${counted(figures.length, "number")}.`,
    };
  if ("fault" in teams) return teams;
  const at = (...wanted: Station[]): Figure[] =>
    wanted.flatMap((station) => teams[layout.order.indexOf(station)] ?? []);
  return {
    ...whenOf(row),
    ...resultBeside(row, teams),
    label,
    red: at("red1", "red2"),
    blue: at("blue1", "blue2"),
  };
}
