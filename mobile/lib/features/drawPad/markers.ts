import {
  stationKey,
  stations,
  teamAt,
  type Station,
} from "@toolbox/rules/lineup";
import type { Match, RobotMarker } from "@toolbox/rules/records";
import { toPoint, type Point } from "./drawing";

/** A plan's markers, by station. */
export type Robots = Record<string, RobotMarker>;
export type Marker = {
  key: string;
  station: Station;
  team?: number;
  at: Point;
};

/** A robot's width, as a share of the field's. */
export const ROBOT_SHARE = 1 / 8;

function byItsWall({ alliance, position }: Station): Point {
  // A drag from the very edge of a phone's screen would be taken for Back.
  const fromWall = ROBOT_SHARE;
  return [
    alliance === "red" ? fromWall : 1 - fromWall,
    position === 1 ? 0.425 : 0.575,
  ];
}

export function markersOf(robots: Robots = {}): Marker[] {
  return stations.flatMap((station) => {
    const key = stationKey(station);
    const robot = robots[key];
    return robot
      ? { key, station, team: robot.team, at: robot.at ?? byItsWall(station) }
      : [];
  });
}

/** All four robots with these teams. Those that are on the field already stay where they are. */
export function withTeams(
  robots: Robots | undefined,
  teamOf: (station: Station) => number | undefined,
): Robots {
  return Object.fromEntries(
    stations.map((station) => {
      const [key, team] = [stationKey(station), teamOf(station)];
      const at = robots?.[key]?.at ?? byItsWall(station);
      return [key, team ? { team, at } : { at }];
    }),
  );
}

/** A station's team. Of a playoff alliance of three, ours is one of the two on the field. */
export function teamOnField(
  match: Match,
  station: Station,
  ourTeam: number,
): number | undefined {
  const weAreThird = match[station.alliance].indexOf(ourTeam) >= 2;
  return weAreThird && station.position === 2
    ? ourTeam
    : teamAt(match, station);
}

/** The uppermost marker under a point. `size` is a marker's, as a share of the field. */
export function markerUnder(
  markers: readonly Marker[],
  [x, y]: Point,
  size: number,
): Marker | undefined {
  return markers
    .filter(
      ({ at }) =>
        Math.max(Math.abs(at[0] - x), Math.abs(at[1] - y)) <= size / 2,
    )
    .at(-1);
}

/** A marker's place after a move. It stops at the walls. */
export function movedBy(
  at: Point,
  { from, to }: { from: Point; to: Point },
): Point {
  const half = ROBOT_SHARE / 2;
  const moved = (axis: 0 | 1): number =>
    Math.min(1 - half, Math.max(half, at[axis] + to[axis] - from[axis]));
  return toPoint(moved(0), moved(1), 1);
}

/** "16464", or "R1" until it has a team. */
export function markerText({ team, station }: Marker): string {
  return String(
    team ?? station.alliance.charAt(0).toUpperCase() + station.position,
  );
}
