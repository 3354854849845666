import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { shippedSeasons } from "@toolbox/rules/season";
import { describe, expect, test } from "vitest";
import { resetPassword } from "../src/auth/accounts";
import { backup } from "../src/commands/backup";
import { restore } from "../src/commands/restore";
import { addSeason } from "../src/seasons/add";
import {
  engines,
  loseDatabase,
  now,
  pullAll,
  smallPhoto,
  testServer,
} from "./support";

/** Takes a backup, and returns the function that restores it. */
async function backUp({ settings }) {
  const file = join(settings.dataDir, `${randomUUID()}.sqlite`);
  await backup(settings, file);
  return () => restore(settings, file);
}
const savePlan = ({ captain, path }, name) =>
  captain.call("PUT", `${path}/plans/${randomUUID()}`, {
    name,
    updatedAt: now(),
  });
/** The names of the plans that a user sees, or the status that turns them away. */
async function plansOf(user, { path }) {
  const { status, body } = await user.call("GET", `${path}/plans`);
  return body.items?.map(({ name }) => name) ?? status;
}
const joins = async (user, { joinCode }) =>
  (await user.call("POST", "/workspaces/join", { joinCode })).status === 200;

describe.each(engines)("a restore over a live database on %s", (engine) => {
  test("puts the records back, but no removed member, deleted account, old code, password or captain", async () => {
    const server = await testServer(engine);
    const team = await server.team();
    const { captain, path, workspace, addMember } = team;
    const [removed, deleted, reset, signedOut] = await Promise.all(
      [1, 2, 3, 4].map(addMember),
    );
    await savePlan(team, "Before");
    const putBack = await backUp(server);

    await savePlan(team, "After");
    const newcomer = await addMember();
    await captain.call("DELETE", `${path}/members/${removed.id}`);
    await deleted.call("DELETE", "/auth/account");
    await signedOut.call("POST", "/auth/logout");
    await resetPassword(server.app.db, {
      email: reset.email,
      password: "a newer one",
    });
    const current = (
      await captain.call("PATCH", path, { ownerId: newcomer.id })
    ).body;

    for (let times = 0; times < 2; times++) {
      await putBack();
      const people = [captain, newcomer, removed, deleted, reset, signedOut];
      expect(
        await Promise.all(people.map((user) => plansOf(user, team))),
      ).toEqual([["Before"], ["Before"], 403, 401, 401, 401]);
      expect((await captain.call("GET", "/workspaces")).body).toEqual([
        current,
      ]);
      expect(await joins(removed, workspace)).toBe(false);
      expect((await server.signIn(deleted.email)).status).toBe(401);
      expect((await server.signIn(reset.email)).status).toBe(401);
      expect((await server.signIn(reset.email, "a newer one")).status).toBe(
        200,
      );
    }
  });

  test("keeps a newer team whole, with its photos and season, scored by the restored rules", async () => {
    const server = await testServer(engine);
    const putBack = await backUp(server);
    const season = structuredClone(shippedSeasons()[0]);
    season.elements.find(({ key }) => key === "autoTips").points = 25;
    await addSeason(server.app.db, season);
    await addSeason(server.app.db, {
      ...season,
      id: "next-2030",
      name: "Next",
    });
    const { captain, path } = await server.team();
    const sheet = await captain.call(
      "PUT",
      `${path}/score-sheets/${randomUUID()}`,
      { red: { autoTips: 2 }, updatedAt: now() },
    );
    expect(sheet.body.redTotal).toBe(50);
    await captain.call("PATCH", path, { seasonId: "next-2030" });
    const { url } = (await server.upload(captain, {}, smallPhoto)).body;

    await putBack();
    expect((await pullAll(captain, path)).records).toMatchObject([
      { id: sheet.body.id, redTotal: 40 },
    ]);
    expect((await captain.call("GET", url)).status).toBe(200);
    expect(
      (await captain.call("GET", "/seasons")).body.map(({ id }) => id),
    ).toContain("next-2030");
  });

  test("brings a deleted workspace back for its last members only, under a new code", async () => {
    const server = await testServer(engine);
    const team = await server.team();
    const [member, removed] = [await team.addMember(), await team.addMember()];
    await savePlan(team, "Before");
    const putBack = await backUp(server);
    await team.captain.call("DELETE", `${team.path}/members/${removed.id}`);
    await team.captain.call("DELETE", team.path);

    await putBack();
    expect([await plansOf(member, team), await plansOf(removed, team)]).toEqual(
      [["Before"], 403],
    );
    expect(await joins(removed, team.workspace)).toBe(false);
  });

  test("leaves the only account deleted, and the one that has its email since then in place", async () => {
    const server = await testServer(engine);
    const team = await server.team();
    const putBack = await backUp(server);
    await team.captain.call("DELETE", "/auth/account");
    expect(await putBack()).toContain("accounts: 0, workspaces: 0");
    const again = await server.signUp(team.captain.email);
    await putBack();
    expect(await plansOf(again, team)).toBe(410);
  });

  test("gives nothing to whoever took a lost account's email or a lost workspace's id", async () => {
    const server = await testServer(engine);
    const team = await server.team();
    await savePlan(team, "Secret");
    const putBack = await backUp(server);
    await loseDatabase(server.app.db);
    const [sameEmail, sameId] = [
      await server.signUp(team.captain.email),
      await server.signUp(),
    ];
    await sameId.call("POST", "/workspaces", team.workspace);

    await putBack();
    const people = [team.captain, sameEmail, sameId];
    expect(
      await Promise.all(people.map((user) => plansOf(user, team))),
    ).toEqual([["Secret"], 401, 403]);
  });

  test("takes members and passwords from the backup when that is the newer side", async () => {
    const server = await testServer(engine);
    const team = await server.team();
    const removed = await team.addMember();
    const putBackOlder = await backUp(server);
    const newcomer = await team.addMember();
    await team.captain.call("DELETE", `${team.path}/members/${removed.id}`);
    await resetPassword(server.app.db, {
      email: team.captain.email,
      password: "a newer one",
    });
    const putBackNewer = await backUp(server);

    await loseDatabase(server.app.db);
    await putBackOlder();
    await putBackNewer();
    const people = [newcomer, removed, team.captain];
    expect(
      await Promise.all(people.map((user) => plansOf(user, team))),
    ).toEqual([[], 403, 401]);
    expect(
      (await server.signIn(team.captain.email, "a newer one")).status,
    ).toBe(200);
  });
});
