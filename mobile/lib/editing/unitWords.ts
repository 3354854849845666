import {
  collectionOf,
  type CollectionName,
  type Competition,
  type MatchEvent,
} from "@toolbox/rules/records";
import { optionsOf, sectionNames } from "@toolbox/rules/scoring";
import { eventLabel } from "@toolbox/rules/scouting";
import type {
  PitQuestion,
  ScoringElement,
  Season,
} from "@toolbox/rules/season";
import { counted } from "@toolbox/rules/text";
import { z } from "zod";

/** What it takes to put a record's merge units into words. */
export type Wording = {
  /** The record's own. */
  season: Season | undefined;
  seasons: readonly Season[];
  competitions: readonly Pick<Competition, "id" | "name">[];
  time(at: number): string;
};

/** The forms' words for fields whose names don't say it. */
const fieldWords = new Map([
  ["autoNotes", "Autonomous abilities"],
  ["competitionId", "Competition"],
  ["defenseRating", "Defence rating"],
  ["endedAt", "Seconds scouted"],
  ["location", "School or city"],
  ["photoUrl", "Photo"],
  ["sizeInches", "Robot size in inches"],
]);

function questionOf(
  unit: string,
  { seasons }: Wording,
): PitQuestion | undefined {
  const [field, seasonId, key] = unit.split(".");
  if (field !== "answers") return undefined;
  return seasons
    .find(({ id }) => id === seasonId)
    ?.pitQuestions.find((question) => question.key === key);
}

function elementOf(
  unit: string,
  { season }: Wording,
): ScoringElement | undefined {
  const key = /^(?:red|blue)\.([^+]+)/.exec(unit)?.[1];
  return season?.elements.find((element) => element.key === key);
}

function inWords(name: string): string {
  const words = name.replace(
    /[A-Z]/g,
    (capital) => ` ${capital.toLowerCase()}`,
  );
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "teamName" as "Team name". A pit question or a scoring element takes the season's label. */
export function unitLabel(unit: string, wording: Wording): string {
  const element = elementOf(unit, wording);
  if (element && unit.includes("+")) return element.row ?? element.label;
  const path = unit.replace(/#.*/, "").split(".");
  if (element)
    return `${inWords(path[0] ?? "")} ${sectionNames[element.period]} ${element.label}`;
  return (
    questionOf(unit, wording)?.label ??
    fieldWords.get(unit) ??
    inWords((path.at(-1) ?? "").replaceAll("+", " and "))
  );
}

/** A unit's value as people see it elsewhere in the app. */
export function unitText(
  unit: string,
  value: unknown,
  wording: Wording,
): string {
  const { season, competitions, time } = wording;
  const element = unit.includes("+") ? undefined : elementOf(unit, wording);
  if (element?.kind === "toggle") return value ? "Yes" : "No";
  if (element)
    return optionsOf(element)[Number(value ?? 0)] ?? String(value ?? 0);
  if (value == null || value === "") return "Empty";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (unit === "competitionId")
    return (
      competitions.find(({ id }) => id === value)?.name ?? "Another competition"
    );
  if (
    typeof value === "string" &&
    /(Time|At)$/.test(unit) &&
    !unit.includes(".")
  )
    return time(Date.parse(value));
  if (typeof value !== "object") return String(value);
  if (unit.startsWith("strokes"))
    return counted(Array.isArray(value) ? value.length : 1, "stroke");
  if (!Array.isArray(value))
    return (
      Object.entries(value)
        .filter(([, part]) => part != null)
        .map(
          ([key, part]) =>
            `${unitLabel(key, wording)}: ${unitText(key, part, wording).replaceAll("\n", ", ")}`,
        )
        .join("\n") || "Empty"
    );
  if (unit === "startPosition")
    return `${Math.round(value[0] * 100)}% across the field, ${Math.round(value[1] * 100)}% down`;
  const items =
    unit === "events" && season
      ? (value as MatchEvent[]).map(
          (event) => `${eventLabel(season, event)} at ${event.t} s`,
        )
      : value.map((item) => unitText("", item, wording));
  return items.join(", ") || "Empty";
}

/** Whether two values of a unit are free text, which can be kept one after the other. */
export function canKeepBoth(
  name: CollectionName,
  unit: string,
  values: unknown[],
  wording: Wording,
): boolean {
  if (!values.every((value) => typeof value === "string" && value !== ""))
    return false;
  const field = collectionOf(name).fields[unit];
  return field
    ? z.safeParse(field, values.join(" / ")).success
    : questionOf(unit, wording)?.kind === "text";
}
