import type { Changes } from "@toolbox/rules/api";
import type { Write } from "@toolbox/rules/merge";
import type {
  AnyRecord,
  CollectionName,
  Conflict,
  Records,
} from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import type { StoreApi } from "zustand/vanilla";
import type { KeyValue } from "../storage/types";

/** The calls that sync makes. Each rejects with an `ApiError`. */
export type SyncApi = {
  /** Resolves with the server's copy, after a 200 or a 409. */
  put(
    workspaceId: string,
    name: CollectionName,
    id: string,
    write: Write,
  ): Promise<AnyRecord>;
  changes(workspaceId: string, since?: string): Promise<Changes>;
  uploadPhoto(workspaceId: string, photoId: string): Promise<void>;
};

/** The photo files on this device, which all its users and workspaces share. */
export type PhotoFiles = {
  list(): Promise<string[]>;
  remove(ids: string[]): Promise<void>;
};

export type EngineDeps = {
  userId: string;
  workspaceId: string;
  api: SyncApi;
  storage: KeyValue;
  photos: PhotoFiles;
  now(): number;
  newId(): string;
  seasonId(): string;
  findSeason(id: string): Season | undefined;
  onSignedOut(reason: string): void;
  onChanges(changes: Changes): void;
};

/** Some of a record's fields. Null clears one. */
export type Change<Name extends CollectionName> = {
  [Field in keyof Records[Name]]?: Records[Name][Field] | null;
};

/** One record's part in a batch. A unit is what merges as one, such as `notes` or one pit answer. */
export type EditOf<Name extends CollectionName> = {
  name: Name;
  id: string;
  /** New values by field. `deleted` deletes the record or brings it back. */
  change?: Change<Name>;
  /** New values by unit, laid over the record as it is now. */
  units?: Record<string, unknown>;
  /** By unit, the value that the user saw. Any other value that the save overwrites is kept as a clash. */
  replaced?: Record<string, unknown>;
  /** The whole record as the user saw it, or null if they saw none. Left out, it is the current one. */
  seen?: Records[Name] | null;
  /** The season of a new record. Left out, it is the workspace's. */
  seasonId?: string;
  /** Photos on this phone, to upload after the record. */
  photoIds?: string[];
  /** Ids of clashes to drop. */
  dismiss?: string[];
  /** Dropped clashes to bring back. */
  reopen?: Conflict[];
};
export type Edit = { [Name in CollectionName]: EditOf<Name> }[CollectionName];

/** Takes a change back. */
export type Undo = () => Promise<void>;

/** `use` swaps the two values, so the displaced one stays as a clash. `keepBoth` joins two texts. */
export type ClashChoice = "use" | "keepBoth" | "dismiss";

type Queued = {
  /** Unique, and sorts in the order of sending. */
  key: string;
  name: CollectionName;
  /** The record's id. */
  id: string;
  /** Why the server refused it. Such an item waits for the user. */
  problem?: string;
};
export type WriteItem = Queued & { kind: "write"; write: Write };
export type PhotoItem = Queued & {
  kind: "photo";
  photoId: string;
  /** The record's photo address before this one. It returns if this one is discarded. */
  replaces?: string;
};
export type QueueItem = WriteItem | PhotoItem;

export type RecordLists = Partial<{
  [Name in CollectionName]: Records[Name][];
}>;
export type Received = { added: number; updated: number; unchanged: number };
/** `forgotten`: a restore may have undone the membership, so the copies are hidden but kept. */
export type Ended = "not_member" | "workspace_deleted" | "forgotten";

export type EngineState = {
  /** False while only the queue, the schedule and the competitions have been read. */
  loaded: boolean;
  /** Server copies with the queue laid over them, deleted ones included. */
  records: { [Name in CollectionName]: ReadonlyMap<string, Records[Name]> };
  queue: QueueItem[];
  /** Ids of the records that have something in the queue. */
  unsent: ReadonlySet<string>;
  reachable: boolean;
  ended?: Ended;
};

/** `seen` is the record as the form opened: null if there was none, left out for the current one. */
type SaveOne = <Name extends CollectionName>(
  name: Name,
  id: string,
  change: Change<Name>,
  seen?: Records[Name] | null,
) => Promise<void>;

/** Every edit resolves once it is stored on this device, and rejects with a message for the user. */
export type Engine = {
  store: StoreApi<EngineState>;
  /** Saves a form, which also brings back a deleted record. */
  save: SaveOne;
  /** Changes some fields and leaves a deleted record deleted. */
  patch: SaveOne;
  /** Saves several records and their photos: all are stored, or none. */
  saveBatch(edits: Edit[]): Promise<Undo>;
  remove(name: CollectionName, id: string): Promise<Undo>;
  restore(name: CollectionName, id: string): Promise<Undo>;
  /** @deprecated Give `saveBatch` the `photoIds`. */
  addPhoto(photoId: string, teamRecordId: string): Promise<void>;
  /** Takes in records from a hand-over or a backup: all of them or none. */
  receive(bundle: RecordLists): Promise<Received>;
  resolveClash(
    name: CollectionName,
    id: string,
    clashId: string,
    choice: ClashChoice,
  ): Promise<Undo>;
  retry(itemKey: string): Promise<void>;
  discard(itemKey: string): Promise<void>;
  /** One push and pull. Never rejects. */
  sync(): Promise<void>;
  /** While active it polls, sends each save at once and backs off after failures. */
  setActive(active: boolean): void;
  close(): void;
};
