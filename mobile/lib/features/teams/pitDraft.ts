import {
  longText,
  shortText,
  teamNumberSchema,
  type TeamScout,
} from "@toolbox/rules/records";
import type { PitQuestion } from "@toolbox/rules/season";
import type { z } from "zod";

export type Answer = TeamScout["gameData"][string];

export const textFields = [
  { name: "teamName", label: "Team name", long: false },
  { name: "location", label: "School or city", long: false },
  { name: "drivetrain", label: "Drivetrain", long: false },
  { name: "sizeInches", label: "Robot size in inches", long: false },
  { name: "autoNotes", label: "Autonomous abilities", long: true },
  { name: "notes", label: "Notes", long: true },
] as const;
type Texts = Record<(typeof textFields)[number]["name"], string>;

/** The form as typed. A number's answer is text until it is saved. */
export type PitDraft = Texts & {
  gameData: TeamScout["gameData"];
  /** One that was `picked` in this form is on this phone only. */
  photo?: { id: string; picked?: true };
};

export function readTeamNumber(typed: string): z.ZodSafeParseResult<number> {
  return teamNumberSchema.safeParse(Number(/^\s*#?(\d+)\s*$/.exec(typed)?.[1]));
}

export function photoIdOf(pit: TeamScout | undefined): string | undefined {
  return pit?.photoUrl?.split("/").pop();
}

function texts(read: (field: (typeof textFields)[number]) => string): Texts {
  return Object.fromEntries(
    textFields.map((field) => [field.name, read(field)]),
  ) as Texts;
}

export function draftOf(pit?: TeamScout): PitDraft {
  const id = photoIdOf(pit);
  return {
    ...texts(({ name }) => pit?.[name] ?? ""),
    gameData: pit?.gameData ?? {},
    photo: id ? { id } : undefined,
  };
}

/** An existing record with what was typed for the same team added, so that neither text is lost. */
export function addTyped(pit: TeamScout, typed: PitDraft): PitDraft {
  return {
    ...texts(({ name, long }) =>
      [...new Set([pit[name].trim(), typed[name].trim()])]
        .filter(Boolean)
        .join(long ? "\n" : " / "),
    ),
    gameData: { ...pit.gameData, ...typed.gameData },
    photo: typed.photo ?? draftOf(pit).photo,
  };
}

type Read = {
  fields: Texts & { gameData: TeamScout["gameData"]; photoUrl: string | null };
  /** By field name, or "gameData.<key>". */
  errors: Record<string, string>;
};

export function readDraft(
  draft: PitDraft,
  questions: readonly PitQuestion[],
): Read {
  const errors: Read["errors"] = {};
  for (const { name, long } of textFields) {
    const issue = (long ? longText : shortText).safeParse(draft[name]).error
      ?.issues[0];
    if (issue) errors[name] = issue.message;
  }
  const gameData = { ...draft.gameData };
  for (const { key, kind } of questions) {
    const typed = gameData[key];
    if (kind !== "number" || typeof typed !== "string") continue;
    if (typed.trim() === "") delete gameData[key];
    else if (/^\s*-?\d{0,12}(\.\d+|,\d\d?|\d)\s*$/.test(typed))
      gameData[key] = Number(typed.replace(",", "."));
    else errors[`gameData.${key}`] = "Type a number, such as 2 or 1.5.";
  }
  const photoUrl = draft.photo ? `/media/${draft.photo.id}` : null;
  return {
    fields: { ...texts(({ name }) => draft[name]), gameData, photoUrl },
    errors,
  };
}

export function answerText(answer: Answer | undefined): string {
  if (typeof answer === "boolean") return answer ? "Yes" : "No";
  return Array.isArray(answer) ? answer.join(", ") : String(answer ?? "");
}
