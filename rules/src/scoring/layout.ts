import {
  sections,
  type ScoringElement,
  type Season,
  type Section,
} from "../season";

export const sectionNames: Record<Section, string> = {
  auto: "Autonomous",
  teleop: "Tele-op",
  endgame: "End game",
  penalty: "Penalties",
};

export type SheetRow = { label: string; elements: ScoringElement[] };
export type SheetDrawer = { label: string; rows: SheetRow[] };
export type SheetSection = {
  section: Section;
  rows: SheetRow[];
  drawers: SheetDrawer[];
};

function grouped<Item>(items: Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items)
    groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return [...groups.values()];
}

function rowsOf(elements: ScoringElement[]): SheetRow[] {
  return grouped(elements, ({ row, key }) => (row ? `row ${row}` : key)).map(
    (group) => ({
      label: group[0]?.row ?? group[0]?.label ?? "",
      elements: group,
    }),
  );
}

/** A season's elements as the calculator draws them. A section with no elements is left out. */
export function sheetLayout(season: Season): SheetSection[] {
  return sections.flatMap((section) => {
    const elements = season.elements.filter(({ period }) => period === section);
    if (elements.length === 0) return [];
    const drawers = grouped(
      elements.filter(({ drawer }) => drawer),
      ({ drawer }) => drawer ?? "",
    ).map((group) => ({ label: group[0]?.drawer ?? "", rows: rowsOf(group) }));
    return {
      section,
      rows: rowsOf(elements.filter(({ drawer }) => !drawer)),
      drawers,
    };
  });
}

/** What an element is worth, as its control says it: "20 each", "3 pts", "5 / 10 pts". */
export function worthOf({ kind, points, awardedTo }: ScoringElement): string {
  const amount =
    typeof points === "number"
      ? String(points)
      : [...new Set(Object.values(points).slice(1))].join(" / ");
  if (awardedTo === "opponent") return `gives ${amount}`;
  return kind === "count"
    ? `${amount} each`
    : `${amount} ${amount === "1" ? "pt" : "pts"}`;
}

/** A choice's option labels, by index. */
export function optionsOf({ points }: ScoringElement): string[] {
  return typeof points === "number" ? [] : Object.keys(points);
}
