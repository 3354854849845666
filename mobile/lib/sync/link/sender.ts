import { ApiError } from "../../api/errors";
import type { ServedRecord } from "../../api/served";
import { isReceived, isTeamCopy } from "../replica/queue";
import type { Replica } from "../replica/replica";
import type { QueueItem, SyncApi } from "../types";
import { updateNeeded } from "./guards";
import { holdsMore } from "./recover";

const refusals = [400, 413, 415, 422];
const mostErrorsPerRun = 3;
const progressMs = 500;

/** Items of one lane go in order. Lanes don't hold each other up. A copy merges in any order. */
function laneOf(item: QueueItem): string {
  return item.kind === "photo" || isTeamCopy(item)
    ? item.key
    : `${item.name}/${item.id}`;
}

/** Sends the queue to the server. */
export class Sender {
  private readonly replica: Replica;
  private readonly api: SyncApi;
  /** Lanes whose last send failed, oldest first. They go last, so that one which always fails can't starve the others. */
  private readonly stalled = new Set<string>();
  /** Items that the server took, but whose reply only a pull can vouch for. Each has the epoch it was sent in. */
  private readonly delivered = new Map<QueueItem, string | undefined>();
  /** Items that were already queued when a pull began that has since ended. */
  private readonly pulledSince = new WeakSet<QueueItem>();
  private showing: ReturnType<typeof setTimeout> | undefined;

  constructor(replica: Replica, api: SyncApi) {
    this.replica = replica;
    this.api = api;
  }

  hasDelivered(item: QueueItem): boolean {
    return this.delivered.has(item);
  }

  /** Call it as a pull begins, and its result once that pull has fetched everything. */
  beforePull(): () => Promise<void> {
    const { queue } = this.replica.store.getState();
    const delivered = [...this.delivered.keys()];
    return async () => {
      for (const item of queue) this.pulledSince.add(item);
      await this.finish(
        delivered.filter(
          (item) => this.awaitsPull(item) || this.serverHas(item),
        ),
      );
      for (const item of delivered) this.delivered.delete(item);
    };
  }

  /** Sends every item of one kind that can go, and throws if any failed for a reason that may pass. */
  async sendAll(kind: QueueItem["kind"]): Promise<void> {
    const { replica, stalled } = this;
    const blocked = new Set<string>();
    let failure: unknown;
    let errors = 0;
    let planned: number | undefined;
    // A save that is made meanwhile starts a new plan, so that it needn't wait behind a long hand-over.
    while (planned !== replica.queue.lastOrder && errors < mostErrorsPerRun) {
      planned = replica.queue.lastOrder;
      const items = await this.plan(kind);
      for (const item of items) {
        const lane = laneOf(item);
        if (item.problem !== undefined) blocked.add(lane);
        if (blocked.has(lane) || !this.isQueued(item)) continue;
        const failedBefore = stalled.delete(lane);
        try {
          if (!(await this.send(item))) blocked.add(lane);
        } catch (error) {
          stalled.add(lane);
          blocked.add(lane);
          failure = error;
          const status = error instanceof ApiError ? error.status : 0;
          if (status === updateNeeded) errors += Number(failedBefore);
          else errors += status >= 500 ? 1 : mostErrorsPerRun;
        }
        if (errors >= mostErrorsPerRun || planned !== replica.queue.lastOrder)
          break;
        this.showSoon();
      }
      this.showNow();
    }
    if (failure) throw failure;
  }

  /** Showing the queue redraws screens, so it isn't done for each item. */
  private showSoon(): void {
    this.showing ??= setTimeout(() => this.showNow(), progressMs);
  }

  private showNow(): void {
    clearTimeout(this.showing);
    this.showing = undefined;
    this.replica.publish();
  }

  /** The items that can go now, in the order of sending. Received records that the server has are dropped. */
  private async plan(kind: QueueItem["kind"]): Promise<QueueItem[]> {
    const { queue, position } = this.replica;
    if (position.ended) return [];
    const items = queue
      .inOrder()
      .filter((item) => item.kind === kind && !this.awaitsPull(item));
    await this.finish(
      items.filter(
        (item) =>
          isReceived(item) &&
          this.pulledSince.has(item) &&
          this.serverHas(item),
      ),
    );
    const writesBeside = ({ name, id }: QueueItem): QueueItem[] =>
      queue.writesOf(name, id);
    // A received record that the user has gone on to edit is needed for that edit, which must not wait.
    const canWait = (item: QueueItem): boolean =>
      isReceived(item) &&
      writesBeside(item).every(
        (other) => isTeamCopy(other) || other.key < item.key,
      );
    const isReady = (item: QueueItem): boolean =>
      item.kind === "photo"
        ? writesBeside(item).every(
            (write) =>
              write.key > item.key ||
              isTeamCopy(write) ||
              this.hasDelivered(write),
          )
        : !canWait(item) || this.pulledSince.has(item);
    const ranks = new Map(
      [...this.stalled].map((lane, index) => [lane, index + 2]),
    );
    const rank = (item: QueueItem): number =>
      ranks.get(laneOf(item)) ?? Number(canWait(item));
    return items.filter(isReady).sort((a, b) => rank(a) - rank(b));
  }

  /** Sends one item. False if the server refused it. */
  private async send(item: QueueItem): Promise<boolean> {
    const { replica, api } = this;
    const { workspaceId } = replica.deps;
    const { epoch } = replica.position;
    try {
      if (item.kind === "photo") {
        await api.uploadPhoto(workspaceId, item.photoId);
        await this.finish([item]);
        return true;
      }
      const reply = await api.put(workspaceId, item.name, item.id, item.write);
      if (reply.id !== item.id)
        throw new ApiError(
          422,
          "duplicate",
          "The team already has another record with this number or name.",
        );
      await replica.inTurn(() => this.takeReply(item, reply, epoch));
      return true;
    } catch (error) {
      if (!(error instanceof ApiError && refusals.includes(error.status)))
        throw error;
      await replica.inTurn(async () => {
        if (this.isQueued(item))
          await replica.storeSynced({
            enqueue: [{ ...item, problem: error.message }],
          });
      });
      return false;
    }
  }

  /**
   * A reply doesn't name its epoch. Before the first pull none is known, and a reply that lacks
   * something held here may come from a restored server. Then the item stays until a pull has told.
   */
  private async takeReply(
    item: QueueItem,
    record: ServedRecord,
    epoch: string | undefined,
  ): Promise<void> {
    const { replica } = this;
    const copy = { name: item.name, record };
    if (
      epoch === undefined ||
      epoch !== replica.position.epoch ||
      holdsMore(replica, copy)
    )
      this.delivered.set(item, epoch);
    else
      await replica.storeSynced({
        copies: [copy],
        dequeue: this.isQueued(item) ? [item] : [],
      });
  }

  /** In any other epoch, the server that took the item may not be the one that answers now. */
  private awaitsPull(item: QueueItem): boolean {
    return (
      this.hasDelivered(item) &&
      this.delivered.get(item) === this.replica.position.epoch
    );
  }

  /** Whether the server's copy already holds every change in the item. */
  private serverHas(item: QueueItem): boolean {
    const copy = this.replica.copies.get(item.name, item.id);
    if (!copy || item.kind !== "write") return false;
    const result = this.replica.apply(
      item.name,
      item.id,
      copy,
      item.write,
      true,
    );
    return "changed" in result && !result.changed;
  }

  /** False once it has been sent by another tab, discarded or rewritten. */
  private isQueued(item: QueueItem): boolean {
    return this.replica.queue.get(item.key) === item;
  }

  private async finish(items: QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.replica.inTurn(async () => {
      await this.replica.storeSynced({
        dequeue: items.filter((item) => this.isQueued(item)),
      });
      this.replica.publish();
    });
  }
}
