import { v5 } from "uuid";

// Natural keys give these ids, so two offline phones that add the same thing make one record.

export function teamScoutId(workspaceId: string, teamNumber: number): string {
  return v5(String(teamNumber), workspaceId);
}

export function competitionId(
  workspaceId: string,
  seasonId: string,
  name: string,
): string {
  const normalised = name
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ");
  return v5(new TextEncoder().encode(`${seasonId}/${normalised}`), workspaceId);
}
