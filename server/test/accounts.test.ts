import { randomUUID } from "node:crypto";
import { shippedSeasons } from "@toolbox/rules/season";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { engines, now, password, testServer } from "./support";

describe.each(engines)("accounts and members on %s", (engine) => {
  test("removal changes the code; a captain hands over before leaving; a member takes over from a deleted account", async () => {
    const { captain, path, workspace, addMember } = await (
      await testServer(engine)
    ).team();
    const [second, third, removed] = [
      await addMember(),
      await addMember(),
      await addMember(),
    ];
    await captain.call("DELETE", `${path}/members/${removed.id}`);
    expect((await removed.call("GET", `${path}/changes`)).body.code).toBe(
      "not_member",
    );
    expect(
      (
        await removed.call("POST", "/workspaces/join", {
          joinCode: workspace.joinCode,
        })
      ).body.code,
    ).toBe("wrong_code");
    expect(
      (await captain.call("DELETE", `${path}/members/${captain.id}`)).body.code,
    ).toBe("captain_must_hand_over");
    expect(
      (await captain.call("PATCH", path, { ownerId: removed.id })).status,
    ).toBe(422);
    await captain.call("PATCH", path, { ownerId: second.id });
    expect(
      (await captain.call("DELETE", `${path}/members/${captain.id}`)).status,
    ).toBe(204);
    await second.call("DELETE", "/auth/account");
    expect((await third.call("GET", `${path}/members`)).body).toMatchObject([
      { userId: third.id, role: "captain" },
    ]);
  });

  test("a workspace comes back under its id only if the server has lost it", async () => {
    const server = await testServer(engine);
    const { captain, workspace, path } = await server.team();
    const stranger = await server.signUp();
    const bringBack = (id) =>
      stranger.call("POST", "/workspaces", {
        id,
        teamNumber: 1,
        teamName: "Back",
      });
    expect((await bringBack(workspace.id.toUpperCase())).body.code).toBe(
      "workspace_exists",
    );
    expect((await captain.call("GET", "/workspaces")).body).toEqual([
      workspace,
    ]);
    await captain.call("DELETE", path);
    expect((await bringBack(workspace.id)).body.code).toBe("workspace_deleted");
    const id = randomUUID();
    await bringBack(id);
    expect((await stranger.call("GET", "/workspaces")).body).toMatchObject([
      { id, ownerId: stranger.id },
    ]);
  });

  test("creating a workspace again under its id, even at the same moment, makes one", async () => {
    const first = await testServer(engine);
    const second =
      engine === "postgres"
        ? await testServer(engine, { env: first.env })
        : first;
    const { token, call } = await first.signUp();
    const body = { id: randomUUID(), teamNumber: 4321, teamName: "Gears" };
    const replies = await Promise.all(
      [first, second, first].map((server) =>
        server.call("POST", "/workspaces", { token, body }),
      ),
    );
    const workspaces = (await call("GET", "/workspaces")).body;
    for (const reply of replies) expect([reply.body]).toEqual(workspaces);
  });

  test("an old code with vowels works until it is renewed, which keeps out someone who left", async () => {
    const { app, team, signUp } = await testServer(engine);
    const [{ captain, path }, scout] = [await team(), await signUp()];
    await app.db
      .updateTable("workspaces")
      .set({ joinCode: "AEUY34" })
      .execute();
    const join = async (joinCode) =>
      (await scout.call("POST", "/workspaces/join", { joinCode })).status;
    expect(await join("aeu-y34")).toBe(200);
    await scout.call("DELETE", `${path}/members/${scout.id}`);
    const codes = [];
    while (codes.length < 20)
      codes.push(
        (await captain.call("POST", `${path}/join-code`)).body.joinCode,
      );
    expect(codes.join("")).toMatch(/^[^AEIOUY]{120}$/);
    expect([
      await join("AEUY34"),
      await join(codes[0]),
      await join(codes[19]),
    ]).toEqual([404, 404, 200]);
  });

  test("a new password needs the current one, and tells other phones why they were signed out", async () => {
    const { call, signUp, signIn } = await testServer(engine);
    const user = await signUp();
    const { token } = (await signIn(user.email)).body;
    const change = async (currentPassword, newPassword = "battery staple") =>
      (
        await user.call("POST", "/auth/password", {
          currentPassword,
          newPassword,
        })
      ).status;
    expect([
      await change("a wrong guess"),
      await change(password, "short"),
    ]).toEqual([403, 422]);
    expect((await call("GET", "/workspaces", { token })).status).toBe(200);

    expect(await change(password)).toBe(204);
    expect((await user.call("GET", "/workspaces")).status).toBe(200);
    expect(await call("GET", "/workspaces", { token })).toMatchObject({
      status: 401,
      body: {
        code: "signed_out",
        message: expect.stringContaining("password was changed"),
      },
    });
    expect((await signIn(user.email)).status).toBe(401);
    expect((await signIn(user.email, "battery staple")).status).toBe(200);
    for (let guess = 2; guess <= 11; guess++)
      expect(await change("a wrong guess")).toBe(guess <= 10 ? 403 : 429);
  });

  test("a captain is told who would take over, by their new name, and that member does", async () => {
    const { captain, path, workspace, addMember } = await (
      await testServer(engine)
    ).team();
    const captainOf = async () =>
      (await captain.call("GET", "/auth/account")).body.captainOf;
    expect(await captainOf()).toEqual([{ workspace }]);
    const [first] = [await addMember(), await addMember()];
    const rename = (displayName) =>
      first.call("PATCH", "/auth/account", { displayName });
    expect((await rename("  ")).status).toBe(422);
    await rename(" Zoë ");
    expect(await captainOf()).toMatchObject([
      { nextCaptain: { displayName: "Zoë" } },
    ]);
    await captain.call("DELETE", "/auth/account");
    expect((await first.call("GET", `${path}/members`)).body[0]).toMatchObject({
      displayName: "Zoë",
      role: "captain",
    });
    expect((await captain.call("GET", "/workspaces")).body.message).toBe(
      "Your account was deleted.",
    );
  });

  test("a team scout's gameData follows the workspace to another season and back", async () => {
    const { captain, path } = await (await testServer(engine)).team();
    const [first, second] = shippedSeasons();
    await captain.call("PUT", `${path}/team-scouts/${randomUUID()}`, {
      teamNumber: 1234,
      gameData: { arm: "Long" },
      updatedAt: now(),
    });
    for (const [{ id }, gameData] of [
      [second, {}],
      [first, { arm: "Long" }],
    ]) {
      await captain.call("PATCH", path, { seasonId: id });
      expect(
        (await captain.call("GET", `${path}/team-scouts`)).body.items[0]
          .gameData,
      ).toEqual(gameData);
    }
  });

  test("guesses are limited for a quarter of an hour, and a sign-in slides for a year", async () => {
    const { call, signUp } = await testServer(engine);
    const [user, other] = [await signUp(), await signUp()];
    const login = async (email, password) =>
      (await call("POST", "/auth/login", { body: { email, password } })).status;
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => login(user.email, "a wrong guess")),
    );
    expect(guesses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect(await login(` ${other.email.toUpperCase()} `, password)).toBe(200);
    for (let n = 0; n < 11; n++)
      expect(
        (await user.call("POST", "/workspaces/join", { joinCode: "AAAAA\0" }))
          .status,
      ).toBe(n < 10 ? 404 : 429);

    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => vi.useRealTimers());
    for (const [days, status] of [
      [300, 200],
      [300, 200],
      [366, 401],
    ]) {
      vi.setSystemTime(Date.now() + days * 86_400_000);
      expect((await user.call("GET", "/workspaces")).status).toBe(status);
    }
    expect(await login(user.email, password)).toBe(200);
  });

  test("a listening server sweeps out what has run out, at once and then hourly", async () => {
    vi.useFakeTimers({ toFake: ["Date", "setInterval", "clearInterval"] });
    onTestFinished(() => vi.useRealTimers());
    const { app, signUp } = await testServer(engine);
    const count = async (table) =>
      (await app.db.selectFrom(table).selectAll().execute()).length;
    await signUp();
    vi.setSystemTime(Date.now() + 366 * 86_400_000);
    const recent = await signUp();
    await app.listen({ host: "127.0.0.1", port: 0 });
    await expect.poll(() => count("sessions")).toBe(1);
    expect(await count("rateLimits")).toBe(1);
    vi.advanceTimersByTime(3_600_000);
    await expect.poll(() => count("rateLimits")).toBe(0);
    expect((await recent.call("GET", "/workspaces")).status).toBe(200);
  });
});
