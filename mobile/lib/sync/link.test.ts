import { randomUUID } from "node:crypto";
import { teamScoutId } from "@toolbox/rules/records";
import { afterEach, expect, test, vi } from "vitest";
import { ApiError } from "../api/errors";
import { phoneOn, takePhoto } from "./test/device";
import { fakeServer } from "./test/fakeApi";

const began = 1_800_000_000_000;
const seconds = () => (Date.now() - began) / 1000;
const gapsIn = (times) =>
  times.slice(1).map((time, at) => Math.round(time - times[at]));
const pass = (count) => vi.advanceTimersByTimeAsync(count * 1000);
const savePlan = ({ engine }, name) =>
  engine.save("plans", randomUUID(), { name });
const names = (server) => server.records().map(({ name }) => name);

/** The server answers at once, and any reply but an empty page takes `count` seconds to arrive. */
function slow({ api }, method, count) {
  const call = api[method];
  api[method] = async (...args) => {
    const reply = await call(...args);
    if (JSON.stringify(reply.items) !== "{}")
      await new Promise((resolve) => setTimeout(resolve, count * 1000));
    return reply;
  };
}

async function setUp({ photos = 0, plans = 0 } = {}) {
  vi.useFakeTimers({ now: began });
  const server = fakeServer({ pageSize: plans ? 2 : undefined });
  const polls = [];
  const phone = await phoneOn(server, {
    onChanges: () => polls.push(seconds()),
  });
  for (let team = 1; team <= photos; team++)
    await takePhoto(
      phone,
      teamScoutId(server.workspace.id, team),
      team,
      randomUUID(),
    );
  const other = await phoneOn(server);
  for (let n = 0; n < plans; n++) await savePlan(other, "Theirs");
  return { server, phone, other, polls };
}
afterEach(() => vi.useRealTimers());

test("an item that keeps failing backs off and shows why, and polls go on every 5 s", async () => {
  const { server, phone, polls } = await setUp({ photos: 1 });
  const tries = [];
  phone.api.switches.refuse = (name) =>
    name === "media" &&
    tries.push(seconds()) &&
    new ApiError(503, "busy", "Busy.");
  await phone.engine.sync();
  tries.length = 0;
  phone.engine.setActive(true);
  await pass(200);
  expect(gapsIn(tries)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  expect(Math.max(...gapsIn([...polls, seconds()]))).toBe(5);
  expect(phone.state().failure).toMatchObject({
    status: 503,
    message: "Busy.",
  });

  phone.api.switches.refuse = undefined;
  await pass(60);
  expect(server.photos()).toHaveLength(1);
  expect(phone.state().failure).toBeUndefined();
});

test("a photo that takes a minute holds up neither polls nor new saves", async () => {
  const { server, phone, polls } = await setUp({ photos: 2 });
  slow(phone, "uploadPhoto", 60);
  phone.engine.setActive(true);
  await pass(1);
  await savePlan(phone, "Meanwhile");
  await pass(0.1);
  expect(names(server)).toContain("Meanwhile");

  await pass(120);
  expect(phone.state().queue).toEqual([]);
  expect(Math.max(...gapsIn(polls))).toBe(5);
});

test("a photo is uploaded once, though a slow poll still lists it as missing", async () => {
  const { phone } = await setUp({ photos: 1 });
  slow(phone, "changes", 10);
  phone.api.switches.refuse = (name) =>
    name === "media" && seconds() < 6 && new ApiError(503, "busy", "Busy.");
  const upload = vi.spyOn(phone.api, "uploadPhoto");
  phone.engine.setActive(true);
  await pass(60);
  expect(upload).toHaveResolvedTimes(1);
});

test("a slow first sync shows its progress, holds up no save and leaves the clock right", async () => {
  const { server, phone, other } = await setUp({ plans: 5 });
  await other.engine.sync();
  slow(phone, "changes", 30);
  phone.engine.setActive(true);
  await pass(1);
  expect(phone.state().receiving).toEqual({ done: 0 });
  await savePlan(phone, "Mine");
  await pass(0.1);
  expect(names(server)).toContain("Mine");

  await pass(30);
  expect(phone.state().receiving).toEqual({ done: 2, left: 3 });
  expect(phone.state().queue).toEqual([]);
  await pass(60);
  expect(phone.state().receiving).toBeUndefined();
  expect(phone.state().records.plans.size).toBe(6);
  await savePlan(phone, "On time");
  expect(phone.state().queue[0].write.updatedAt).toBe(new Date().toISOString());
});

test("a page that a save has overtaken does not bring the old value back", async () => {
  const { server, phone, other } = await setUp({ plans: 1 });
  await other.engine.sync();
  await phone.engine.sync();
  const [{ id }] = server.records();
  await other.engine.save("plans", id, { name: "Renamed" });
  await other.engine.sync();
  slow(phone, "changes", 30);
  phone.engine.setActive(true);
  await pass(1);
  await phone.engine.save("plans", id, { name: "Latest" });
  await pass(30);
  expect(phone.state().queue).toEqual([]);
  expect(phone.get("plans", id).name).toBe("Latest");
});

test("a save goes ahead of a long hand-over", async () => {
  const { server, phone, other } = await setUp({ plans: 40 });
  await phone.engine.receive({
    plans: [...other.state().records.plans.values()],
  });
  slow(phone, "put", 1);
  phone.engine.setActive(true);
  await pass(3.5);
  await savePlan(phone, "Mine");
  await pass(1);
  expect(names(server).indexOf("Mine")).toBe(4);
});

test("a signal that returns unannounced is used within 5 s, however long it was gone", async () => {
  const { phone } = await setUp();
  phone.api.switches.offline = true;
  phone.engine.setActive(true);
  await savePlan(phone, "Offline");
  await pass(610);
  expect(phone.state().reachable).toBe(false);
  phone.api.switches.offline = false;
  await pass(5.1);
  expect(phone.state()).toMatchObject({
    reachable: true,
    failure: undefined,
    queue: [],
  });
});
