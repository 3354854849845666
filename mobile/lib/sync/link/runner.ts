import { ApiError } from "../../api/errors";
import { pull } from "./pull";
import { push } from "./push";
import type { Position, Replica } from "../replica/replica";
import type { Ended, Engine, EngineDeps, SyncApi } from "../types";

const pollMs = 5000;
const firstBackoffMs = 1000;
const longestBackoffMs = 60_000;

export type Runner = Pick<Engine, "sync" | "setActive" | "close"> & {
  /** Sends soon, if active. */
  flush(): void;
};

function endedBy(error: unknown, { epoch }: Position): Ended | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const { status, code } = error;
  if (
    (status === 403 && code === "not_member") ||
    (status === 410 && code === "workspace_deleted")
  )
    // Anyone who knows a lost workspace's id can bring it back and delete it, so that proves nothing either.
    return epoch && error.epoch && epoch !== error.epoch ? "forgotten" : code;
  return undefined;
}

/** Decides when to talk to the server, and what each kind of failure means. */
export function createRunner(
  replica: Replica,
  given: EngineDeps,
  loaded: Promise<void>,
): Runner {
  const stalled = new Set<string>();
  let active = false;
  let closed = false;
  let failures = 0;
  let pulled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let following: Promise<void> | undefined;

  // After close the token may be another user's, so nothing more is sent and no reply is used.
  async function whileOpen<T>(call: () => Promise<T>): Promise<T> {
    if (closed) throw new Error("Sync is closed.");
    const reply = await call();
    if (closed) throw new Error("Sync is closed.");
    return reply;
  }
  const api: SyncApi = {
    put: (...args) => whileOpen(() => given.api.put(...args)),
    changes: (...args) => whileOpen(() => given.api.changes(...args)),
    uploadPhoto: (...args) => whileOpen(() => given.api.uploadPhoto(...args)),
  };
  const deps = { ...given, api };

  function showReachable(reachable: boolean): void {
    if (replica.store.getState().reachable !== reachable)
      replica.store.setState({ reachable });
  }

  async function pullAndShow(): ReturnType<typeof pull> {
    pulled = false;
    try {
      const outcome = await pull(replica, deps);
      pulled = true;
      showReachable(true);
      return outcome;
    } catch (error) {
      if (error instanceof ApiError)
        showReachable(error.status > 0 && error.status < 500);
      throw error;
    }
  }

  async function exchange(): Promise<void> {
    // A copy can only be kept safely once it is known which epoch it is from.
    const { epoch, ended } = replica.position;
    if (epoch === undefined || ended) await pullAndShow();
    let failure: unknown;
    try {
      await push(replica, deps, "write", stalled);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) throw error;
      failure = error;
    }
    if ((await pullAndShow()) === "recovered")
      await push(replica, deps, "write", stalled);
    // A backlog of photos takes minutes, so saves and polls go in between.
    if ((await push(replica, deps, "photo", stalled, pollMs)) === "outOfTime")
      return exchange();
    if (failure) throw failure;
  }

  async function handle(error: unknown): Promise<void> {
    if (closed) return;
    const ended = endedBy(error, replica.position);
    if (ended) {
      await replica.inTurn(async () => {
        const { position } = replica;
        // The old epoch is what starts a recovery once the user is let in again.
        if (ended === "forgotten")
          await replica.storePosition({ ...position, ended });
        else {
          await replica.storePosition({ offset: position.offset, ended });
          await replica.dropCopies();
        }
        replica.publish();
      });
    } else if (error instanceof ApiError && error.status === 401) {
      active = false;
      deps.onSignedOut(error.message);
    }
  }

  async function round(): Promise<void> {
    try {
      await loaded;
      await exchange();
      failures = 0;
    } catch (error) {
      failures += 1;
      // If storage fails here too, the next round meets the same reply and tries again.
      await handle(error).catch(() => undefined);
    }
    running = undefined;
    schedule(
      failures === 0
        ? pollMs
        : Math.min(longestBackoffMs, firstBackoffMs * 2 ** (failures - 1)),
    );
  }

  async function poll(backoffLeftMs: number): Promise<void> {
    await pullAndShow()
      .catch(handle)
      .catch(() => undefined);
    running = undefined;
    schedule(backoffLeftMs);
  }

  function sync(): Promise<void> {
    if (closed) return Promise.resolve();
    clearTimeout(timer);
    if (!running) return (running = round());
    // The round under way may have missed the caller's save, so one more follows it.
    return (following ??= running.then(() => {
      following = undefined;
      return sync();
    }));
  }

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    if (!active || closed) return;
    // While only sending fails, only sending backs off.
    timer =
      pulled && delayMs > pollMs
        ? setTimeout(() => (running = poll(delayMs - pollMs)), pollMs)
        : setTimeout(() => void sync(), delayMs);
  }

  return {
    sync,
    flush: () => schedule(0),
    setActive(next) {
      active = next;
      failures = 0;
      schedule(0);
    },
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
