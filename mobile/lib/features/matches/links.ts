/** Where a tap on a match's figures can lead. */
export type MatchLinks = {
  match(id: string): void;
  result(matchId: string): void;
  edit(matchId: string): void;
  team(team: number): void;
  entry(id: string): void;
  /** Without a team, the scout gets the suggested one. */
  scout(matchId: string, team?: number): void;
  sheet(id: string): void;
  plan(id: string): void;
  newPlan(matchId: string): void;
};
