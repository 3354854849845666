import { recordables, type Recordable } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";

export type ZoneLayout = {
  /** The most frequent actions, the first of them nearest to the right thumb. */
  thumb: Recordable[];
  /** The rest from top to bottom, the easiest to reach last. */
  rows: Recordable[][];
};

/** How many buttons wide a zone is. */
function widthOf(action: Recordable): number {
  return action.maxCount;
}

function intoRows(actions: Recordable[], most: number): Recordable[][] {
  const total = actions.reduce((sum, action) => sum + widthOf(action), 0);
  const even = Math.ceil(total / Math.ceil(total / most));
  const rows: Recordable[][] = [];
  let used = Infinity;
  for (const action of actions) {
    if (used + widthOf(action) > even) {
      rows.push([]);
      used = 0;
    }
    rows.at(-1)?.push(action);
    used += widthOf(action);
  }
  return rows;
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
  const most = landscape && thumb.length === 0 ? 8 : 4;
  return {
    thumb,
    rows: [...intoRows(inZone("far"), most), ...intoRows(inZone("near"), most)],
  };
}
