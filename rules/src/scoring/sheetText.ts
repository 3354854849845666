import type { ScoreSheet } from "../records";
import { matchLabel } from "../records/matches";
import type { Season } from "../season";
import { allianceNames } from "./edits";
import { sectionNames } from "./layout";
import { sheetOutcomeText, type PlayedColumns } from "./ranking";
import { scoreMatch, type Columns } from "./score";

type Named = Pick<ScoreSheet, "mode" | "level" | "matchNumber" | "play">;
export type BreakdownLine = { label: string; red: number; blue: number };

export function sheetTitle({ mode, level, matchNumber, play }: Named): string {
  if (mode === "practice") return "Practice run";
  return matchNumber
    ? `Match ${matchLabel({ level, matchNumber, play })}`
    : "Match";
}

export function breakdownOf(season: Season, columns: Columns): BreakdownLine[] {
  const { red, blue } = scoreMatch(season, columns);
  const lines = [
    [sectionNames.auto, "auto"],
    [sectionNames.teleop, "teleop"],
    [sectionNames.endgame, "endgame"],
    ["Without fouls", "own"],
    ["Foul points received", "received"],
    ["Total", "total"],
  ] as const;
  return lines.map(([label, part]) => ({
    label,
    red: red[part],
    blue: blue[part],
  }));
}

/** A sheet as plain text for a chat. */
export function sheetText(
  season: Season,
  sheet: Named &
    PlayedColumns & { redTeams: number[]; blueTeams: number[]; note: string },
): string {
  const score = scoreMatch(season, sheet);
  const sides = (["red", "blue"] as const).map((alliance) => {
    const teams = sheet[`${alliance}Teams`].join(", ");
    return `${allianceNames[alliance]}${teams && ` (${teams})`} ${score[alliance].total}`;
  });
  return [
    `${season.name} · ${sheetTitle(sheet)}`,
    sides.join(" – "),
    sheetOutcomeText(season, sheet),
    ...breakdownOf(season, sheet).map(
      ({ label, red, blue }) => `${label}: ${red}–${blue}`,
    ),
    sheet.note,
  ]
    .filter(Boolean)
    .join("\n");
}
