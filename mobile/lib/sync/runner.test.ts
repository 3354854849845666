import { randomUUID } from "node:crypto";
import { afterEach, expect, test, vi } from "vitest";
import { ApiError } from "../api/errors";
import { phoneOn } from "./test/device";
import { fakeServer } from "./test/fakeApi";

const began = 1_800_000_000_000;
const seconds = () => (Date.now() - began) / 1000;
const gapsIn = (times) => times.slice(1).map((time, at) => time - times[at]);

async function setUp(photos) {
  vi.useFakeTimers({ now: began });
  const server = fakeServer();
  const polls = [];
  const phone = await phoneOn(server, {
    onChanges: () => polls.push(seconds()),
  });
  for (let n = 0; n < photos; n++)
    await phone.engine.addPhoto(randomUUID(), randomUUID());
  phone.engine.setActive(true);
  return { server, phone, polls };
}
afterEach(() => vi.useRealTimers());

test("an item that keeps failing backs off, and polls go on every 5 s", async () => {
  const { server, phone, polls } = await setUp(1);
  const tries = [];
  phone.api.switches.refuse = (name) =>
    name && tries.push(seconds()) && new ApiError(503, "busy", "Busy.");
  await vi.advanceTimersByTimeAsync(200_000);
  expect(gapsIn(tries)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  expect(Math.max(...gapsIn([...polls, seconds()]))).toBe(5);

  phone.api.switches.refuse = undefined;
  await vi.advanceTimersByTimeAsync(60_000);
  expect(server.photos()).toHaveLength(1);
});

test("a backlog of photos holds up neither polls nor new saves", async () => {
  const { server, phone, polls } = await setUp(30);
  const { uploadPhoto } = phone.api;
  phone.api.uploadPhoto = async (...photo) => {
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return uploadPhoto(...photo);
  };
  await vi.advanceTimersByTimeAsync(1000);
  await phone.engine.save("plans", randomUUID(), { name: "Meanwhile" });
  await vi.advanceTimersByTimeAsync(6000);
  expect(server.records()).toHaveLength(1);

  await vi.advanceTimersByTimeAsync(90_000);
  expect(server.photos()).toHaveLength(30);
  expect(Math.max(...gapsIn(polls))).toBe(6);
});
