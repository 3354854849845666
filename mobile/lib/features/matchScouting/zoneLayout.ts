import { recordables, type Recordable } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";

/** For a right hand, from the top and from the left. A left hand's is its mirror image. */
type ZoneLayout = {
  /** Low rows of the rare actions. */
  far: Recordable[][];
  near: Recordable[][];
  /** The most frequent actions, in a column at each side. The first of them is at the right. */
  thumbs: [Recordable[], Recordable[]];
};

function intoRows(actions: Recordable[], most: number): Recordable[][] {
  const total = actions.reduce((sum, { maxCount }) => sum + maxCount, 0);
  const even = Math.ceil(total / Math.ceil(total / most));
  const rows: Recordable[][] = [];
  let used = Infinity;
  for (const action of actions) {
    if (used + action.maxCount > even) {
      rows.push([]);
      used = 0;
    }
    rows.at(-1)?.push(action);
    used += action.maxCount;
  }
  return rows;
}

/** A zone's share of its row: more for what is tapped often, and among rare actions for a long name. */
export function widthOf({
  zone,
  role,
  limit,
  label,
  maxCount,
}: Recordable): number {
  if (zone === "far")
    return maxCount * Math.min(Math.max(label.length, 10), 15);
  if (zone === "near") return maxCount * (limit ? 2 : 3);
  return role === "missed" ? 2 : 3;
}

/** It depends on the season and the orientation alone, so no zone moves during a match. */
export function zoneLayout(season: Season, landscape: boolean): ZoneLayout {
  const hasStop = season.actions.some(({ role }) => role === "stopped");
  // "Moving again" takes the place of "Stopped" while the robot stands still.
  const shown = recordables(season).filter(
    ({ role }) => !(hasStop && role === "resumed"),
  );
  const inZone = (zone: Recordable["zone"]): Recordable[] =>
    shown.filter((action) => action.zone === zone);
  const thumb = inZone("thumb");
  const column = (side: number): Recordable[] =>
    thumb.filter((_, index) => index % 2 === side).reverse();
  const across = landscape ? 8 : 4;
  const between = landscape && thumb.length > 0 ? 2 : across;
  return {
    far: intoRows(inZone("far"), across),
    near: intoRows(inZone("near").reverse(), between),
    thumbs: [column(1), column(0)],
  };
}
