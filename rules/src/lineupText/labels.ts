import type { Level } from "../records";
import { quoted } from "./cells";
import type { Fault } from "./reading";

const levelWords: [Level, string][] = [
  ["qualification", "qualifications?|qualifiers?|qualifying|quals?|qm|q"],
  ["practice", "practice|p"],
  ["playoff", "playoffs?|(?:double ?)?(?:eliminations?|elims?)|m"],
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
  play?: number;
  /** A name whose meaning depends on the file's other matches. See `labelSettler`. */
  form?: "semifinal" | "final" | "match";
};

/** Two best-of-three semifinals take turns, so they fill M1 to M6 and the final follows. */
const semifinalMatches = 6;

const semifinal = (series: number, game: number): Label => ({
  level: "playoff",
  number: 2 * (game - 1) + series,
  form: "semifinal",
});
const final = (game: number): Label => ({
  level: "playoff",
  number: game,
  form: "final",
});

/** "12", or the play after a tie: "12.2", "12 Tiebreaker", and then "12 Tiebreaker 2". */
const numberAndPlay =
  "(\\d{1,3})(?:\\.([1-9])|[ ,(-]+(tie-? ?break(?:er)?)(?: ([1-8]))?\\)?)?";

function numbered([number, play, tiebreaker, nth = "1"]: Parts): Label {
  return {
    number: Number(number),
    play: tiebreaker ? Number(nth) + 1 : play ? Number(play) : undefined,
  };
}

type Parts = (string | undefined)[];

const anyLevel = levelWords.map(([, words]) => words).join("|");
const forms: [string, (parts: Parts) => Label][] = [
  [
    `(?:(?:upper|lower|finals?) bracket,? (?:round \\d,? )?|playoffs? round \\d,? )match ${numberAndPlay}`,
    (parts) => ({ level: "playoff", ...numbered(parts) }),
  ],
  [
    "(?:semi[- ]?finals?|semis?|sf)[- ]?([12])(?:(?:,? match |-| ?m)([1-3]))?",
    ([series, game = "1"]) => semifinal(Number(series), Number(game)),
  ],
  [
    // A plain "F1" is left out: that is how a field is named.
    "(?:finals? ?(?:(?:1 )?match |1-)?|f-(?:1-)?|f1[-m])([1-9])",
    ([game]) => final(Number(game)),
  ],
  [
    `(?:(${anyLevel})\\.? ?(?:match ?)?|(match) ?|#)[-#]? ?${numberAndPlay}`,
    ([word = "", match, ...parts]) => ({
      level: levelOf(word),
      form: match ? "match" : undefined,
      ...numbered(parts),
    }),
  ],
];
const wholeForms = forms.map(([form, read]) => [whole(form), read] as const);
const inText = new RegExp(
  `(?:^| )(?:${forms.map(([form]) => form).join("|")})(?!:?\\d)[:.]?`,
  "i",
);

/** "Q12", "Qualification 12", "Match 12", "Upper Bracket Round 1 Match 2" or "Semifinal 1 Match 2". */
export function readLabel(cell: string): Label | undefined {
  for (const [form, read] of wholeForms) {
    const found = form.exec(cell);
    if (found) return read(found.slice(1));
  }
  return undefined;
}

/** Finds a match's name in the text, and gives back what is left of it. */
export function takeLabel(text: string): { label?: Label; rest: string } {
  return {
    label: readLabel(inText.exec(text)?.[0].trim() ?? ""),
    rest: text.replace(inText, " "),
  };
}

/** For a file that gives the level, series and number apart. In a bracket the series is the match, and the number its play. */
export function labelFromParts(
  levelName: string,
  series: number,
  number: number,
): Label | Fault {
  const level = levelOf(levelName.replace(/ match(es)?$/i, ""));
  if (level === "playoff" && series > 0)
    return { level, number: series, play: number };
  if (level) return { level, number };
  if (/^semi/i.test(levelName) && series > 0) return semifinal(series, number);
  return (
    readLabel(`${levelName} ${number}`) ?? {
      fault: `Level is ${quoted(levelName)}. Use Practice, Qualification or Playoff.`,
    }
  );
}

/** Gives a function that settles what "Finals 2" and "Match 12" mean among `all` of a file's labels. */
export function labelSettler(all: readonly Label[]): (label: Label) => Label {
  const numbersOf = (wanted: (label: Label) => boolean): number[] =>
    all.filter(wanted).map(({ number }) => number);

  // "Match 12" is a playoff if the file has a Qualification 12 too, or a tiebreaker.
  const qualifications = new Set(
    numbersOf(({ level, form }) => level === "qualification" && !form),
  );
  const matchMeansPlayoff = all.some(
    ({ form, number, play }) =>
      form === "match" && (play || qualifications.has(number)),
  );
  const levelIn = ({ level, form }: Label): Level | undefined =>
    level ?? (form === "match" && matchMeansPlayoff ? "playoff" : undefined);

  // Finals carry on from the playoff matches before them, if there are any.
  const lastBefore = Math.max(
    all.some(({ form }) => form === "semifinal") ? semifinalMatches : 0,
    ...numbersOf(
      (label) => levelIn(label) === "playoff" && label.form !== "final",
    ),
  );
  const firstFinal = Math.min(...numbersOf(({ form }) => form === "final"));
  const finalsShift = lastBefore > 0 ? lastBefore + 1 - firstFinal : 0;

  return (label) => ({
    ...label,
    level: levelIn(label),
    number: label.number + (label.form === "final" ? finalsShift : 0),
  });
}
