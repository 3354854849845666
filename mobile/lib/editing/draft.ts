import type { Fields } from "@toolbox/rules/merge";
import {
  photosOf,
  type CollectionName,
  type Records,
} from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { v4 } from "uuid";
import type { Step, StoredDraft } from "../storage/storedDraft";
import type { Edit, Engine } from "../sync/types";
import { sameItems } from "../workspace/sameItems";
import {
  afterStep,
  changesSince,
  stepFor,
  unitsToSave,
  withChanges,
} from "./changes";
import { undoDepth } from "./draftStorage";
import type { DraftStore } from "./draftStore";
import {
  NEW,
  type Draft,
  type DraftKind,
  type DraftState,
  type Place,
} from "./types";

type DraftDeps = {
  store: DraftStore;
  engine: Pick<Engine, "store" | "saveBatch">;
  /** Where the team is now. */
  here: Place;
  findSeason(id: string): Season | undefined;
};

/** The draft of the record with id `slot`, or of a `NEW` one that opens with `start`. */
export function openDraft<Name extends CollectionName, Values extends object>(
  { store, engine, here, findSeason }: DraftDeps,
  kind: DraftKind<Name, Values>,
  slot: string,
  start?: Partial<Values>,
): Draft<Name, Values> {
  const { name } = kind;
  const key = `${name}/${slot}`;
  const isNew = slot.startsWith(NEW);
  const find = (id: string): Records[Name] | undefined =>
    (
      engine.store.getState().records[name] as ReadonlyMap<
        string,
        Records[Name]
      >
    ).get(id);

  function stored(): StoredDraft | undefined {
    const held = store.getState().drafts[key];
    // The app can close between saving a new record and removing its draft.
    return isNew && held && find(held.id) ? undefined : held;
  }

  function unchanged(): Fields {
    const [record, held] = [find(slot), stored()];
    const values = record
      ? kind.valuesOf(record)
      : {
          ...kind.blank,
          ...(held?.draft ? held.start : start),
          ...held?.carried,
        };
    return values as Fields;
  }

  let last: { from: unknown[]; state: DraftState<Name, Values> } | undefined;
  function read(): DraftState<Name, Values> {
    const [record, held] = [find(slot), stored()];
    const writeError = store.getState().writeErrors[key];
    const from = [record, held, writeError];
    if (last && sameItems(last.from, from)) return last.state;
    const begun = held?.draft ? held : here;
    const { seasonId, competitionId }: Place =
      record && !kind.spansSeasons ? record : begun;
    const values = withChanges(unchanged(), held?.draft) as Values;
    const state = {
      seasonId,
      competitionId,
      record,
      values,
      unsaved: held?.draft !== undefined,
      canUndo: Boolean(held?.undo?.length || kind.earlier?.(values)),
      canRedo: Boolean(held?.redo?.length),
      writeError,
    };
    last = { from, state };
    return state;
  }

  const empty = (carried?: object): StoredDraft => ({
    id: isNew ? v4() : slot,
    ...here,
    carried,
  });
  const end = (carried?: object): Promise<void> =>
    store.put(key, carried && empty(carried));

  /** What a new edit adds to. Work that was all taken back holds no one to its place. */
  function continued(): StoredDraft {
    const held = stored();
    if (held?.draft) return held;
    const undo = held?.seasonId === here.seasonId ? held.undo : undefined;
    return { ...empty(held?.carried), start, undo };
  }

  function take(
    held: StoredDraft,
    step: Step,
    history?: "undo" | "redo",
  ): void {
    if (Object.keys(step).length === 0) return;
    const { next, back } = afterStep(held.draft ?? {}, step);
    const after = {
      ...held,
      draft: Object.keys(next).length > 0 ? next : undefined,
    };
    if (history)
      after[history] = [...(held[history] ?? []).slice(1 - undoDepth), back];
    const holdsSomething = after.draft ?? after.carried ?? after.undo;
    void store.put(key, holdsSomething && after);
  }

  function stepTo(edited: Partial<Values> = {}): Step {
    const { record, seasonId, values } = read();
    const ground = {
      name,
      record: kind.isPart ? unchanged() : record,
      season: findSeason(seasonId),
      values: unchanged(),
    };
    return stepFor(ground, stored()?.draft ?? {}, values as Fields, edited);
  }

  /** A save can take seconds, as on a full phone. What the user did meanwhile stays unsaved. */
  function afterSaving(saved: StoredDraft, id: string, carry?: object): void {
    const now = store.getState().drafts[key];
    if (now?.draft && now.id !== saved.id) return;
    const record = id === slot && find(id);
    const later = record && changesSince(saved.draft, now?.draft, record);
    if (later)
      void store.put(key, { ...saved, draft: later, undo: [], redo: [] });
    else void end(carry);
  }

  return {
    name,
    read,
    subscribe(listener) {
      const stops = [
        store.subscribe(listener),
        engine.store.subscribe(listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    edit(edited) {
      if (kind.undoable?.some((field) => field in edited))
        take({ ...continued(), redo: [] }, stepTo(edited), "undo");
      else take(continued(), stepTo(edited));
    },
    undo() {
      const { undo = [], ...held } = stored() ?? continued();
      const step = undo.at(-1) ?? stepTo(kind.earlier?.(read().values));
      take({ ...held, undo: undo.slice(0, -1) }, step, "redo");
    },
    redo() {
      const { redo = [], ...held } = stored() ?? continued();
      take({ ...held, redo: redo.slice(0, -1) }, redo.at(-1) ?? {}, "undo");
    },
    discard() {
      const held = stored();
      void end(held?.carried);
      return () => void store.put(key, held);
    },
    async save(fields, { as, also = [], carry } = {}) {
      const { seasonId } = read();
      const held = continued();
      const id = as ?? held.id;
      const record = find(id);
      // Another record's values were not what this draft's changes replaced.
      const changes = id === slot ? (held.draft ?? {}) : {};
      const content = record
        ? {
            change: { deleted: false },
            ...unitsToSave(
              { name, record, season: findSeason(seasonId) },
              changes,
              fields,
            ),
          }
        : { change: { ...fields, deleted: false }, seasonId };
      const { photoUrl } = fields as Fields;
      const photoIds =
        photoUrl === held.draft?.photoUrl?.value ? photosOf({ photoUrl }) : [];
      const undo = await engine.saveBatch([
        { name, id, photoIds, ...content } as Edit,
        ...also,
      ]);
      afterSaving(held, id, carry);
      return { id, undo };
    },
  };
}
