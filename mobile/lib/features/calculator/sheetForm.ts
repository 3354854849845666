import { findLineupMatch } from "@toolbox/rules/lineup";
import { tagSchema } from "@toolbox/rules/practice";
import {
  alliances,
  longText,
  matchNumberSchema,
  typedTeamOrNone,
  type Match,
  type ScoreSheet,
} from "@toolbox/rules/records";
import { sheetTeams, teamsByStation } from "@toolbox/rules/scoring";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { z } from "zod";
import type { DraftKind } from "../../editing/types";

type TypedTeams = { redTeams: string[]; blueTeams: string[] };
/** A sheet as it is tapped and typed. Until someone types a team, there are none and they follow the line-up. */
export type SheetValues = Omit<SheetDetails, keyof TypedTeams | "matchNumber"> &
  Pick<ScoreSheet, "red" | "blue" | "ourAlliance"> &
  TypedTeams & { matchNumber: string };
export type SheetDetails = Pick<
  ScoreSheet,
  | "mode"
  | "level"
  | "matchNumber"
  | "play"
  | "redTeams"
  | "blueTeams"
  | "stations"
  | "note"
  | "timerMode"
  | "drivers"
  | "robotVersion"
>;

const asTyped = (value: number | string | undefined): string =>
  String(value ?? "");

export const sheetKind: DraftKind<"score-sheets", SheetValues> = {
  name: "score-sheets",
  blank: {
    mode: "practice",
    level: "qualification",
    matchNumber: "",
    note: "",
    drivers: "",
    robotVersion: "",
    red: {},
    blue: {},
    redTeams: [],
    blueTeams: [],
  },
  valuesOf: (sheet) => ({
    ...sheet,
    matchNumber: asTyped(sheet.matchNumber),
    drivers: asTyped(sheet.drivers),
    robotVersion: asTyped(sheet.robotVersion),
    redTeams: teamsByStation(sheet, "red").map(asTyped),
    blueTeams: teamsByStation(sheet, "blue").map(asTyped),
  }),
  undoable: ["red", "blue"],
};

/**
 * What the sheet after this one starts with: a run's tags, or the next qualification's number. Another
 * level is not passed on, since it would take the ranking points off every sheet that follows.
 */
export function nextSheet(saved: SheetDetails): Partial<SheetValues> {
  const {
    mode,
    level,
    matchNumber = 0,
    drivers = "",
    robotVersion = "",
  } = saved;
  if (mode === "practice") return { drivers, robotVersion };
  if (level !== "qualification") return { mode };
  const next = matchNumberSchema.safeParse(matchNumber + 1).data;
  return { mode, level, matchNumber: asTyped(next) };
}

function teamFields(teams: (number | string)[] = []): string[] {
  return Array.from({ length: Math.max(2, teams.length) }, (_, index) =>
    asTyped(teams[index]),
  );
}

export function teamsOf(
  { mode, level, matchNumber, play, redTeams, blueTeams }: SheetValues,
  lineup: readonly Match[],
): TypedTeams {
  const match =
    mode === "match" && redTeams.length + blueTeams.length === 0
      ? findLineupMatch(lineup, {
          level,
          play,
          matchNumber: parseWholeNumber(matchNumber),
        })
      : undefined;
  return {
    redTeams: teamFields(match?.red ?? redTeams),
    blueTeams: teamFields(match?.blue ?? blueTeams),
  };
}

const typedTeams = z.array(typedTeamOrNone);

const detailsSchema = z
  .object({
    mode: z.custom<ScoreSheet["mode"]>(),
    level: z.custom<ScoreSheet["level"]>(),
    matchNumber: z
      .string()
      .transform(parseWholeNumber)
      .pipe(matchNumberSchema)
      .optional(),
    play: z.number().optional(),
    redTeams: typedTeams,
    blueTeams: typedTeams,
    note: longText,
    timerMode: z.custom<ScoreSheet["timerMode"]>().optional(),
    drivers: tagSchema.optional(),
    robotVersion: tagSchema.optional(),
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
    ...sheetTeams({ red: sheet.redTeams, blue: sheet.blueTeams }),
  }));

/** Checks the Save form. A run has no match number, and a match no tags, whatever was typed before. */
export function sheetFormSchema(
  lineup: readonly Match[],
): z.ZodType<SheetDetails> {
  return z.preprocess(
    (values: SheetValues) => ({
      ...values,
      ...teamsOf(values, lineup),
      ...(values.mode === "match"
        ? { timerMode: undefined, drivers: undefined, robotVersion: undefined }
        : { matchNumber: undefined, play: undefined }),
    }),
    detailsSchema,
  );
}
