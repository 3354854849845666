import { ApiError } from "../../api/errors";
import { holdsMore, pull } from "./pull";
import type { Replica } from "../replica/replica";
import type { EngineDeps, QueueItem } from "../types";

const refusals = [400, 413, 415, 422];

/** Items of one lane go in order. Lanes don't hold each other up. A copy merges in any order. */
function laneOf(item: QueueItem): string {
  return item.kind === "photo" || item.write.copy
    ? item.key
    : `${item.name}/${item.id}`;
}

/** Sends one item. False if it stays in the queue. */
async function send(
  replica: Replica,
  deps: EngineDeps,
  item: QueueItem,
): Promise<boolean> {
  const { api, workspaceId } = deps;
  const { name, id } = item;
  const isCurrent = (): boolean => replica.queue.get(item.key) === item;
  let record;
  try {
    if (item.kind === "photo") await api.uploadPhoto(workspaceId, item.photoId);
    else record = await api.put(workspaceId, name, id, item.write);
    if (record && record.id !== id)
      throw new ApiError(
        422,
        "duplicate",
        "The team already has another record with this number or name.",
      );
  } catch (error) {
    if (!(error instanceof ApiError && refusals.includes(error.status)))
      throw error;
    await replica.inTurn(async () => {
      if (isCurrent())
        await replica.enqueue([{ ...item, problem: error.message }]);
    });
    return false;
  }

  // A reply that lacks something held here may come from a restored server. Only a pull can tell.
  const doubtful = record && holdsMore(replica, name, id, record);
  if (doubtful && (await pull(replica, deps)) === "recovered") return false;
  const copies = record && !doubtful ? [{ name, record }] : [];
  await replica.inTurn(async () => {
    await replica.storeCopies(copies);
    if (isCurrent()) await replica.dequeue([item]);
  });
  return true;
}

/**
 * Sends every queued item of one kind, and throws if any failed for a reason that may pass.
 * Lanes in `stalled` go last, so that an item which always times out can't starve the others.
 * It starts none after `forMs`, and then says so.
 */
export async function push(
  replica: Replica,
  deps: EngineDeps,
  kind: QueueItem["kind"],
  stalled: Set<string>,
  forMs = Infinity,
): Promise<"done" | "outOfTime"> {
  const until = deps.now() + forMs;
  const ranks = new Map([...stalled].map((lane, index) => [lane, index + 1]));
  const rank = (item: QueueItem): number => ranks.get(laneOf(item)) ?? 0;
  const items = replica.queue
    .inOrder()
    .filter((item) => item.kind === kind)
    .sort((a, b) => rank(a) - rank(b));
  const blocked = new Set<string>();
  // Showing progress costs time in proportion to the data, so a long queue shows it in steps.
  const step = Math.ceil(items.length / 50);
  let failure: unknown;
  let serverErrors = 0;
  for (const [index, item] of items.entries()) {
    const lane = laneOf(item);
    if (item.problem !== undefined) blocked.add(lane);
    if (blocked.has(lane) || replica.queue.get(item.key) !== item) continue;
    stalled.delete(lane);
    try {
      if (!(await send(replica, deps, item))) blocked.add(lane);
    } catch (error) {
      stalled.add(lane);
      blocked.add(lane);
      failure = error;
      if (
        !(error instanceof ApiError && error.status >= 500) ||
        ++serverErrors === 3
      )
        break;
    }
    if (deps.now() >= until) break;
    if (index % step === 0) replica.publish();
  }
  replica.publish();
  if (failure) throw failure;
  return deps.now() >= until ? "outOfTime" : "done";
}
