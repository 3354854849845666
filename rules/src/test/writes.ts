import { applyWrite, writeForChange } from "../merge";
import { collectionNames } from "../records";
import { defaultSeasonId, shippedSeasons } from "../season";

export const workspaceId = "7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b11";
export const at = (second) =>
  new Date(Date.UTC(2027, 0, 9, 12, 0, second)).toISOString();

/** Sends a write over the wire to one record. */
export function send(name, stored, write, context = {}) {
  return applyWrite(name, stored, JSON.parse(JSON.stringify(write)), {
    id: stored?.id ?? write.id ?? workspaceId,
    workspaceId,
    userId: "ana",
    seasonId: defaultSeasonId,
    findSeason: (id) => shippedSeasons().find((season) => season.id === id),
    ...context,
  });
}

/** The record after each write in turn. */
export function afterWrites(name, stored, writes, context = {}) {
  return writes.reduce((record, write) => {
    const result = send(name, record, write, context);
    if (!("changed" in result))
      throw new Error(result.message ?? result.outcome);
    return result.record;
  }, stored);
}

/** A workspace's records, which take edits as the app saves them. */
export function emptyWorkspace() {
  let second = 0;
  const workspace = {
    held: Object.fromEntries(collectionNames.map((name) => [name, new Map()])),
    now: () => at(second + 1),
    save(edits) {
      for (const { name, id, change, seen, seasonId } of [edits].flat()) {
        const stored = workspace.held[name].get(id);
        const write = writeForChange(
          name,
          seen ?? stored,
          change,
          at(++second),
        );
        const record = afterWrites(name, stored, [{ seasonId, ...write }], {
          id,
        });
        workspace.held = {
          ...workspace.held,
          [name]: new Map(workspace.held[name]).set(id, record),
        };
      }
    },
  };
  return workspace;
}
