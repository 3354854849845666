import { intoWorkspace, type Invitation } from "@toolbox/rules/handover";
import { useAccount } from "../../storage/account";
import { usePhone } from "../../storage/phone";
import { findSeason } from "../../storage/seasons";
import { isCaptain } from "../../workspace/identity";
import {
  changeWorkspace,
  scoutAs,
  startOnPhone,
} from "../../workspace/phoneWorkspaces";
import { openOnPhone, useSession, type Session } from "../../workspace/session";

/**
 * Opens the team's workspace on this phone, with no server. A second invitation to it brings the
 * team's details and its competition up to date.
 */
export async function joinOnPhone(
  { sender, server, joinCode = "", competition }: Invitation,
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
  if (!known) return startOnPhone({ ...sender, joinCode }, { server, fill });
  await openOnPhone(known);
  const { open } = useSession.getState();
  if (open?.owner !== known.owner || isCaptain(open)) return;
  await changeWorkspace(open, { ...sender, joinCode });
  await fill(open);
}

/** Has Sign up and Workspace choice fill in the server's address and the join code. */
export async function rememberInvitation({
  server,
  joinCode,
}: Invitation): Promise<void> {
  await useAccount.update({ invitation: { server, joinCode } });
}
