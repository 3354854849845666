import { withoutSyncedAt } from "@toolbox/rules/merge";
import { randomUUID } from "node:crypto";
import { teamScoutId } from "@toolbox/rules/records";
import { afterEach, expect, test, vi } from "vitest";
import { ApiError } from "../api/errors";
import { phoneOn, takePhoto } from "./test/device";
import { fakeServer, findSeason } from "./test/fakeApi";

const entry = (matchNumber) => ({
  matchNumber,
  teamNumber: 1234,
  alliance: "red",
});
async function setUp(overrides?) {
  const server = fakeServer();
  return {
    server,
    phone: await phoneOn(server, overrides),
    team: teamScoutId(server.workspace.id, 1234),
  };
}
async function saveThree({ engine }) {
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  for (const [index, id] of ids.entries())
    await engine.save("match-scouts", id, entry(index + 1));
  return ids;
}
afterEach(() => vi.useRealTimers());

test.each(["edit", "retry", "discard"])(
  "a refused record blocks nothing, and leaves by %s",
  async (remedy) => {
    const { server, phone } = await setUp();
    const [, second] = await saveThree(phone);
    phone.api.switches.refuse = (_, id) =>
      id === second && new ApiError(422, "invalid", "Too many launches.");
    await phone.engine.sync();
    await phone.restart();
    expect(server.records().map((record) => record.matchNumber)).toEqual([
      1, 3,
    ]);
    expect(phone.state().queue).toMatchObject([
      { id: second, problem: "Too many launches." },
    ]);

    phone.api.switches.refuse = undefined;
    if (remedy === "edit")
      await phone.engine.save("match-scouts", second, { comments: "mended" });
    else await phone.engine[remedy](phone.state().queue[0].key);
    await phone.engine.sync();
    expect(phone.state().queue).toEqual([]);
    const stored = server.records().find(({ id }) => id === second);
    expect(stored?.comments).toBe({ edit: "mended", retry: "" }[remedy]);
    expect(phone.get("match-scouts", second)).toEqual(
      stored && withoutSyncedAt(stored),
    );
  },
);

test("a removed member's unsent entries can still be handed over", async () => {
  const { server, phone, team } = await setUp();
  const captain = await phoneOn(server);
  await captain.engine.save("team-scouts", team, {
    teamNumber: 1234,
    notes: "secret",
  });
  await captain.engine.sync();
  await phone.engine.sync();
  await saveThree(phone);
  server.removeMember(phone.userId);
  await phone.engine.sync();
  await phone.restart();
  expect(phone.state().ended).toBe("not_member");
  expect([...phone.storage.data.values()].join()).not.toContain("secret");

  const bundle = {
    "match-scouts": [...phone.state().records["match-scouts"].values()],
  };
  expect(await captain.engine.receive(bundle)).toEqual({
    added: 3,
    updated: 0,
    unchanged: 0,
  });
  expect(await captain.engine.receive(bundle)).toEqual({
    added: 0,
    updated: 0,
    unchanged: 3,
  });
  await captain.engine.sync();
  expect(
    server.records().filter(({ createdBy }) => createdBy === phone.userId),
  ).toHaveLength(3);
});

test("a bundle with one bad record is not taken in at all", async () => {
  const { server, phone } = await setUp();
  await saveThree(phone);
  const [good, bad] = phone.state().records["match-scouts"].values();
  const other = await phoneOn(server);
  await expect(
    other.engine.receive({ "match-scouts": [good, { ...bad, teamNumber: 0 }] }),
  ).rejects.toThrow("team number");
  expect(other.state().queue).toEqual([]);
});

test("a save that is invalid, or can be neither stored nor sent, is reported and not shown", async () => {
  const { phone } = await setUp();
  await expect(
    phone.engine.save("match-scouts", randomUUID(), entry(1000)),
  ).rejects.toThrow("1 to 999");
  phone.api.switches.offline = true;
  phone.storage.beforeWrite = () => {
    throw new Error("Disk full");
  };
  await expect(
    phone.engine.save("match-scouts", randomUUID(), entry(1)),
  ).rejects.toThrow("Disk full");
  expect(phone.state().records["match-scouts"].size).toBe(0);
});

test("a change too large to send is refused before it is queued", async () => {
  const { phone, team } = await setUp();
  const answer = (letter) =>
    phone.engine.save("team-scouts", team, {
      teamNumber: 1234,
      answers: {
        "biobuzz-2026": Object.fromEntries(
          Array.from({ length: 110 }, (_, n) => [
            `q${n}`,
            letter.repeat(10_000),
          ]),
        ),
      },
    });
  await answer("a");
  await expect(answer("b")).rejects.toThrow("2 MB");
  expect(phone.state().queue).toHaveLength(1);
});

test("a 401 signs out with its reason and keeps the queue", async () => {
  const { phone } = await setUp({ onSignedOut: vi.fn() });
  await saveThree(phone);
  phone.api.switches.refuse = () => new ApiError(401, "signed_out", "Sign in.");
  await phone.engine.sync();
  expect(phone.onSignedOut).toHaveBeenCalledExactlyOnceWith("Sign in.");
  expect(phone.state().queue.map(({ problem }) => problem)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test("an item that always times out starves neither other records nor photos", async () => {
  const { server, phone, team } = await setUp();
  const [first] = await saveThree(phone);
  const photoId = randomUUID();
  await takePhoto(phone, team, 1234, photoId);
  phone.api.switches.refuse = (_, id) =>
    id === first && new ApiError(0, "unreachable", "Timed out.");
  await phone.engine.sync();
  await phone.engine.sync();
  expect(phone.state().queue).toMatchObject([{ id: first }]);
  expect(server.photos()).toEqual([photoId]);
});

test("work from a phone whose date was decades ahead goes through on retry", async () => {
  const { server, phone } = await setUp({ now: () => Date.now() + 1e12 });
  await saveThree(phone);
  await phone.engine.sync();
  expect(server.records()).toEqual([]);
  for (const { key } of phone.state().queue) await phone.engine.retry(key);
  await phone.engine.sync();
  expect(server.records()).toHaveLength(3);
});

test("untouched collections and records keep their identity", async () => {
  const { phone } = await setUp();
  const [first, second] = await saveThree(phone);
  await phone.engine.sync();
  const before = phone.state();
  await phone.engine.sync();
  expect(phone.state()).toBe(before);
  await phone.engine.remove("match-scouts", second);
  expect(phone.state().records.plans).toBe(before.records.plans);
  expect(phone.get("match-scouts", first)).toBe(
    before.records["match-scouts"].get(first),
  );
});

test("while active it sends at once, polls every 5 s and backs off from 1 s to 60 s", async () => {
  vi.useFakeTimers({ now: 1_800_000_000_000 });
  const { server, phone } = await setUp();
  phone.api.switches.delayMs = 100;
  phone.engine.setActive(true);
  await saveThree(phone);
  await vi.advanceTimersByTimeAsync(600);
  expect(server.records()).toHaveLength(3);

  const times = [];
  phone.api.switches.delayMs = 0;
  phone.api.switches.refuse = () =>
    times.push(Date.now()) > 1 && new ApiError(503, "busy", "Busy.");
  await vi.advanceTimersByTimeAsync(200_000);
  expect(
    times.slice(1).map((time, index) => (time - times[index]) / 1000),
  ).toEqual([5, 1, 2, 4, 8, 16, 32, 60, 60]);
  expect(phone.state().reachable).toBe(false);
  phone.engine.close();
});

test("after a restore from backup, phones send what the server lost", async () => {
  const { server, phone, team } = await setUp();
  await phone.engine.save("team-scouts", team, {
    teamNumber: 1234,
    notes: "old",
  });
  await phone.engine.sync();
  const restore = server.backUp();
  await saveThree(phone);
  await phone.engine.save("team-scouts", team, { notes: "new" });
  await phone.engine.sync();
  restore();
  await phone.engine.save("team-scouts", team, { location: "Pit 4" });
  await phone.engine.sync();
  await phone.engine.sync();
  expect(server.records()).toHaveLength(4);
  expect(server.records()[0]).toMatchObject({
    notes: "new",
    location: "Pit 4",
  });
  expect(phone.state().queue).toEqual([]);
});

test("editing a refused copy keeps the other versions that it carries", async () => {
  const { server, phone, team } = await setUp();
  const [offline, other] = [await phoneOn(server), await phoneOn(server)];
  await offline.engine.save("team-scouts", team, {
    teamNumber: 1234,
    notes: "one",
  });
  await offline.engine.save("team-scouts", team, { notes: "two" }, null);
  await phone.engine.receive({
    "team-scouts": [offline.get("team-scouts", team)],
  });
  phone.api.switches.refuse = (name) =>
    name && new ApiError(413, "storage_full", "Full.");
  await phone.engine.sync();
  phone.api.switches.refuse = undefined;
  await phone.engine.save("team-scouts", team, { location: "Pit 4" });
  await phone.engine.retry(phone.state().queue[0].key);
  await phone.engine.sync();
  await other.engine.sync();
  expect(other.get("team-scouts", team)).toMatchObject({
    notes: "two",
    location: "Pit 4",
    conflicts: [{ value: "one" }],
  });
});

test("an unsent sheet stays on the phone after its season lowers a max", async () => {
  const season = structuredClone(findSeason("decode-2025"));
  const { phone } = await setUp({ findSeason: () => season });
  const id = randomUUID();
  await phone.engine.save("score-sheets", id, { red: { depot: 9 } });
  season.elements.find(({ key }) => key === "depot").max = 5;
  await phone.restart();
  expect(phone.get("score-sheets", id)).toMatchObject({ redTotal: 5 });
});
