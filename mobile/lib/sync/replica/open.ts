import { storageKeys } from "../../storage/keys";
import type { ReplicaDeps } from "../types";
import { readTheFirst, readTheRest, recordAt, takeItem } from "./loading";
import { parsePosition, parseRecord } from "./reading";
import { Replica } from "./replica";

/** How long the rest waits, unless someone asks for it, so that the first competition's figures are drawn undisturbed. */
const headStartMs = 300;

type OpenReplica = {
  replica: Replica;
  /** Resolves once every record has been read. After a failure it reads again. */
  load(): Promise<void>;
  close(): void;
};

function takeFromOtherTab(
  replica: Replica,
  key: string,
  text: string | null,
): void {
  const queuePrefix = storageKeys.queue(replica.owner);
  if (key === storageKeys.position(replica.owner))
    replica.moveTo(parsePosition(text));
  else if (key.startsWith(queuePrefix)) {
    const held = replica.queue.get(key.slice(queuePrefix.length));
    if (takeItem(replica, text) || !held) return;
    replica.queue.delete(held);
    replica.noteItem(held);
  } else if (key.startsWith(storageKeys.records(replica.owner))) {
    const [name, id] = recordAt(replica, key);
    const record = parseRecord(text);
    if (record) replica.copies.addStored({ name, record });
    else replica.copies.delete(name, id);
    replica.noteRecord(name, id);
  }
}

/** Reads what a match needs, goes on with the rest in the background, and follows other browser tabs. */
export async function openReplica(deps: ReplicaDeps): Promise<OpenReplica> {
  const { storage } = deps;
  const replica = new Replica(deps);
  const first = readTheFirst(replica);

  let loading: Promise<void> | undefined;
  const load = (): Promise<void> =>
    (loading ??= first
      .then(() => readTheRest(replica))
      .then(() => replica.publish({ loaded: true, readFailure: undefined }))
      .catch((readFailure: unknown) => {
        loading = undefined;
        replica.show({ readFailure });
        throw readFailure;
      }));

  const stopWatching = storage.watch?.(
    storageKeys.replica(replica.owner),
    (keys) => {
      replica
        .inTurn(async () => {
          await load();
          const texts = await storage.getMany(keys);
          for (const [index, key] of keys.entries())
            takeFromOtherTab(replica, key, texts[index] ?? null);
          replica.publish();
        })
        // What can't be read now is still stored, and is read at the next launch.
        .catch(() => undefined);
    },
  );
  let headStart: ReturnType<typeof setTimeout> | undefined;
  function close(): void {
    stopWatching?.();
    clearTimeout(headStart);
  }
  await first.catch((error: unknown) => {
    close();
    throw error;
  });
  // A failure shows as `readFailure`.
  const goOn = (): void => void load().catch(() => undefined);
  if (replica.store.getState().readFirst)
    headStart = setTimeout(goOn, headStartMs);
  else goOn();
  return { replica, load, close };
}
