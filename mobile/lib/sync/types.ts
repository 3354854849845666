import type { Write } from "@toolbox/rules/merge";
import type { CollectionName, Conflict, Records } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import type { StoreApi } from "zustand/vanilla";
import type { ServedChanges, ServedRecord } from "../api/served";
import type { KeyValue } from "../storage/disk";

/** The calls that sync makes. Each rejects with an `ApiError`. */
export type SyncApi = {
  /** Resolves with the server's copy, after a 200 or a 409. */
  put(
    workspaceId: string,
    name: CollectionName,
    id: string,
    write: Write,
  ): Promise<ServedRecord>;
  changes(workspaceId: string, since?: string): Promise<ServedChanges>;
  uploadPhoto(workspaceId: string, photoId: string): Promise<void>;
  /** Puts the photo among this device's files. */
  downloadPhoto(photoId: string): Promise<void>;
};

/** The photo files on this device, which all its users and workspaces share. */
export type PhotoFiles = {
  list(): Promise<string[]>;
  remove(ids: string[]): Promise<void>;
};

/** The records that one competition's figures need. */
export type ReadFirst = {
  competitionId: string;
  ids: Partial<Record<CollectionName, string[]>>;
  /** They are shown before they are checked. This is called if one then fails, so that it is not listed again. */
  onUnreadable(): void;
};

/** What the stored replica needs. None of it touches a network. */
export type ReplicaDeps = {
  userId: string;
  workspaceId: string;
  /** Where it is stored, if not under the user and the workspace. */
  owner?: string;
  storage: KeyValue;
  /** These are read and shown before the rest. */
  readFirst?: Promise<ReadFirst | undefined>;
  now(): number;
  newId(): string;
  seasonId(): string;
  findSeason(id: string): Season | undefined;
};

/** What the link between a replica and a server needs. */
export type LinkDeps = {
  api: SyncApi;
  photos: PhotoFiles;
  onSignedOut(reason: string): void;
  onChanges(changes: ServedChanges): void;
};

export type EngineDeps = ReplicaDeps & LinkDeps;

/** Some of a record's fields. Null clears one. */
export type Change<Name extends CollectionName> = {
  [Field in keyof Records[Name]]?: Records[Name][Field] | null;
};

/** One record's part in a batch. A unit is what merges as one, such as `notes` or one pit answer. */
type EditOf<Name extends CollectionName> = {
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
export type WriteItem = Queued & {
  kind: "write";
  write: Write;
  /** The write is a whole record that was checked as it arrived. */
  checked?: true;
};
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
export type ReceiveOptions = {
  /** Photos on this phone that came with the records, to upload after them. */
  photoIds?: ReadonlySet<string>;
  /** The records fitted their seasons when they were saved, so a correction since must not keep them out. */
  asSaved?: boolean;
  /** Called now and then with the share that is checked. The work waits for it, so a screen can redraw. */
  onProgress?(share: number): unknown;
};
/** `membership_lost`: a restore may have undone the membership, so the team's records are hidden but kept. */
export type Ended = "not_member" | "workspace_deleted" | "membership_lost";

/** How far this phone has followed the server. */
export type Position = {
  cursor?: string;
  epoch?: string;
  /** Server time less device time, in milliseconds. */
  offset: number;
  ended?: Ended;
  /** Release 1.0.0 let this phone put the lost workspace back under its old id, so connecting still may. */
  reclaimable?: true;
  /** How many damaged records were stored when everything was last fetched again. */
  damaged?: number;
};

export type EngineState = {
  /** False while only the queue, the competitions and what a match needs have been read. */
  loaded: boolean;
  /** The competition whose records were read before the rest. */
  readFirst?: string;
  /** Why the rest could not be read. */
  readFailure?: unknown;
  /** Why the last write to this phone failed. */
  writeFailure?: unknown;
  /**
   * Server copies with the queue laid over them, deleted ones included. A newer server's collections are
   * further keys. They have no `syncedAt`, so a record stays the same object when the server confirms it.
   */
  records: { [Name in CollectionName]: ReadonlyMap<string, Records[Name]> };
  /** How many stored records and queued changes this app can't read. They stay as they are. */
  unreadable: number;
  queue: QueueItem[];
  /** Ids of the records that have something in the queue. */
  unsent: ReadonlySet<string>;
  /** Those of them that were changed on this phone, and not only received from another. */
  ownUnsent: ReadonlySet<string>;
  /** What to add to this phone's time to get the server's, in milliseconds. */
  clockOffset: number;
  /** Whether the server answers. Unknown until the first call ends. */
  reachable?: boolean;
  /** Why the last pull or send failed. Status 0 means no reply. */
  failure?: { status: number; message: string };
  /** Set during the first sync, and any other of several pages. */
  receiving?: { done: number; left?: number };
  ended?: Ended;
};

/** `seen` is the record as the form opened: null if there was none, left out for the current one. */
type SaveOne = <Name extends CollectionName>(
  name: Name,
  id: string,
  change: Change<Name>,
  seen?: Records[Name] | null,
) => Promise<void>;

/** Each resolves once its change is safe, and rejects with a message for the user. */
export type Actions = {
  /** Saves a form, which also brings back a deleted record. */
  save: SaveOne;
  /** Changes some fields and leaves a deleted record deleted. */
  patch: SaveOne;
  /** Saves several records and their photos: all are stored, or none. */
  saveBatch(edits: Edit[]): Promise<Undo>;
  remove(name: CollectionName, id: string): Promise<Undo>;
  restore(name: CollectionName, id: string): Promise<Undo>;
  /** Takes in records from a hand-over or a backup: all of them or none. */
  receive(bundle: RecordLists, options?: ReceiveOptions): Promise<Received>;
  resolveClash(
    name: CollectionName,
    id: string,
    clashId: string,
    choice: ClashChoice,
  ): Promise<Undo>;
  /** Lets a refused item be sent again or, with no key, all of them. */
  retry(itemKey?: string): Promise<void>;
  /** Drops a queued item. Later changes to its record stay. */
  discard(itemKey: string): Promise<Undo>;
};

export type Engine = Actions & {
  store: StoreApi<EngineState>;
  /** Resolves once every record has been read. After a `readFailure` it reads again. */
  load(): Promise<void>;
  /** Sends, pulls and uploads once, and starts fetching photos. Never rejects. */
  sync(): Promise<void>;
  /** While active it polls, sends each save at once and backs off after failures. Each call with true tries at once. */
  setActive(active: boolean): void;
  close(): void;
};
