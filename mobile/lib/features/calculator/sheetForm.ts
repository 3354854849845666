import { findLineupMatch } from "@toolbox/rules/lineup";
import {
  alliances,
  longText,
  matchNumberSchema,
  teamNumberSchema,
  type Match,
  type ScoreSheet,
} from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { z } from "zod";
import type { DraftKind } from "../../editing/types";

type TypedTeams = { redTeams: string[]; blueTeams: string[] };
/** A sheet as it is tapped and typed. Until someone types a team, there are none and they follow the line-up. */
export type SheetValues = Pick<
  ScoreSheet,
  "mode" | "level" | "note" | "red" | "blue"
> &
  TypedTeams & { matchNumber: string };
export type SheetDetails = Pick<
  ScoreSheet,
  "mode" | "level" | "matchNumber" | "redTeams" | "blueTeams" | "note"
>;

export const sheetKind: DraftKind<"score-sheets", SheetValues> = {
  name: "score-sheets",
  blank: {
    mode: "practice",
    level: "qualification",
    matchNumber: "",
    note: "",
    red: {},
    blue: {},
    redTeams: [],
    blueTeams: [],
  },
  valuesOf: (sheet) => ({
    ...sheet,
    matchNumber: String(sheet.matchNumber ?? ""),
    redTeams: sheet.redTeams.map(String),
    blueTeams: sheet.blueTeams.map(String),
  }),
  undoable: ["red", "blue"],
};

/** The sheet after this one is of the same kind, and of the next match. */
export function nextSheet({
  mode,
  level,
  matchNumber,
}: SheetDetails): Partial<SheetValues> {
  const next = matchNumberSchema.safeParse(matchNumber && matchNumber + 1);
  return { mode, level, matchNumber: String(next.data ?? "") };
}

function teamFields(teams: (number | string)[] = []): string[] {
  return Array.from({ length: Math.max(2, teams.length) }, (_, index) =>
    String(teams[index] ?? ""),
  );
}

export function teamsOf(
  { mode, level, matchNumber, redTeams, blueTeams }: SheetValues,
  lineup: readonly Match[],
): TypedTeams {
  const match =
    mode === "match" && redTeams.length + blueTeams.length === 0
      ? findLineupMatch(lineup, {
          level,
          matchNumber: parseWholeNumber(matchNumber),
        })
      : undefined;
  return {
    redTeams: teamFields(match?.red ?? redTeams),
    blueTeams: teamFields(match?.blue ?? blueTeams),
  };
}

const typedTeams = z.array(
  z
    .string()
    .transform((text) => (text.trim() ? parseWholeNumber(text) : undefined))
    .pipe(teamNumberSchema.optional()),
);
const named = (teams: (number | undefined)[]): number[] =>
  teams.filter((team) => team !== undefined);

const detailsSchema = z
  .object({
    mode: z.custom<ScoreSheet["mode"]>(),
    level: z.custom<ScoreSheet["level"]>(),
    matchNumber: z
      .string()
      .transform(parseWholeNumber)
      .pipe(matchNumberSchema)
      .optional(),
    redTeams: typedTeams,
    blueTeams: typedTeams,
    note: longText,
  })
  .superRefine((sheet, context) => {
    const seen = new Set<number | undefined>();
    for (const alliance of alliances)
      for (const [index, team] of sheet[`${alliance}Teams`].entries()) {
        if (team && seen.has(team))
          context.addIssue({
            code: "custom",
            path: [`${alliance}Teams`, index],
            message: `Team ${team} is here twice.`,
          });
        seen.add(team);
      }
  })
  .transform((sheet) => ({
    ...sheet,
    redTeams: named(sheet.redTeams),
    blueTeams: named(sheet.blueTeams),
  }));

/** Checks the Save form. A practice run has no match number, whatever was typed before. */
export function sheetFormSchema(
  lineup: readonly Match[],
): z.ZodType<SheetDetails> {
  return z.preprocess(
    (values: SheetValues) => ({
      ...values,
      ...teamsOf(values, lineup),
      matchNumber: values.mode === "match" ? values.matchNumber : undefined,
    }),
    detailsSchema,
  );
}
