import type { Tap } from "@toolbox/rules/scouting";
import { createStore, type StoreApi } from "zustand/vanilla";
import { disk } from "../../storage/disk";
import { storageKeys } from "../../storage/keys";
import { parseStored } from "../../storage/parseStored";
import type { Engine } from "../../sync/types";
import type { Session } from "../../workspace/session";

/** A page holds the taps that followed one copy of the run in the draft. */
type LoggedTap = { page: string; index: number; tap: Tap };
type State = { loaded: boolean; failure?: unknown; logged: LoggedTap[] };

/** The running match's latest taps. Each has its own storage key, so a write is as small at the end as at the start. */
export type TapLog = StoreApi<State> & {
  tapsOn(page: string | undefined): Tap[];
  /** Shows the tap at once. Rejects if it could not be stored. */
  add(page: string, tap: Tap): Promise<void>;
  clear(): void;
};

function openTapLog(prefix: string): TapLog {
  const store = createStore<State>(() => ({ loaded: false, logged: [] }));
  const keyOf = ({ page, index }: LoggedTap): string =>
    `${prefix}${page}/${index}`;
  const loggedOn = (page: string | undefined): LoggedTap[] =>
    store.getState().logged.filter((one) => one.page === page);

  async function read(): Promise<void> {
    const found = new Map<string, LoggedTap>();
    await disk.scan(prefix, (text) => {
      const one = parseStored<LoggedTap>(text);
      if (one) found.set(keyOf(one), one);
    });
    for (const one of store.getState().logged) found.set(keyOf(one), one);
    const logged = [...found.values()].sort((a, b) => a.index - b.index);
    store.setState({ loaded: true, logged });
  }
  read().catch((failure: unknown) => store.setState({ failure }));
  disk.watch?.(prefix, () => void Promise.allSettled([read()]));

  return {
    ...store,
    tapsOn: (page) => loggedOn(page).map(({ tap }) => tap),
    add(page, tap) {
      const index = (loggedOn(page).at(-1)?.index ?? -1) + 1;
      const added = { page, index, tap };
      store.setState(({ logged }) => ({ logged: [...logged, added] }));
      return disk.set([[keyOf(added), JSON.stringify(added)]]);
    },
    clear() {
      // What can't be removed now is read at the next launch, and removed after that.
      void Promise.allSettled([
        disk.remove(store.getState().logged.map(keyOf)),
      ]);
      store.setState({ logged: [] });
    },
  };
}

const logs = new WeakMap<Engine, TapLog>();

/** After a read that failed, asking for this reads again. */
export function tapLogOf({ engine, owner }: Session): TapLog {
  let log = logs.get(engine);
  if (!log || log.getState().failure) {
    log = openTapLog(storageKeys.taps(owner));
    logs.set(engine, log);
  }
  return log;
}
