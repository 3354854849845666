import type { Workspace } from "@toolbox/rules/api";
import type { Session } from "./session";

/** "4321 Gears". A workspace that was started on the phone may have no number or name yet. */
export function workspaceTitle({
  teamNumber,
  teamName,
}: Pick<Workspace, "teamNumber" | "teamName">): string {
  return teamNumber ? `${teamNumber} ${teamName}`.trim() : "My team";
}

export function isCaptain({
  user,
  workspace,
}: Pick<Session, "user" | "workspace">): boolean {
  return workspace.ownerId === user.id;
}
