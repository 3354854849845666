export { isJsonText, lineupTextLimit, type LineupProblem } from "./input";
export * from "./parseLineup";
export * from "./parseTeamList";
export type { ListedTeam } from "./teamRows";
