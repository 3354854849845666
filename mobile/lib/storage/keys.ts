// Every key under which the app stores something. No other file spells one out.

const root = "v1/";

/** A user's id, or `user/workspace`. A workspace with no link has a random id in the user's place. */
export type Owner = string;

export const ownerOf = (userId: string, workspaceId: string): Owner =>
  `${userId}/${workspaceId}`;

/** The stores that one user has for each workspace. */
export type LocalName =
  | "last-copy"
  | "launch-notes"
  | "match-scouting"
  | "member-names"
  | "practice"
  | "recent-scouts"
  | "reminders"
  | "same-team"
  | "timer"
  | "viewed-competition"
  | `${"lineup-draft" | "team-list"}/${string}`;

/** The stores of the whole phone, or a `localStoreName`. */
export type StoreName =
  | "account"
  | "added-documents"
  | "documents"
  | "home"
  | "install"
  | "news"
  | "phone"
  | "pick-list"
  | "preferences"
  | "seasons"
  | `local/${Owner}/${LocalName}`;

export function localStoreName(owner: Owner, name: LocalName): StoreName {
  return `local/${owner}/${name}`;
}

const local = (owner: Owner): string => `${root}local/${owner}/`;

/** A key that ends in `/` is the start of many. */
export const storageKeys = {
  all: root,
  /** How far `migrations/` has brought what is stored. */
  version: `${root}version`,
  store: (name: StoreName): string => root + name,
  /** What was noted about each user who has signed out. */
  formerUsers: `${root}former/`,
  /** Drafts, and other state that never leaves the phone. */
  local,
  /** Followed by `collection/id`. */
  drafts: (owner: Owner): string => `${local(owner)}unsaved/`,
  /** Followed by a draft's `collection/id` and a step's number. */
  undoSteps: (owner: Owner): string => `${local(owner)}undo/`,
  /** The running match's latest taps. Followed by a page and a tap's number. */
  taps: (owner: Owner): string => `${local(owner)}taps/`,
  /** The position, the queue and the records. */
  replica: (owner: Owner): string => `${root}${owner}/`,
  position: (owner: Owner): string => `${root}${owner}/position/2`,
  /** A tab that still runs release 1.0.0 writes here, so it can't move today's cursor. */
  release1Position: (owner: Owner): string => `${root}${owner}/position`,
  /** Followed by an item's key. */
  queue: (owner: Owner): string => `${root}${owner}/queue/`,
  /** Followed by `collection/id`. */
  records: (owner: Owner): string => `${root}${owner}/records/`,
};

/** Matches the start of the keys that can hold a photo's id: anyone's drafts, queue and pit records. */
export const mayMentionPhotos =
  /^v1\/(local\/[^/]+\/[^/]+|[^/]+\/[^/]+\/(queue|records\/team-scouts))\//;

/** Matches the key of a position, a queue item or a record, and captures its owner. */
export const replicaKey =
  /^v1\/(?!local\/)([^/]+\/[^/]+)\/(?:position|queue|records)/;

/** Matches a key under which release 1.0.0 kept a draft, and captures its owner and the rest. */
export const release1DraftKey =
  /^v1\/local\/([^/]+\/[^/]+)\/((?:drafts|sheet|calculator)\/.+|match-scouting)$/;
