import { limits } from "@toolbox/rules/records";
import type { KeyValue } from "../device/keyValue.types";
import { storageKeys, type Owner } from "../storage/keys";
import { parseStored } from "../storage/parseStored";
import type { Step, StoredDraft } from "../storage/storedDraft";

export const undoDepth = 200;

/** What a draft's own key holds. Its Undo steps are `count` keys from `first` on, in a ring of `undoDepth`. */
type Head = StoredDraft & { undoKeys?: { first: number; count: number } };
/** The steps that are known to be stored. */
type History = { first: number; steps: Step[]; writeFailed?: boolean };

type DraftStorage = {
  /** Resolves to nothing if the draft was written, or read again, in the meantime. */
  read(key: string): Promise<{ draft: StoredDraft | undefined } | undefined>;
  /** Stores the draft that `latest` gives, or removes it if there is none. */
  write(key: string, latest: () => StoredDraft | undefined): Promise<void>;
};

/** A step that Android couldn't read back is left out, so it lasts only until the app closes. */
function textOf(step: Step): string {
  const text = JSON.stringify(step);
  return text.length < limits.recordBytes ? text : "null";
}

/** Each Undo step has a key of its own, so a tap writes one step however long the history is. */
export function draftStorage(disk: KeyValue, owner: Owner): DraftStorage {
  const histories = new Map<string, History>();
  const headKey = (key: string): string => storageKeys.drafts(owner) + key;
  const stepKey = (key: string, place: number): string =>
    `${storageKeys.undoSteps(owner)}${key}/${place % undoDepth}`;
  const stepKeys = (key: string, first: number, length: number): string[] =>
    Array.from({ length }, (_, at) => stepKey(key, first + at));
  function remember(key: string, history: History): void {
    if (history.steps.length > 0) histories.set(key, history);
    else histories.delete(key);
  }

  const read: DraftStorage["read"] = async (key) => {
    const unknown: History = { first: 0, steps: [] };
    histories.set(key, unknown);
    const head = parseStored<Head>(await disk.get(headKey(key)));
    const { first = 0, count = 0 } = head?.undoKeys ?? {};
    const texts = await Promise.all(stepKeys(key, first, count).map(disk.get));
    if (histories.get(key) !== unknown) return undefined;
    // Undo can't go back past a step that is missing.
    const found = texts.map((text) => parseStored<Step>(text));
    const lost = found.lastIndexOf(undefined) + 1;
    const steps = found.slice(lost) as Step[];
    remember(key, { first: first + lost, steps });
    // A migration leaves the steps in the draft itself.
    return { draft: head?.undoKeys ? { ...head, undo: steps } : head };
  };

  const write: DraftStorage["write"] = async (key, latest) => {
    const draft = latest();
    const steps = draft?.undo ?? [];
    const before = histories.get(key);
    const expired = Math.max(0, before?.steps.indexOf(steps[0] ?? {}) ?? 0);
    const first = (before?.first ?? 0) + expired;
    const added = steps.flatMap((step, at): [string, string][] =>
      step === before?.steps[expired + at]
        ? []
        : [[stepKey(key, first + at), textOf(step)]],
    );
    remember(key, { first, steps });
    // Redo lasts until the app closes.
    const head: Head | undefined = draft && {
      ...draft,
      undo: undefined,
      redo: undefined,
      undoKeys: draft.undo && { first, count: steps.length },
    };
    const unused = [
      ...(head ? [] : [headKey(key)]),
      ...(before && steps.length === 0 ? stepKeys(key, 0, undoDepth) : []),
    ];
    try {
      await Promise.all([
        head && disk.set([[headKey(key), JSON.stringify(head)], ...added]),
        unused.length > 0 && disk.remove(unused),
      ]);
    } catch (error) {
      histories.set(key, { first, steps: [], writeFailed: true });
      throw error;
    }
    // This write relied on the one before it, which has failed since.
    if (histories.get(key)?.writeFailed) await write(key, latest);
  };

  return { read, write };
}
