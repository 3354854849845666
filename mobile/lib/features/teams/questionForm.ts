import { comparableName, type OwnQuestion } from "@toolbox/rules/records";
import { pitQuestionSchema, type PitQuestion } from "@toolbox/rules/season";
import { z } from "zod";
import type { DraftKind } from "../../editing/types";

type Kind = PitQuestion["kind"];
type QuestionFields = Pick<OwnQuestion, "label" | "kind" | "options">;
/** The choices are typed one a line. */
type QuestionValues = { label: string; kind: Kind; options: string };

export const kindWords: Record<Kind, string> = {
  toggle: "Yes or no",
  choice: "One of a few choices",
  multi: "Any of a few choices",
  number: "A number",
  text: "A few words",
};

export const hasOptions = (kind: Kind): boolean =>
  kind === "choice" || kind === "multi";

export const questionKind: DraftKind<"pit-questions", QuestionValues> = {
  name: "pit-questions",
  blank: { label: "", kind: "toggle", options: "" },
  valuesOf: ({ label, kind, options = [] }) => ({
    label,
    kind,
    options: options.join("\n"),
  }),
};

const words = z
  .string()
  .trim()
  .min(1, "Type the question.")
  .max(60, "Use at most 60 characters.");
const howMany = "Give 2 to 12 different choices, one a line.";
const optionsSchema = z.array(words).min(2, howMany).max(12, howMany);

/** Choices on a single line are taken to have commas between them. */
function readOptions(typed: string): string[] {
  const parts = typed.trim().split(typed.trim().includes("\n") ? "\n" : ",");
  return [...new Set(parts.map((part) => part.trim()).filter(Boolean))];
}

/** `taken` are the form's other labels. Two alike could not be told apart in a comparison or a spreadsheet. */
export function questionFormSchema(taken: string[]): z.ZodType<QuestionFields> {
  const isNew = (label: string): boolean =>
    !taken.map(comparableName).includes(comparableName(label));
  return z
    .object({
      label: words.refine(isNew, "The form already asks that."),
      kind: pitQuestionSchema.shape.kind,
      options: z.string(),
    })
    .transform(({ options, ...question }): QuestionFields => ({
      ...question,
      ...(hasOptions(question.kind) && { options: readOptions(options) }),
    }))
    .pipe(
      pitQuestionSchema
        .omit({ key: true })
        .extend({ options: optionsSchema.optional() }),
    );
}
