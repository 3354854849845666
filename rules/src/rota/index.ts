export {
  crewKey,
  crewOf,
  drivingMatches,
  isSameName,
  scoutNamesIn,
} from "./crew";
export { jobOf, stationOfScout } from "./job";
export { planRota } from "./planRota";
export {
  rotaProblems,
  withScoutAt,
  type RotaProblem,
  type Scouts,
} from "./cells";
export { longestShift, shortestBreak } from "./shifts";
