import { randomUUID } from "node:crypto";
import { sql, type ColumnDefinitionBuilder } from "kysely";
import { PlainError } from "../plainError";
import { isPostgres } from "./engine";
import type { Db } from "./tables";

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
const required: Column = (column) => column.notNull();
const unique: Column = (column) => column.notNull().unique();
const key: Column = (column) => column.notNull().primaryKey();
const partOf =
  (parent: string): Column =>
  (column) =>
    column.notNull().references(parent).onDelete("cascade");

async function createTables(db: Db): Promise<void> {
  const { schema } = db;
  const statements = [
    schema
      .createTable("server")
      .addColumn("epoch", "text", required)
      .addColumn("seasonsVersion", "text", required),
    schema
      .createTable("seasons")
      .addColumn("id", "text", key)
      .addColumn("body", "text", required)
      .addColumn("source", "text", required)
      .addColumn("createdAt", "bigint", required),
    schema
      .createTable("users")
      .addColumn("id", "text", key)
      .addColumn("email", "text", unique)
      .addColumn("displayName", "text", required)
      .addColumn("passwordHash", "text", required)
      .addColumn("createdAt", "bigint", required),
    schema
      .createTable("sessions")
      .addColumn("tokenHash", "text", key)
      .addColumn("userId", "text", partOf("users.id"))
      .addColumn("usedAt", "bigint", required),
    schema.createIndex("sessionsByUser").on("sessions").column("userId"),
    schema
      .createTable("workspaces")
      .addColumn("id", "text", key)
      .addColumn("teamNumber", "integer", required)
      .addColumn("teamName", "text", required)
      .addColumn("joinCode", "text", unique)
      .addColumn("ownerId", "text", (column) =>
        column.notNull().references("users.id"),
      )
      .addColumn("seasonId", "text", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("stamp", "bigint", required)
      .addColumn("bytes", "bigint", required),
    schema
      .createTable("deletedWorkspaces")
      .addColumn("id", "text", key)
      .addColumn("deletedAt", "bigint", required),
    schema
      .createTable("memberships")
      .addColumn("workspaceId", "text", partOf("workspaces.id"))
      .addColumn("userId", "text", partOf("users.id"))
      .addColumn("joinedAt", "bigint", required)
      .addPrimaryKeyConstraint("membershipsKey", ["workspaceId", "userId"]),
    schema.createIndex("membershipsByUser").on("memberships").column("userId"),
    schema
      .createTable("records")
      .addColumn("workspaceId", "text", partOf("workspaces.id"))
      .addColumn("collection", "text", required)
      .addColumn("id", "text", required)
      .addColumn("alias", "text")
      .addColumn("seasonId", "text", required)
      .addColumn("syncedAt", "bigint", required)
      .addColumn("bytes", "integer", required)
      .addColumn("body", "text", required)
      .addPrimaryKeyConstraint("recordsKey", [
        "workspaceId",
        "collection",
        "id",
      ]),
    schema
      .createIndex("recordsByStamp")
      .on("records")
      .columns(["workspaceId", "syncedAt", "collection", "bytes"]),
    schema
      .createIndex("recordsByAlias")
      .on("records")
      .columns(["workspaceId", "collection", "alias"])
      .where("alias", "is not", null),
    schema
      .createTable("media")
      .addColumn("workspaceId", "text", partOf("workspaces.id"))
      .addColumn("id", "text", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("bytes", "integer", required)
      .addColumn("image", isPostgres(db) ? "bytea" : "blob", required)
      .addPrimaryKeyConstraint("mediaKey", ["workspaceId", "id"]),
    schema
      .createTable("rateLimits")
      .addColumn("key", "text", key)
      .addColumn("count", "integer", required)
      .addColumn("endsAt", "bigint", required),
    db
      .insertInto("server")
      .values({ epoch: randomUUID(), seasonsVersion: randomUUID() }),
  ];
  for (const statement of statements) await statement.execute();
}

async function addUnusedPhotos(db: Db): Promise<void> {
  await db.schema
    .createTable("unusedPhotos")
    .addColumn("workspaceId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("since", "bigint", required)
    .addPrimaryKeyConstraint("unusedPhotosKey", ["workspaceId", "id"])
    .addForeignKeyConstraint(
      "unusedPhotosOfMedia",
      ["workspaceId", "id"],
      "media",
      ["workspaceId", "id"],
      (constraint) => constraint.onDelete("cascade"),
    )
    .execute();
}

async function addIndexes({ schema }: Db): Promise<void> {
  await schema
    .createIndex("recordsByCollection")
    .on("records")
    .columns(["workspaceId", "collection", "syncedAt", "bytes"])
    .execute();
  await schema
    .createIndex("workspacesByOwner")
    .on("workspaces")
    .column("ownerId")
    .execute();
}

/** A database's version is how many of these it has had. Add to the end; never edit a released one. */
const migrations: ((db: Db) => Promise<void>)[] = [
  createTables,
  addUnusedPhotos,
  addIndexes,
];

/** Brings the database up to date, all or nothing. Instances that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (isPostgres(trx))
      await sql`select pg_advisory_xact_lock(hashtext('robotics-toolbox'))`.execute(
        trx,
      );
    await trx.schema
      .createTable("schemaVersion")
      .ifNotExists()
      .addColumn("version", "integer", key)
      .execute();
    const applied = (
      await trx.selectFrom("schemaVersion").select("version").execute()
    ).length;
    if (applied > migrations.length) {
      throw new PlainError(
        `This data was written by a newer release (format ${applied}; this release reads up to ${migrations.length}). Update robotics-toolbox. Nothing was changed.`,
      );
    }
    for (const [index, migration] of migrations.entries()) {
      if (index < applied) continue;
      await migration(trx);
      await trx
        .insertInto("schemaVersion")
        .values({ version: index + 1 })
        .execute();
    }
  });
}
