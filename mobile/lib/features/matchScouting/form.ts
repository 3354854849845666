import type { MatchRef } from "@toolbox/rules/lineup";
import { splitToFit } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { fieldErrors } from "../../components/fieldErrors";
import { formSchema, type EntryFields } from "./formSchema";

/** An entry while it is written: its numbers are still the text that was typed. */
export type EntryForm = Omit<EntryFields, "matchNumber" | "teamNumber"> & {
  matchNumber: string;
  teamNumber: string;
};
export type FormErrors = ReturnType<typeof fieldErrors>;
export type FormProps = {
  form: EntryForm;
  onChange(change: Partial<EntryForm>): void;
};

export function formOf({
  matchNumber,
  teamNumber,
  ...rest
}: Partial<EntryFields>): EntryForm {
  return {
    level: "qualification",
    alliance: "red",
    events: [],
    comments: "",
    unfinished: false,
    noShow: false,
    training: false,
    ...rest,
    matchNumber: String(matchNumber ?? ""),
    teamNumber: String(teamNumber ?? ""),
  };
}

export function typedNumber(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function typedMatch({ level, matchNumber }: EntryForm): MatchRef {
  return { level, matchNumber: typedNumber(matchNumber) };
}

export function readForm(form: EntryForm): {
  fields?: EntryFields;
  errors: FormErrors;
} {
  const { data, error } = formSchema.safeParse({
    ...form,
    matchNumber: typedNumber(form.matchNumber),
    teamNumber: typedNumber(form.teamNumber),
  });
  return { fields: data, errors: fieldErrors(error) };
}

/** The form as a change to its record, in which null clears a field. Throws what is wrong with it. */
export function changeOf(
  season: Season,
  form: EntryForm,
): {
  [Field in keyof EntryFields]: Exclude<EntryFields[Field], undefined> | null;
} {
  const { fields, errors } = readForm(form);
  if (!fields) throw new Error(Object.values(errors).join(" "));
  return {
    ...fields,
    events: splitToFit(season, fields.events),
    competitionId: fields.competitionId ?? null,
    startPosition: fields.startPosition ?? null,
    driverRating: fields.driverRating ?? null,
    defenseRating: fields.defenseRating ?? null,
    endedAt: fields.endedAt ?? null,
  };
}
