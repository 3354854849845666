import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { steps } from "../src/db/migrations/steps";
import { release1Server, release1Storage } from "./release1";
import { emptyStorage, engines, testServer } from "./support";

describe.each(engines)("stored data on %s", (engine) => {
  test.each(["database", "backup"])(
    "a %s of release 1.0.0 opens whole",
    async (kind) => {
      const { captain, path, workspace, signUp } = await release1Server(
        engine,
        kind,
      );
      expect(workspace).toMatchObject({ teamNumber: 4321, joinCode: "7HKTM7" });
      expect((await captain.call("GET", `${path}/members`)).body).toMatchObject(
        [
          { displayName: "Captain", role: "captain" },
          { displayName: "Scout", role: "member" },
        ],
      );
      const { items, missingPhotos } = (
        await captain.call("GET", `${path}/changes`)
      ).body;
      expect(
        [
          "competitions",
          "team-scouts",
          "score-sheets",
          "match-scouts",
          "plans",
        ].map((name) => items[name].length),
      ).toEqual([2, 3, 2, 4, 1]);
      expect(missingPhotos).toBeUndefined();
      const { photoUrl } = items["team-scouts"].find((team) => team.photoUrl);
      expect((await captain.call("GET", photoUrl)).bytes).toHaveLength(269);
      const joined = await (
        await signUp()
      ).call("POST", "/workspaces/join", { joinCode: "7HKTM7" });
      expect(joined.body.id).toBe(workspace.id);
    },
  );

  test.each([
    ["a new", emptyStorage],
    ["an upgraded", release1Storage],
  ])(
    "%s database is past the three versions that release 1.0.0 opens",
    async (_, storage) => {
      const { app } = await testServer(engine, { env: await storage(engine) });
      const versions = await app.db
        .selectFrom("schemaVersion")
        .selectAll()
        .execute();
      expect(versions.length).toBeGreaterThan(3);
    },
  );

  test("an upgrade that fails part-way changes nothing, and can be tried again", async () => {
    const env = await release1Storage(engine);
    const mend = () => void delete steps["999-failing"];
    onTestFinished(mend);
    steps["999-failing"] = {
      async up(db) {
        await db.deleteFrom("memberships").execute();
        throw new Error("The power went.");
      },
    };
    await expect(testServer(engine, { env })).rejects.toThrow(
      "The power went.",
    );
    mend();
    const { app } = await testServer(engine, { env });
    expect(
      await app.db.selectFrom("memberships").selectAll().execute(),
    ).toHaveLength(2);
  });

  test("data from a newer release is refused", async () => {
    const { env, app } = await testServer(engine);
    await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(
      app.db,
    );
    await expect(testServer(engine, { env })).rejects.toThrow("newer release");
  });
});

test.runIf(engines.includes("postgres"))(
  "two servers can keep their data in two schemas of one PostgreSQL database",
  async () => {
    const first = await testServer("postgres");
    const { email } = await first.signUp();
    await first.app.db.schema.createSchema("second").execute();
    const url = new URL(first.env.DATABASE_URL);
    url.searchParams.set("options", "-c search_path=second");
    const second = await testServer("postgres", {
      env: { ...first.env, DATABASE_URL: url.href },
    });
    expect((await second.signUp(email)).email).toBe(email);
  },
);
