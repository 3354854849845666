export { isJsonText, lineupTextLimit, type LineupProblem } from "./input";
export * from "./parseLineup";
export * from "./parseTeamList";
export type { LineupOptions } from "./reading";
export type { ListedTeam } from "./teamRows";
