import {
  longText,
  shortText,
  typedTeamNumber,
  type Answers,
  type TeamScout,
} from "@toolbox/rules/records";
import { seasonDetails, type Season } from "@toolbox/rules/season";
import { answerText } from "@toolbox/rules/text";
import { parseDecimal } from "@toolbox/rules/typed";
import { z } from "zod";
import type { Draft, DraftKind } from "../../editing/types";

export type Answer = Answers[string];

export const fieldLabels = {
  teamNumber: "Team number",
  teamName: "Team name",
  location: "School or city",
  drivetrain: "Drivetrain",
  sizeInches: "Robot size in inches",
  autoNotes: "Autonomous abilities",
  notes: "Notes",
};
export const drivetrains = ["Mecanum", "Tank", "Swerve", "Omni"];
/** By its longest side. A robot must start within an 18-inch cube. */
export const sizes = ["Up to 14", "Up to 16", "Up to 18"];

export type PitFields = Pick<
  TeamScout,
  keyof typeof fieldLabels | "answers" | "photoUrl"
>;
/** The form as typed. A number, also one that answers a question, is text until it is saved. */
export type PitValues = Omit<PitFields, "teamNumber"> & { teamNumber: string };
export type PitDraft = Draft<"team-scouts", PitValues>;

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

export function readTeamNumber(typed: string): number | undefined {
  return typedTeamNumber.safeParse(typed).data;
}

function readNumber(typed: string): number | undefined {
  const number = parseDecimal(typed);
  return Number.isNaN(number) ? undefined : number;
}

/** A number's answer after a tap on plus or minus. Minus goes from no answer to 0, and back. */
export function stepped(
  answer: Answer | undefined,
  by: 1 | -1,
): number | undefined {
  const number = readNumber(answerText(answer));
  if (number === 0 && by < 0) return undefined;
  return Math.max(0, Number(((number ?? 0) + by).toFixed(6)));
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
        const number = readNumber(typed);
        if (typed.trim() === "") delete given[key];
        else if (number !== undefined) given[key] = number;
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

/** A choice as the form shows it. A start side also has the name that briefings give it, where that differs. */
export function choiceLabel(
  season: Season,
  key: string,
  choice: string,
): string {
  const { question, sides = [] } = seasonDetails(season).startSides ?? {};
  const side =
    question === key && sides.find(({ answer }) => answer === choice);
  return side && !side.label.toLowerCase().includes(choice.toLowerCase())
    ? `${choice} (${side.label})`
    : choice;
}
