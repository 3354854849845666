import type { Db } from "../tables";
import { key, required } from "./columns";

/** What lets a restore keep newer passwords and members, and a sign-out say why it happened. */
export async function up(db: Db): Promise<void> {
  const { schema } = db;
  const statements = [
    // Release 1.0.0 refuses a database with more than three rows here.
    db.insertInto("schemaVersion").values({ version: 4 }),
    ...["users", "workspaces"].map((table) =>
      schema
        .alterTable(table)
        .addColumn("changedAt", "bigint", (column) =>
          column.notNull().defaultTo(0),
        ),
    ),
    schema.alterTable("deletedWorkspaces").addColumn("memberIds", "text"),
    schema.createTable("deletedUsers").addColumn("id", "text", key),
    schema
      .createTable("endedSessions")
      .addColumn("tokenHash", "text", key)
      .addColumn("reason", "text", required)
      .addColumn("endedAt", "bigint", required),
    schema.createTable("diskProbe").addColumn("filler", "text", required),
  ];
  for (const statement of statements) await statement.execute();
}
