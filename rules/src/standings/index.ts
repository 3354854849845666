export { fullerResult, sameTotals } from "../records/results";
export { scoreWithoutFouls } from "./figures";
export * from "./gaps";
export * from "./postedOrder";
export * from "./projector";
export * from "./qualifications";
export * from "./results";
export * from "./standings";
export type { StandingsOptions, WinsAndLosses } from "./totals";
