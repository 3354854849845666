import { Migrator } from "kysely";
import { PlainError, reasonOf } from "../../plainError";
import { currentSchema } from "../engine";
import type { Db } from "../tables";
import { steps } from "./steps";

const unknownStep = /previously executed migration \S+ is missing/;

/** Brings the database up to date, all or nothing. Instances that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => steps },
    // Without it, Kysely would take its own tables in any other PostgreSQL schema for ours.
    migrationTableSchema: await currentSchema(db),
  }).migrateToLatest();
  if (!error) return;
  throw unknownStep.test(reasonOf(error))
    ? new PlainError(
        "This data was written by a newer release. Update robotics-toolbox. Nothing was changed.",
      )
    : error;
}
