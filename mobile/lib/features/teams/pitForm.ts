import {
  longText,
  shortText,
  teamNumberSchema,
  type Answers,
  type TeamScout,
} from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { z } from "zod";
import type { DraftKind } from "../../editing/types";

export type Answer = Answers[string];

export const textFields = [
  { name: "teamName", label: "Team name", long: false },
  { name: "location", label: "School or city", long: false },
  { name: "drivetrain", label: "Drivetrain", long: false },
  { name: "sizeInches", label: "Robot size in inches", long: false },
  { name: "autoNotes", label: "Autonomous abilities", long: true },
  { name: "notes", label: "Notes", long: true },
] as const;

export type PitFields = Pick<
  TeamScout,
  (typeof textFields)[number]["name"] | "teamNumber" | "answers" | "photoUrl"
>;
/** The form as typed. A number, also one that answers a question, is text until it is saved. */
export type PitValues = Omit<PitFields, "teamNumber"> & { teamNumber: string };

export const pitKind: DraftKind<"team-scouts", PitValues> = {
  name: "team-scouts",
  blank: {
    teamNumber: "",
    teamName: "",
    location: "",
    drivetrain: "",
    sizeInches: "",
    autoNotes: "",
    notes: "",
    answers: {},
  },
  valuesOf: (pit) => ({ ...pit, teamNumber: String(pit.teamNumber) }),
  spansSeasons: true,
};

const typedTeamNumber = z
  .string()
  .transform(parseWholeNumber)
  .pipe(teamNumberSchema);

export function readTeamNumber(typed: string): number | undefined {
  return typedTeamNumber.safeParse(typed).data;
}

/** Checks the form of one season. Answers that it doesn't ask for pass through as they are. */
export function pitFormSchema({
  id,
  pitQuestions,
}: Pick<Season, "id" | "pitQuestions">): z.ZodType<PitFields> {
  const answers = z
    .custom<TeamScout["answers"]>()
    .transform((bySeason, context) => {
      const given = { ...bySeason[id] };
      for (const { key, kind } of pitQuestions) {
        const typed = given[key];
        if (kind !== "number" || typeof typed !== "string") continue;
        if (typed.trim() === "") delete given[key];
        else if (/^\s*-?\d{0,12}(\.\d+|,\d\d?|\d)\s*$/.test(typed))
          given[key] = Number(typed.replace(",", "."));
        else
          context.addIssue({
            code: "custom",
            path: [id, key],
            message: "Type a number, such as 2 or 1.5.",
          });
      }
      return id in bySeason ? { ...bySeason, [id]: given } : bySeason;
    });
  return z.object({
    teamNumber: typedTeamNumber,
    teamName: shortText,
    location: shortText,
    drivetrain: shortText,
    sizeInches: shortText,
    autoNotes: longText,
    notes: longText,
    answers,
    photoUrl: z.string().optional(),
  });
}

export function answerText(answer: Answer | undefined): string {
  if (typeof answer === "boolean") return answer ? "Yes" : "No";
  return Array.isArray(answer) ? answer.join(", ") : String(answer ?? "");
}
