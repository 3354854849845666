import { findLineupMatch } from "@toolbox/rules/lineup";
import {
  alliances,
  longText,
  matchNumberSchema,
  teamNumberSchema,
  type Alliance,
  type Level,
  type Match,
  type ScoreSheet,
} from "@toolbox/rules/records";

/** The Save form as typed. Until someone types a team, `teams` is absent and follows the line-up. */
export type SheetForm = {
  mode: ScoreSheet["mode"];
  level: Level;
  number: string;
  teams?: Record<Alliance, string[]>;
  note: string;
};
export type SheetDetails = Pick<
  ScoreSheet,
  "mode" | "level" | "matchNumber" | "redTeams" | "blueTeams" | "note"
>;

export const blankForm: SheetForm = {
  mode: "practice",
  level: "qualification",
  number: "",
  note: "",
};

function teamFields(teams: number[] = []): string[] {
  return Array.from({ length: Math.max(2, teams.length) }, (_, index) =>
    String(teams[index] ?? ""),
  );
}

export function formOf(sheet: ScoreSheet): SheetForm {
  const { mode, level, matchNumber, redTeams, blueTeams, note } = sheet;
  const named = redTeams.length + blueTeams.length > 0;
  return {
    mode,
    level,
    number: String(matchNumber ?? ""),
    note,
    teams: named
      ? { red: teamFields(redTeams), blue: teamFields(blueTeams) }
      : undefined,
  };
}

/** The form for the sheet after this one: the same kind, and the next match. */
export function formAfter({
  mode,
  level,
  matchNumber,
}: SheetDetails): SheetForm {
  return {
    mode,
    level,
    number: String(
      matchNumberSchema.safeParse(matchNumber && matchNumber + 1).data ?? "",
    ),
    note: "",
  };
}

export function numberOf(text: string): number {
  const digits = text.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function teamsOf(
  form: SheetForm,
  lineup: readonly Match[],
): Record<Alliance, string[]> {
  const match =
    form.mode === "match"
      ? findLineupMatch(lineup, {
          level: form.level,
          matchNumber: numberOf(form.number),
        })
      : undefined;
  return (
    form.teams ?? { red: teamFields(match?.red), blue: teamFields(match?.blue) }
  );
}

/** The details to save, or the errors by field ("number", "note", "red0"…). */
export function readForm(
  form: SheetForm,
  lineup: readonly Match[],
): { details?: SheetDetails; errors: Record<string, string | undefined> } {
  const { mode, level, note } = form;
  const number =
    mode === "match"
      ? matchNumberSchema.safeParse(numberOf(form.number))
      : undefined;
  const errors: Record<string, string | undefined> = {
    number: number?.error?.issues[0]?.message,
    note: longText.safeParse(note).error?.issues[0]?.message,
  };
  const typed = teamsOf(form, lineup);
  const teams: Record<Alliance, number[]> = { red: [], blue: [] };
  for (const alliance of alliances)
    for (const [index, text] of typed[alliance].entries()) {
      if (!text.trim()) continue;
      const team = teamNumberSchema.safeParse(numberOf(text));
      if (!team.success)
        errors[alliance + index] = team.error.issues[0]?.message;
      else if ([...teams.red, ...teams.blue].includes(team.data))
        errors[alliance + index] = `Team ${team.data} is here twice.`;
      else teams[alliance].push(team.data);
    }
  if (Object.values(errors).some(Boolean)) return { errors };
  return {
    errors,
    details: {
      mode,
      level,
      matchNumber: number?.data,
      redTeams: teams.red,
      blueTeams: teams.blue,
      note,
    },
  };
}
