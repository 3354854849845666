import {
  markup,
  printedPage,
  printedTable,
  shortened,
  type Markup,
} from "@toolbox/rules/print";
import { dotted } from "../matches";
import { isFree, remarksOn } from "./candidates";
import { widthOf } from "./columns";
import { shownColumns, type PickListState } from "./usePickList";

/** What both A4 and Letter leave for the rows, in points. */
const room = { width: 527, height: 640 };
/** In ems. */
const leastNotesWidth = 15;
const cellGap = 0.6;
const lineHeight = 1.15;
/** A row's rule and padding. */
const rowEdge = 1.5;
/** Any more could not be read on one sheet. */
const most = { teams: 70, columns: 6, points: 11 };

/** The shortlist and then the other teams as they show, on one printed page. */
export function pickListPage(list: PickListState): string {
  const { figures, shortlist, ranked = [], order, filterTexts } = list;
  const all = [...new Set([...shortlist, ...ranked])];
  const teams = all.slice(0, most.teams);
  const columns = [
    ...new Set([...shownColumns(list), ...(order ? [order] : [])]),
  ].slice(0, most.columns);
  const perRow = room.height / Math.max(1, teams.length) - rowEdge;
  const widths = [
    1.4,
    3.6,
    11,
    ...columns.map((column) => widthOf(column) / 12),
  ];
  const across = widths.reduce(
    (sum, width) => sum + width + cellGap,
    leastNotesWidth,
  );
  const largest = Math.min(most.points, room.width / across);
  // Two lines in a smaller type hold more of a note than one in a large type.
  const lines = perRow / (2 * lineHeight) >= Math.min(9, largest) ? 2 : 1;
  const points = Math.min(largest, perRow / (lines * lineHeight));
  const cell = (text: string): Markup => markup`<div>${text}</div>`;
  const rows = teams.map((candidate) => {
    const { team, name, isOurs } = candidate;
    return [
      shortlist.indexOf(candidate) + 1 || undefined,
      isFree(candidate) || isOurs
        ? markup`<b>${team}</b>`
        : markup`<s>${team}</s>`,
      cell(name),
      ...columns.map((column) => cell(column.text(team))),
      cell(isOurs ? "Our team" : remarksOn(candidate)),
    ];
  });
  const headings = columns.map(({ label, heading }) => heading ?? label);
  return printedPage({
    title: "Pick list",
    subtitle: shortened(
      dotted(
        shortened(figures.contents.competition?.name ?? "", 40),
        `${shortlist.length > 0 ? "Shortlist, then by" : "By"} ${order?.label.toLowerCase() ?? "number"}`,
        all.length > teams.length && `First ${teams.length} of ${all.length}`,
        ...filterTexts,
      ),
      130,
    ),
    points: Math.floor(points * 10) / 10,
    body: markup`<style>
table { table-layout: fixed; line-height: ${lineHeight} }
th { vertical-align: bottom }
${widths.map((width, at) => markup`th:nth-child(${at + 1}) { width: ${width}em }`)}
td { padding-block: 0.3pt; height: ${Math.min(24, Math.floor(perRow))}pt; vertical-align: middle }
table div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: ${lines}; overflow: hidden; overflow-wrap: anywhere }
table th div { -webkit-line-clamp: 3; font-size: 0.9em }
</style>${printedTable(["#", "Team", "Name", ...headings, "Notes"].map(cell), rows)}`,
  });
}
