import type { Db, Tables, WorkspaceRow } from "../db/tables";
import { randomCode } from "../workspaces/joinCodes";

/** The tables that say who may open what, parents before children. */
export const accessTables = [
  "users",
  "deletedUsers",
  "sessions",
  "endedSessions",
  "workspaces",
  "deletedWorkspaces",
  "memberships",
] as const;

export type Access = {
  [Table in (typeof accessTables)[number]]: Tables[Table][];
};
type Team = { workspace: WorkspaceRow; members: Access["memberships"] };

export async function readAccess(db: Db): Promise<Access> {
  const access: Record<string, unknown> = {};
  for (const table of accessTables)
    access[table] = await db.selectFrom(table).selectAll().execute();
  return access as Access;
}

/** Of two rows with one key, the second stays. */
function by<Row, Key extends keyof Row>(
  key: Key,
  ...lists: Row[][]
): Map<Row[Key], Row> {
  return new Map(lists.flat().map((row) => [row[key], row]));
}

function newerAccounts(
  live: Access,
  backup: Access,
): Pick<Access, "users" | "deletedUsers" | "sessions" | "endedSessions"> {
  const deleted = by("id", backup.deletedUsers, live.deletedUsers);
  const remaining = ({ users }: Access): Access["users"] =>
    users.filter(({ id }) => !deleted.has(id));
  const users = by("id", remaining(backup));
  const emails = by("email", remaining(backup));
  const fromLive = new Set<string>();
  for (const user of remaining(live)) {
    const saved = users.get(user.id);
    // Anyone can sign up with a lost account's email, so the account that had it first gets it back.
    if (saved ? saved.changedAt > user.changedAt : emails.has(user.email))
      continue;
    users.set(user.id, user);
    fromLive.add(user.id);
  }
  const ended = by("tokenHash", backup.endedSessions, live.endedSessions);
  return {
    users: [...users.values()],
    deletedUsers: [...deleted.values()],
    sessions: [
      ...live.sessions.filter(({ userId }) => fromLive.has(userId)),
      ...backup.sessions.filter(
        ({ userId }) => users.has(userId) && !fromLive.has(userId),
      ),
    ].filter(({ tokenHash }) => !ended.has(tokenHash)),
    endedSessions: [...ended.values()],
  };
}

function teamsOf({ workspaces, memberships }: Access): Map<string, Team> {
  const teams = new Map<string, Team>(
    workspaces.map((workspace) => [workspace.id, { workspace, members: [] }]),
  );
  for (const member of [...memberships].sort((a, b) => a.joinedAt - b.joinedAt))
    teams.get(member.workspaceId)?.members.push(member);
  return teams;
}

/** A deleted workspace comes back for its last members, with a code that no earlier member knows. */
function undeleted(
  { workspace }: Team,
  { memberIds }: Tables["deletedWorkspaces"],
): Team {
  const [ownerId = workspace.ownerId, ...others] = memberIds?.split(",") ?? [];
  return {
    workspace: {
      ...workspace,
      ownerId,
      joinCode: randomCode(6),
      changedAt: Date.now(),
    },
    members: [ownerId, ...others].map((userId, place) => ({
      workspaceId: workspace.id,
      userId,
      joinedAt: workspace.createdAt + place,
    })),
  };
}

function newerTeam(live: Team, saved: Team): Team {
  const { createdAt, ownerId, changedAt, stamp, bytes } = saved.workspace;
  // Someone else who made a workspace under a lost one's id must not get its records.
  const sameTeam =
    live.workspace.createdAt === createdAt ||
    live.workspace.ownerId === ownerId;
  return sameTeam && live.workspace.changedAt >= changedAt
    ? { ...live, workspace: { ...live.workspace, stamp, bytes } }
    : saved;
}

function newerTeams(live: Access, backup: Access): Team[] {
  const teams = teamsOf(backup);
  for (const deletion of live.deletedWorkspaces) {
    const saved = teams.get(deletion.id);
    if (saved) teams.set(deletion.id, undeleted(saved, deletion));
  }
  const deleted = by("id", backup.deletedWorkspaces);
  for (const [id, team] of teamsOf(live)) {
    const saved = teams.get(id);
    if (saved) teams.set(id, newerTeam(team, saved));
    else if (team.workspace.changedAt >= (deleted.get(id)?.deletedAt ?? 0))
      teams.set(id, team);
  }
  return [...teams.values()];
}

/** Who may open what after a restore: for each account and each team, whichever side changed last. */
export function newerAccess(live: Access, backup: Access): Access {
  const accounts = newerAccounts(live, backup);
  const users = by("id", accounts.users);
  const deleted = by("id", backup.deletedWorkspaces, live.deletedWorkspaces);
  const byCode = new Map<string, WorkspaceRow>();
  const memberships: Access["memberships"] = [];
  for (const { workspace, members } of newerTeams(live, backup)) {
    const remaining = members.filter(({ userId }) => users.has(userId));
    const ownerId = users.has(workspace.ownerId)
      ? workspace.ownerId
      : remaining[0]?.userId;
    if (!ownerId) continue;
    let { joinCode } = workspace;
    while (byCode.has(joinCode)) joinCode = randomCode(6);
    byCode.set(joinCode, { ...workspace, ownerId, joinCode });
    memberships.push(...remaining);
    deleted.delete(workspace.id);
  }
  return {
    ...accounts,
    workspaces: [...byCode.values()],
    deletedWorkspaces: [...deleted.values()],
    memberships,
  };
}
