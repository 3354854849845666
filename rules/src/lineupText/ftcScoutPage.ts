import { figureOf, type Figure } from "./cells";
import { layoutOf, stations } from "./header";
import { readLabel, type Label } from "./labels";
import type { Fault, FoundMatch, Reading } from "./reading";
import type { Row } from "./rows";
import { resultOfScore, takeScore } from "./scores";
import { takeWhen } from "./when";

const pageLabel = /^(?:[QMF]|SF\d)-\d+(?:\.\d)?$/;
const isNumber = (cell = ""): boolean => /^\d+\*?$/.test(cell);

/** After its name, a match has its score or its time, and then each team's number and name. */
function readMatch(label: Label, cells: string[]): FoundMatch | Fault {
  const twoTotals = cells.slice(0, 3).every((cell) => isNumber(cell));
  const firstTeam = twoTotals ? 2 : isNumber(cells[0]) ? 0 : 1;
  const teams: Figure[] = [];
  let numericNames = 0;
  for (let at = firstTeam; at + 1 < cells.length; at += 2) {
    const team = figureOf(cells[at] ?? "");
    if (!team) break;
    teams.push(team);
    if (isNumber(cells[at + 1])) numericNames++;
  }
  if (numericNames > 1 || (teams.length !== 4 && teams.length !== 6))
    return {
      fault:
        "This match doesn't list four or six teams, so it isn't clear who is red.",
    };
  const { score, rest } = takeScore(cells.slice(0, firstTeam).join("-"));
  return {
    ...takeWhen(rest),
    ...resultOfScore(score),
    label,
    red: teams.slice(0, teams.length / 2),
    blue: teams.slice(teams.length / 2),
  };
}

/** Reads a copy of FTCScout's table of matches, or gives nothing if the text is laid out otherwise. */
export function readFtcScoutPage(rows: readonly Row[]): Reading[] | undefined {
  const headings: string[] = [];
  const blocks: { line: number; label: Label; cells: string[] }[] = [];
  for (const { line, cells } of rows) {
    const text = cells.join("");
    const label = pageLabel.test(text) && readLabel(text);
    if (label) blocks.push({ line, label, cells: [] });
    else
      for (const cell of cells.filter(Boolean))
        (blocks[blocks.length - 1]?.cells ?? headings).push(cell);
  }
  const layout = layoutOf(headings.filter((cell) => !/\d\d/.test(cell)));
  if (layout?.totals === "after") return undefined;
  if (layout && layout.order.join() !== stations.join()) return undefined;
  const readings = blocks.map(({ line, label, cells }) => ({
    line,
    ...readMatch(label, cells),
  }));
  const faults = readings.filter((reading) => "fault" in reading);
  return faults.length * 2 < readings.length ? readings : undefined;
}
