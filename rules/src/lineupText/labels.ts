import type { Level } from "../records";

const levelWords: [Level, string][] = [
  ["qualification", "qualifications?|qualifiers?|qualifying|quals?|qm|q"],
  ["practice", "practice|p"],
  ["playoff", "playoffs?|eliminations?|elims?|m"],
];
const whole = (form: string): RegExp => new RegExp(`^(?:${form})[:.]?$`, "i");
const levelForms = levelWords.map(
  ([level, words]) => [level, whole(words)] as const,
);

export function levelOf(word: string): Level | undefined {
  return levelForms.find(([, form]) => form.test(word))?.[0];
}

/** The level that a title such as "Practice schedule" gives the rows below it. */
export function levelInTitle(text: string): Level | undefined {
  if (
    /^(?:(?:upper|lower|final) bracket(?: round \d)?|(?:semi-?)?finals)$/i.test(
      text,
    )
  )
    return "playoff";
  const word =
    /\b(practice|qualification|playoff|elimination)s?(?: match(?:es)?| schedule| results){1,3}$|^(practice|qualification|playoff|elimination)s?$/i.exec(
      text,
    );
  return word ? levelOf(word[1] ?? word[2] ?? "") : undefined;
}

export type Label = {
  level?: Level;
  number: number;
  /** Set when the name gives only a place in a best-of-three round, and `number` is ours. */
  round?: "semifinal" | "final";
};

/** Two best-of-three semifinals take turns, so they fill M1 to M6 and the final follows. */
const semifinalMatches = 6;

const anyLevel = levelWords.map(([, words]) => words).join("|");
const forms: [string, (parts: (string | undefined)[]) => Label][] = [
  [
    "(?:(?:upper|lower|finals?) bracket,? (?:round \\d,? )?|playoffs? round \\d,? )match (\\d{1,3})",
    ([number]) => ({ level: "playoff", number: Number(number) }),
  ],
  [
    "(?:semi[- ]?finals?|semis?|sf)[- ]?([12])(?:(?:,? match |-| ?m)([1-3]))?",
    ([series, game = "1"]) => ({
      level: "playoff",
      number: 2 * (Number(game) - 1) + Number(series),
      round: "semifinal",
    }),
  ],
  [
    // A plain "F1" is left out: that is how a field is named.
    "(?:finals? ?(?:(?:1 )?match |1-)?|f-(?:1-)?|f1[-m])([1-9])",
    ([game]) => ({
      level: "playoff",
      number: semifinalMatches + Number(game),
      round: "final",
    }),
  ],
  [
    `(?:(${anyLevel})\\.? ?(?:match ?)?|match ?|#)[-#]? ?(\\d{1,3})`,
    ([word = "", number]) => ({ level: levelOf(word), number: Number(number) }),
  ],
];
const wholeForms = forms.map(([form, read]) => [whole(form), read] as const);
const inText = new RegExp(
  `(?:^| )(?:${forms.map(([form]) => form).join("|")})(?!:?\\d)[:.]?`,
  "i",
);

/** "Q12", "Qualification 12", "Match 12", "Upper Bracket Round 1 Match 2" or "Semifinal 1 Match 2". */
export function labelOf(cell: string): Label | undefined {
  for (const [form, read] of wholeForms) {
    const found = form.exec(cell);
    if (found) return read(found.slice(1));
  }
  return undefined;
}

/** Finds a match's name in the text, and gives back what is left of it. */
export function takeLabel(text: string): { label?: Label; rest: string } {
  return {
    label: labelOf(inText.exec(text)?.[0].trim() ?? ""),
    rest: text.replace(inText, " "),
  };
}
