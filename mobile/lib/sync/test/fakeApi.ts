import { randomUUID } from "node:crypto";
import { applyWrite, isTooFarAhead, recordFormat } from "@toolbox/rules/merge";
import { limits, photosOf } from "@toolbox/rules/records";
import { defaultSeasonId, shippedSeasons } from "@toolbox/rules/season";
import { ApiError } from "../../api/errors";

export const findSeason = (id) =>
  shippedSeasons().find((season) => season.id === id);
const overWire = (value) => JSON.parse(JSON.stringify(value));

/** One workspace's sync endpoints, in memory. Each user's client has its own switches. A `newer` one takes any collection, field and option. */
export function fakeServer({
  now = Date.now,
  pageSize = limits.pageSize,
  newer = false,
} = {}) {
  const workspace = {
    id: "7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b11",
    teamNumber: 4321,
    teamName: "Gears",
    joinCode: "ACDEFG",
    ownerId: randomUUID(),
    seasonId: defaultSeasonId,
    createdAt: new Date(now()).toISOString(),
  };
  let [photos, members] = [new Set(), new Set()];
  let rows = new Map();
  let [stamp, epoch, deleted] = [0, 0, false];

  function put(userId, name, id, write) {
    const stored = rows.get(`${name}/${id}`)?.record;
    const context = {
      id,
      userId,
      workspaceId: workspace.id,
      seasonId: workspace.seasonId,
      findSeason,
      keepUnknown: newer,
    };
    const result = applyWrite(name, stored, write, context);
    if (result.outcome === "refused")
      throw new ApiError(result.status, result.code, result.message);
    if (result.outcome === "wrongId")
      return (
        rows.get(`${name}/${result.naturalId}`)?.record ??
        put(userId, name, result.naturalId, write)
      );
    if (!result.changed) return stored;
    if (isTooFarAhead(result.record, now()))
      throw new ApiError(422, "clock_ahead", "Check this device's date.");
    stamp = Math.max(stamp + 1, now());
    const record = {
      ...result.record,
      syncedAt: new Date(stamp).toISOString(),
    };
    rows.set(`${name}/${id}`, { name, record });
    return record;
  }

  function changes(since = "") {
    const later = [...rows.values()]
      .filter(({ record }) => record.syncedAt > since)
      .sort((a, b) => (a.record.syncedAt < b.record.syncedAt ? -1 : 1));
    const items = {};
    for (const { name, record } of later.slice(0, pageSize))
      (items[name] ??= []).push(record);
    const more = later.length > pageSize;
    const missing = (items["team-scouts"] ?? [])
      .flatMap(photosOf)
      .filter((id) => !photos.has(id));
    return {
      items,
      missingPhotos: missing.length > 0 ? missing : undefined,
      more,
      left: more ? later.length - pageSize : undefined,
      cursor: more
        ? later[pageSize - 1].record.syncedAt
        : new Date(stamp).toISOString(),
      epoch: String(epoch),
      serverTime: new Date(now()).toISOString(),
      recordFormat,
      seasonsVersion: "1",
      workspace,
    };
  }

  function client(userId) {
    /** `refuse(name, id)` may return an ApiError to answer with. */
    const switches = { delayMs: 0, offline: false, refuse: undefined };
    async function serve(handle, name?, id?) {
      if (switches.delayMs)
        await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
      if (switches.offline) throw new ApiError(0, "unreachable", "Offline.");
      if (deleted)
        throw new ApiError(410, "workspace_deleted", "Deleted.", String(epoch));
      if (!members.has(userId))
        throw new ApiError(403, "not_member", "Not a member.", String(epoch));
      const refusal = switches.refuse?.(name, id);
      if (refusal) throw refusal;
      return overWire(handle());
    }
    return {
      switches,
      put: (_, name, id, write) =>
        serve(() => put(userId, name, id, overWire(write)), name, id),
      changes: (_, since) => serve(() => changes(since)),
      uploadPhoto: (_, photoId) =>
        serve(() => photos.add(photoId), "media", photoId),
      downloadPhoto: (photoId) =>
        serve(() => {
          if (photos.has(photoId)) return null;
          throw new ApiError(404, "not_found", "No such photo.");
        }),
    };
  }

  function stranger() {
    const userId = randomUUID();
    return { userId, api: client(userId) };
  }

  return {
    workspace,
    newer,
    client,
    stranger,
    admit: (userId) => members.add(userId),
    join() {
      const member = stranger();
      members.add(member.userId);
      return member;
    },
    photos: () => [...photos],
    switchSeason: (seasonId) => (workspace.seasonId = seasonId),
    removeMember: (userId) => members.delete(userId),
    deleteWorkspace: () => (deleted = true),
    records: () => [...rows.values()].map(({ record }) => record),
    /** Takes a backup, and returns the function that restores it. */
    backUp() {
      const backup = structuredClone({ rows, photos, members, deleted });
      return () => {
        ({ rows, photos, members, deleted } = structuredClone(backup));
        epoch += 1;
      };
    },
  };
}
