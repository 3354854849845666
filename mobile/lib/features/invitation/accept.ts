import { intoWorkspace, type Invitation } from "@toolbox/rules/handover";
import { serverUrl } from "../../api/client";
import { canChangeServer } from "../../device/serverAddress";
import { useAccount } from "../../storage/account";
import { usePhone } from "../../storage/phone";
import { findSeason } from "../../storage/seasons";
import { isCaptain } from "../../workspace/identity";
import {
  changeOnPhone,
  scoutAs,
  startOnPhone,
} from "../../workspace/phoneWorkspaces";
import { openOnPhone, useSession, type Session } from "../../workspace/session";

/**
 * Opens the team's workspace on this phone, with no server. A newer invitation to it brings the
 * team's details and its competition up to date.
 */
export async function joinOnPhone(
  { sender, server, joinCode = "", competition, madeAt = 0 }: Invitation,
  name: string,
): Promise<void> {
  if (!findSeason(sender.seasonId))
    throw new Error(
      "This phone lacks the team’s season. Ask them to show the whole competition in Hand over, and scan that instead.",
    );
  const records = intoWorkspace(
    { competitions: competition ? [competition] : [] },
    sender.id,
  );
  const fill = ({ engine }: Pick<Session, "engine">): Promise<unknown> =>
    engine.receive(records);
  await scoutAs({ linked: false }, name);
  const known = usePhone
    .getState()
    .workspaces.find(
      ({ workspace, origin }) => workspace.id === sender.id && !origin,
    );
  const invitedAt = Math.min(madeAt, Date.now());
  if (!known)
    return startOnPhone({ ...sender, joinCode }, { server, invitedAt, fill });
  await openOnPhone(known);
  const { open } = useSession.getState();
  if (open?.owner !== known.owner || isCaptain(open)) return;
  if (invitedAt >= (known.invitedAt ?? 0))
    // The work that is here stays meant for the server that was named first.
    await changeOnPhone(known.owner, {
      invitedAt,
      workspace: { ...known.workspace, ...sender, joinCode },
    });
  await fill(open);
}

/** Whether an account on this app can be on the invitation's server. Someone who is signed in stays on their own. */
export function canJoinWithAccount({ server, joinCode }: Invitation): boolean {
  const mayChoose = canChangeServer && !useAccount.getState().user;
  return joinCode !== undefined && (mayChoose || server === serverUrl());
}

/** Has Sign up and Workspace choice fill in the server's address and the join code. */
export async function rememberInvitation({
  server,
  joinCode,
}: Invitation): Promise<void> {
  await useAccount.update({ invitation: { server, joinCode } });
}
