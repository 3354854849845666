import type { CollectionName, Records } from "@toolbox/rules/records";
import type { Change, Edit, Undo } from "../sync/types";

/** The id in an editor's route, and of its draft, while the record has never been saved. */
export const NEW = "new";

export type Place = { seasonId: string; competitionId?: string };

/**
 * How one collection is edited. `Values` has the record's field names, with a number as the text that
 * was typed. It may hold more, such as a form's own switches, which are kept but never sent.
 */
export type DraftKind<Name extends CollectionName, Values> = {
  name: Name;
  /** A new record's values. */
  blank: Values;
  valuesOf(record: Records[Name]): Values;
  /** The fields whose edits `undo` takes back. */
  undoable?: (keyof Values)[];
  /** What `undo` goes back to once it has taken back every edit. */
  earlier?(values: Values): Partial<Values> | undefined;
  /** One record serves every season, so a draft's season is the one in which it began. */
  spansSeasons?: boolean;
  /** `blank` is a saved part of a record, so a change replaces its values. */
  isPart?: boolean;
};

export type DraftState<Name extends CollectionName, Values> = Place & {
  /** As it is now, with teammates' saves. It may be deleted. */
  record: Records[Name] | undefined;
  /** The record with this user's changes laid over it. */
  values: Values;
  unsaved: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** Why the last change could not be stored. Closing the app now would lose it. */
  writeError: string | undefined;
};

type SaveOptions<Values> = {
  /** Saves to this id instead: a copy, or the id that a typed number gives. */
  as?: string;
  /** Edits that are stored with this one, or not at all. */
  also?: Edit[];
  /** What the next new record starts with. */
  carry?: Partial<Values>;
};

/** One user's unsaved changes to one record. An edit doesn't change this object: use `useDraftState`. */
export type Draft<Name extends CollectionName, Values> = {
  name: Name;
  /** The same object until something in it changes. */
  read(): DraftState<Name, Values>;
  subscribe(listener: () => void): () => void;
  /** Gives fields new values, and stores that at once. Undefined clears a field. */
  edit(values: Partial<Values>): void;
  undo(): void;
  redo(): void;
  /** Drops the changes, and returns the way to bring them back. */
  discard(): () => void;
  /** Sends those of the checked `fields` that differ from the record, with a new photo, and ends the draft. */
  save(
    fields: Change<Name>,
    options?: SaveOptions<Values>,
  ): Promise<{ id: string; undo: Undo }>;
};

/** Any draft, for the parts that don't look at its values. */
export type SomeDraft = Pick<
  Draft<CollectionName, object>,
  "name" | "read" | "subscribe" | "discard"
>;
