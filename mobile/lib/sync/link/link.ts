import { ApiError } from "../../api/errors";
import { endAccess } from "../replica/endAccess";
import type { Replica } from "../replica/replica";
import type { Ended, Engine, LinkDeps, Position, QueueItem } from "../types";
import { unlessOutdated, untilClosed } from "./guards";
import { backoffMs, createLoop } from "./loop";
import { fetchCompetitionPhotos } from "./photos";
import { pull } from "./pull";
import { Sender } from "./sender";

const pollMs = 5000;

export type Link = Pick<Engine, "sync" | "setActive" | "close"> & {
  /** Sends what is queued, if active. */
  sendSoon(): void;
  /** Sends the queued records now. Never rejects. */
  sendRecords(): Promise<unknown>;
  hasDelivered(item: QueueItem): boolean;
};

function endedBy(error: unknown, { epoch }: Position): Ended | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const { status, code } = error;
  if (
    (status === 403 && code === "not_member") ||
    (status === 410 && code === "workspace_deleted")
  )
    // Anyone who knows a lost workspace's id can make one with that id and delete it, so that proves nothing either.
    return epoch && error.epoch && epoch !== error.epoch
      ? "membership_lost"
      : code;
  return undefined;
}

/**
 * Keeps a replica in step with a server. Records out, records in, photos out and photos in each
 * have a loop of their own, so that on a weak signal none waits for another.
 */
export function createLink(
  replica: Replica,
  given: LinkDeps,
  load: () => Promise<void>,
): Link {
  let active = false;
  let closed = false;
  let signedOut = false;
  /** The ending that this link has already cleared up after. */
  let handledEnding: Ended | undefined;
  let recordsAtLastFetch: unknown;
  const failures: Partial<Record<"pull" | QueueItem["kind"], ApiError>> = {};
  const state = replica.store.getState;
  const deps: LinkDeps = {
    ...given,
    api: unlessOutdated(
      untilClosed(given.api, () => closed),
      () => replica.position.cursor !== undefined,
    ),
    onChanges(page) {
      handledEnding = undefined;
      showReachable();
      sending.nudge();
      given.onChanges(page);
    },
  };
  const sender = new Sender(replica, deps.api);

  function showFailure(): void {
    replica.show({
      failure: failures.pull ?? failures.write ?? failures.photo,
    });
  }

  function showReachable(): void {
    delete failures.pull;
    if (state().reachable === false) {
      // Sends that failed for want of a signal need not wait out their backoff.
      delete failures.write;
      delete failures.photo;
      for (const loop of [sending, uploading, fetching]) loop.restart();
    }
    replica.show({ reachable: true });
    showFailure();
  }

  /** Runs a job, shows how it went, and says whether it worked. */
  async function attempt(
    kind: keyof typeof failures,
    job: () => Promise<void>,
  ): Promise<boolean> {
    if (closed) return false;
    try {
      await load();
      await job();
      delete failures[kind];
      return true;
    } catch (error) {
      if (closed) return false;
      const failure =
        error instanceof ApiError
          ? error
          : new ApiError(0, "failed", String(error));
      failures[kind] = failure;
      if (failure.status === 401 && !signedOut) {
        signedOut = true;
        setActive(false);
        deps.onSignedOut(failure.message);
      }
      return false;
    } finally {
      showFailure();
    }
  }

  async function pullOnce(): Promise<void> {
    await replica.inTurn(() => replica.writer.catchUp());
    const afterPull = sender.beforePull();
    try {
      await pull(replica, deps);
    } catch (error) {
      if (closed) throw error;
      if (error instanceof ApiError)
        replica.show({ reachable: error.status > 0 && error.status < 500 });
      const ended = endedBy(error, replica.position);
      if (ended && ended !== handledEnding) {
        await replica.inTurn(() => endAccess(replica, ended));
        handledEnding = ended;
      }
      throw error;
    }
    await afterPull();
    sending.nudge();
    uploading.nudge();
    if (state().records !== recordsAtLastFetch) fetching.wake();
  }

  async function send(kind: QueueItem["kind"]): Promise<boolean> {
    const worked = await attempt(kind, () => sender.sendAll(kind));
    // A photo waits for its own record.
    if (kind === "write") uploading.nudge();
    return worked;
  }

  async function fetchPhotos(): Promise<boolean> {
    recordsAtLastFetch = state().records;
    return fetchCompetitionPhotos(replica, deps).catch(() => false);
  }

  const isActive = (): boolean => active && !closed;
  const sending = createLoop(() => send("write"), isActive);
  const uploading = createLoop(() => send("photo"), isActive);
  const fetching = createLoop(fetchPhotos, isActive);
  const pulling = createLoop(
    () => attempt("pull", pullOnce),
    isActive,
    // A call that reaches no server burdens none, and only a call can tell that the signal is back.
    (count) =>
      count === 0
        ? pollMs
        : backoffMs(count, failures.pull?.status ? undefined : pollMs),
  );
  function setActive(next: boolean): void {
    active = next;
    for (const loop of [sending, pulling, uploading, fetching]) loop.restart();
  }

  return {
    async sync() {
      const sent = await sending.run();
      if (!(await pulling.run())) return;
      // The pull frees received records, and finds what a restored server lacks.
      const { queue } = state();
      if (sent) await sending.run();
      // Only a pull tells which photos the server lacks for those records.
      if (state().queue !== queue) await pulling.run();
      await uploading.run();
      void fetching.run();
    },
    setActive,
    close() {
      closed = true;
      setActive(false);
    },
    sendSoon() {
      sending.wake();
      uploading.wake();
    },
    sendRecords: sending.run,
    hasDelivered: (item) => sender.hasDelivered(item),
  };
}
