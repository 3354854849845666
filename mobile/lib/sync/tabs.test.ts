import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ApiError } from "../api/errors";
import { phoneOn } from "./test/device";
import { fakeServer } from "./test/fakeApi";

const id = randomUUID();
const names = ({ records }) =>
  [...records.plans.values()].map(({ name }) => name).sort();

test("two tabs that save at one instant show each other's work, and another user sees none", async () => {
  const server = fakeServer();
  const first = await phoneOn(server, { now: () => 1_800_000_000_000 });
  const second = await first.newTab();
  await Promise.all([
    first.engine.save("plans", id, { name: "A" }),
    second.engine.save("plans", randomUUID(), { name: "B" }),
  ]);
  for (const tab of [first, second])
    await expect.poll(() => names(tab.state())).toEqual(["A", "B"]);
  expect(
    (await phoneOn(server, { storage: first.storage })).state().queue,
  ).toEqual([]);

  await second.engine.sync();
  await expect.poll(() => first.state().queue).toEqual([]);
  expect(first.state().records).toEqual(second.state().records);
});

test("a tab that has not yet heard of a mended item can't remove it", async () => {
  const server = fakeServer();
  const phone = await phoneOn(server);
  await phone.engine.save("plans", id, { name: "Refused" });
  phone.api.switches.refuse = (name) =>
    name && new ApiError(422, "invalid", "No.");
  await phone.engine.sync();
  phone.api.switches.refuse = undefined;
  const deaf = await phoneOn(server, {
    userId: phone.userId,
    storage: phone.storage,
  });
  await phone.engine.save("plans", id, { name: "Mended" });
  await deaf.engine.retry(deaf.state().queue[0].key);
  await deaf.engine.sync();
  await phone.restart();
  await phone.engine.sync();
  expect(server.records()).toMatchObject([{ name: "Mended" }]);
});

test("a slow reply does not undo what the other tab has pulled since", async () => {
  const server = fakeServer();
  const [writer, fast] = [await phoneOn(server), await phoneOn(server)];
  const rename = async (name) => {
    await writer.engine.save("plans", id, { name });
    await writer.engine.sync();
  };
  await fast.engine.sync();
  const slow = await fast.newTab();
  await rename("Old");
  const { changes } = slow.api;
  slow.api.changes = async (...args) => {
    slow.api.changes = changes;
    const page = await changes(...args);
    await rename("New");
    await fast.engine.sync();
    await expect.poll(() => names(slow.state())).toEqual(["New"]);
    return page;
  };
  await slow.engine.sync();
  await fast.restart();
  expect(names(fast.state())).toEqual(["New"]);
});
