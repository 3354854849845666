export {
  crewKey,
  crewOf,
  drivingMatches,
  isSameName,
  scoutNamesIn,
} from "./crew";
export { jobOf, stationOfScout, type Job } from "./job";
export { planRota, type RotaInput } from "./planRota";
export {
  rotaProblems,
  withScoutAt,
  type RotaProblem,
  type Scouts,
} from "./cells";
export { longestShift, shortestBreak } from "./shifts";
