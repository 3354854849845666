import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { engines, password, testServer } from "./support";

describe.each(engines)("accounts and members on %s", (engine) => {
  test("removal changes the code; a captain hands over before leaving; an heir takes over from a deleted account", async () => {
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
