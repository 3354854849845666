import type { NewWorkspace, Workspace } from "@toolbox/rules/api";
import {
  createWorkspace,
  listWorkspaces,
  patchWorkspace,
} from "../../api/workspaces";
import { useAccount } from "../../storage/account";

/** Creates the team's workspace, unless an earlier try did so and its reply was lost. Each try passes the same `id`. */
export async function createOnce(
  id: string,
  team: Omit<NewWorkspace, "id">,
): Promise<Workspace> {
  const isThisTeam = ({ ownerId, teamNumber, teamName }: Workspace): boolean =>
    ownerId === useAccount.getState().user?.id &&
    teamNumber === team.teamNumber &&
    teamName === team.teamName;
  // The list finds a try from before the app was restarted, which had another id.
  const workspace =
    (await listWorkspaces()).find(isThisTeam) ??
    (await createWorkspace({ id, ...team }));
  // The form may have been corrected between two tries.
  return isThisTeam(workspace) ? workspace : patchWorkspace(id, team);
}
