import {
  collections,
  matchLabel,
  type AnyRecord,
  type CollectionName,
  type Competition,
  type Records,
} from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { counted } from "../../components/counted";

type Kind<R> = { title(record: R): string; editor(record: R): string };

const kinds: { [Name in CollectionName]: Kind<Records[Name]> } = {
  "score-sheets": {
    title: ({ redTotal, blueTotal }) => `Score sheet ${redTotal}–${blueTotal}`,
    editor: ({ id }) => `/sheets/${id}`,
  },
  "team-scouts": {
    title: ({ teamNumber, teamName }) =>
      `Team ${teamNumber} ${teamName}`.trim(),
    editor: ({ teamNumber }) => `/teams/${teamNumber}/edit`,
  },
  "match-scouts": {
    title: (entry) => `${matchLabel(entry)} entry for ${entry.teamNumber}`,
    editor: ({ id }) => `/entries/${id}/edit`,
  },
  plans: {
    title: ({ name }) => `Plan ${name}`,
    editor: ({ id }) => `/plans/${id}`,
  },
  "scheduled-matches": {
    title: (match) => `${matchLabel(match)} in the schedule`,
    editor: ({ id }) => `/schedule/${id}`,
  },
  competitions: {
    title: ({ name }) => `Competition ${name}`,
    editor: () => "/competition",
  },
  matches: { title: collections.matches.title, editor: () => "/lineup" },
  picks: { title: collections.picks.title, editor: () => "/alliance" },
};

export function titleOf(
  name: CollectionName,
  record: AnyRecord | undefined,
): string {
  return record
    ? (kinds[name] as Kind<AnyRecord>).title(record)
    : "A record that can't be shown";
}

/** The route on which a record is edited. */
export function editorOf(name: CollectionName, record: AnyRecord): string {
  return (kinds[name] as Kind<AnyRecord>).editor(record);
}

/** The forms' words for fields whose names don't say it. */
const fieldWords = new Map([
  ["autoNotes", "Autonomous abilities"],
  ["competitionId", "Competition"],
  ["endedAt", "Seconds scouted"],
  ["lineup", "Line-up"],
  ["location", "School or city"],
  ["photoUrl", "Photo"],
  ["sizeInches", "Robot size in inches"],
]);

/** "teamName" as "Team name". A pit question or a scoring key takes the season's label. */
export function fieldLabel(field: string, season: Season | undefined): string {
  const key = field.slice(field.indexOf(".") + 1);
  const labelled = [
    ...(season?.pitQuestions ?? []),
    ...(season?.elements ?? []),
  ];
  const words = key
    .replace("+", " and ")
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return (
    labelled.find((item) => item.key === key)?.label ??
    fieldWords.get(field) ??
    words.charAt(0).toUpperCase() + words.slice(1)
  );
}

type Wording = {
  season: Season | undefined;
  competitions: readonly Pick<Competition, "id" | "name">[];
  time(at: number): string;
};

const listNouns = new Map<string, [one: string, many?: string]>([
  ["events", ["event"]],
  ["strokes", ["stroke"]],
  ["lineup", ["match", "matches"]],
]);

/** A field's value in words. Events, strokes and line-ups are counted, not listed. */
export function fieldText(
  field: string,
  value: unknown,
  { season, competitions, time }: Wording,
): string {
  const noun = listNouns.get(field);
  if (noun && Array.isArray(value)) return counted(value.length, ...noun);
  if (typeof value !== "string") return valueText(value, season);
  if (field === "startTime" || field === "queueTime")
    return time(Date.parse(value));
  if (field === "competitionId")
    return (
      competitions.find(({ id }) => id === value)?.name ?? "Another competition"
    );
  return valueText(value, season);
}

function valueText(value: unknown, season: Season | undefined): string {
  if (value == null || value === "") return "Empty";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value !== "object") return String(value);
  if (Array.isArray(value)) return valueText(value.join(", "), season);
  const parts = Object.entries(value).map(
    ([key, child]) => `${fieldLabel(key, season)}: ${valueText(child, season)}`,
  );
  const nested = Object.values(value).some(
    (child) => typeof child === "object",
  );
  return valueText(parts.join(nested ? "\n" : ", "), season);
}
