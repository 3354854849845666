import type { Level } from "../records";

const levelWords: [Level, string][] = [
  ["qualification", "qualifications?|qualifiers?|qualifying|quals?|qm|q"],
  ["practice", "practice|p"],
  ["playoff", "playoffs?|eliminations?|elims?|m"],
];
const anyLevel = levelWords.map(([, words]) => words).join("|");
const label = `(?:(${anyLevel})\\.? ?(?:match ?)?|match ?|#)[-#]? ?(\\d{1,3})`;
export const labelInText = new RegExp(`(?:^| )${label}(?![\\d:])[:.]?`, "i");
const wholeLabel = new RegExp(`^${label}[:.]?$`, "i");

export function levelOf(word: string): Level | undefined {
  return levelWords.find(([, words]) =>
    new RegExp(`^(${words})$`, "i").test(word),
  )?.[0];
}

/** The level that a title such as "Practice schedule" gives the rows below it. */
export function levelInTitle(text: string): Level | undefined {
  const word =
    /^(?:.* )?(practice|qualification|playoff|elimination)s?(?: match(?:es)?| schedule| results)+$|^(practice|qualification|playoff|elimination)s?$/i.exec(
      text,
    );
  return word ? levelOf(word[1] ?? word[2] ?? "") : undefined;
}

export type Label = { level?: Level; number: number };

/** "Q12", "Qualification 12" or "Match 12". */
export function labelOf(cell: string): Label | undefined {
  const found = wholeLabel.exec(cell);
  return found
    ? { level: levelOf(found[1] ?? ""), number: Number(found[2]) }
    : undefined;
}

export type Figure = { value: number; starred: boolean };

/** A cell that is only a number, however a spreadsheet has dressed it: 16464, 16,464, 16464.0, 16464*. */
export function figureOf(cell: string): Figure | undefined {
  const found =
    /^(?:team |ftc ?)?['#*]?(\d+|\d{1,2}[,.' ]\d{3})(?:[.,]0{0,2})? ?\*?$/i.exec(
      cell,
    );
  return found?.[1]
    ? {
        value: Number(found[1].replace(/\D/g, "")),
        starred: cell.includes("*"),
      }
    : undefined;
}

/** A number with the team's name beside it: "16464 Gear Heads" or "Gear Heads (16464)". */
export function namedTeamOf(cell: string): Figure | undefined {
  const found =
    /^#?(\d+)\*?:? (?=.*[^\d\s*.,/&+-])/.exec(cell) ??
    /\(#?(\d+)\*?\)\*?$/.exec(cell);
  return found
    ? { value: Number(found[1]), starred: /\d ?\*|\*$/.test(cell) }
    : undefined;
}
