import type { CollectionName } from "@toolbox/rules/records";
import type { Kysely } from "kysely";

/** Times are milliseconds since 1970, which both engines store and compare alike. */
export interface Tables {
  /** Marks the data as ours, and tells release 1.0.0 that it is too new to open. */
  schemaVersion: { version: number };
  /** One row. */
  server: { epoch: string; seasonsVersion: string };
  seasons: {
    id: string;
    body: string;
    /** A shipped season follows each release; an added one stays as it was added. */
    source: "shipped" | "added";
    createdAt: number;
  };
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string;
    createdAt: number;
    /** When its name or password last changed. A restore keeps the later side. */
    changedAt: number;
  };
  /** So that a restore can tell a deleted account from one that the server has lost. */
  deletedUsers: { id: string };
  sessions: { tokenHash: string; userId: string; usedAt: number };
  endedSessions: {
    tokenHash: string;
    reason: "signedOut" | "expired" | "passwordChanged" | "accountDeleted";
    endedAt: number;
  };
  workspaces: {
    id: string;
    teamNumber: number;
    teamName: string;
    joinCode: string;
    ownerId: string;
    seasonId: string;
    createdAt: number;
    /** When its details, code or members last changed. A restore keeps the later side. */
    changedAt: number;
    /** The latest `syncedAt` handed out. */
    stamp: number;
    /** What its records and photos take up. */
    bytes: number;
  };
  deletedWorkspaces: {
    id: string;
    deletedAt: number;
    /** Its last members, with commas, the captain first. Release 1.0.0 kept none. */
    memberIds: string | null;
  };
  memberships: { workspaceId: string; userId: string; joinedAt: number };
  records: {
    workspaceId: string;
    collection: CollectionName;
    id: string;
    /** The id that a client made up for a record whose id comes from a natural key. */
    alias: string | null;
    seasonId: string;
    syncedAt: number;
    bytes: number;
    /** The record's JSON, exactly as it is sent. */
    body: string;
  };
  media: {
    workspaceId: string;
    id: string;
    createdAt: number;
    bytes: number;
    image: Buffer;
  };
  /** Photos that no record refers to. Backups leave this out, so a restore starts the wait afresh. */
  unusedPhotos: { workspaceId: string; id: string; since: number };
  /** Empty, but for the moment in which `/health` tries a write. */
  diskProbe: { filler: string };
  rateLimits: { key: string; count: number; endsAt: number };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type WorkspaceRow = Tables["workspaces"];
