import { v5 } from "uuid";
import type { Match } from "./match";
import { matchLabel } from "./matches";

// Natural keys give these ids, so two offline phones that add the same thing make one record.
// Only a team scout's depends on the workspace: the others hold when records move to another.

const namespace = "5d1c0f0e-7b5a-4c39-9a57-3e8f6b2d41c7";

function idFrom(...parts: (string | number)[]): string {
  return v5(new TextEncoder().encode(parts.join("/")), namespace);
}

export function teamScoutId(workspaceId: string, teamNumber: number): string {
  return v5(String(teamNumber), workspaceId);
}

/** The id of a new competition. It keeps it through a change of name or date. */
export function competitionId(
  seasonId: string,
  name: string,
  date: string,
): string {
  return idFrom(seasonId, comparableName(name), date);
}

/** A name without the differences of case and spacing that two people's typing has. */
export function comparableName(name: string): string {
  return name.normalize("NFKC").trim().toLowerCase().replace(/\s+/g, " ");
}

export function matchId(
  competitionId: string,
  { level, number, play }: Pick<Match, "level" | "number" | "play">,
): string {
  return idFrom(
    competitionId,
    matchLabel({ level, matchNumber: number, play }),
  );
}

/** With no competition, a pick belongs to its season. */
export function pickId(pick: {
  seasonId: string;
  competitionId?: string;
  teamNumber: number;
}): string {
  return idFrom(pick.competitionId ?? pick.seasonId, pick.teamNumber);
}
