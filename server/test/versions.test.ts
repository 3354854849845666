import { readFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { describe, expect, test } from "vitest";
import { restore } from "../src/commands/restore";
import { readSettings } from "../src/settings";
import { emptyStorage, engines, now, onPostgres, testServer } from "./support";

const version1 = readFileSync("server/test/version1.sql", "utf8");

/** Format 1 differed between the engines in one column's type. PostgreSQL wants parents first. */
function forPostgres(dump) {
  const parents = ["users", "workspaces"];
  const rank = (line) => {
    const index = parents.indexOf(/"(\w+)"/.exec(line)[1]);
    return index < 0 ? parents.length : index;
  };
  return dump
    .split("\n")
    .filter((line) => /^(CREATE|INSERT)/.test(line))
    .sort((a, b) => rank(a) - rank(b))
    .join("\n")
    .replace('"image" blob', '"image" bytea');
}

describe.each(engines)("stored data on %s", (engine) => {
  test.each(["database", "backup"])(
    "a version 1 %s opens whole",
    async (kind) => {
      const env = await emptyStorage(engine);
      if (kind === "backup") {
        const file = join(env.DATA_DIR, "saturday.sqlite");
        new Database(file).exec(version1).close();
        await restore(readSettings(env), file);
      } else if (env.DATABASE_URL)
        await onPostgres(forPostgres(version1), env.DATABASE_URL);
      else
        new Database(join(env.DATA_DIR, "toolbox.sqlite"))
          .exec(version1)
          .close();
      const { call } = await testServer(engine, { env });
      const { token } = (
        await call("POST", "/auth/login", {
          body: { email: "captain@example.org", password: "correct horse" },
        })
      ).body;
      const [workspace] = (await call("GET", "/workspaces", { token })).body;
      const path = `/workspaces/${workspace.id}`;
      const { items } = (await call("GET", `${path}/changes`, { token })).body;
      expect(items).toMatchObject({
        "score-sheets": [{ red: { rings: 2 }, redTotal: 14 }],
        "team-scouts": [{ teamNumber: 1234, notes: "Fast" }],
        "match-scouts": [
          { events: [{ t: 3, key: "rings" }], estimatedScore: 7 },
        ],
        plans: [{ name: "Plan A" }],
        "scheduled-matches": [{ matchNumber: 5 }],
        competitions: [{ name: "Qualifier" }],
      });
      const edited = await call(
        "PUT",
        `${path}/score-sheets/${items["score-sheets"][0].id}`,
        { token, body: { red: { rings: 3 }, updatedAt: now() } },
      );
      expect(edited.body.redTotal).toBe(21);
    },
  );

  test("data from a newer release is refused", async () => {
    const { env, app } = await testServer(engine);
    await app.db.insertInto("schemaVersion").values({ version: 999 }).execute();
    await expect(testServer(engine, { env })).rejects.toThrow("newer release");
  });
});
