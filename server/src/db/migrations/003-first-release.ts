import { randomUUID } from "node:crypto";
import { hasOurTables, isPostgres } from "../engine";
import type { Db } from "../tables";
import { key, partOf, required, unique } from "./columns";

/** The tables of release 1.0.0. A database that it made has them already. */
export async function up(db: Db): Promise<void> {
  if (await hasOurTables(db)) return;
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
    schema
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
      ),
    schema
      .createIndex("recordsByCollection")
      .on("records")
      .columns(["workspaceId", "collection", "syncedAt", "bytes"]),
    schema.createIndex("workspacesByOwner").on("workspaces").column("ownerId"),
    schema.createTable("schemaVersion").addColumn("version", "integer", key),
    db
      .insertInto("schemaVersion")
      .values([1, 2, 3].map((version) => ({ version }))),
    db
      .insertInto("server")
      .values({ epoch: randomUUID(), seasonsVersion: randomUUID() }),
  ];
  for (const statement of statements) await statement.execute();
}
