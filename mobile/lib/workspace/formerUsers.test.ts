import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { disk } from "../storage/disk";
import { phoneOn } from "../sync/test/device";
import { fakeServer } from "../sync/test/fakeApi";
import { noteFormerUser, takeOverFormerUser } from "./formerUsers";

vi.mock("../api/client", () => ({ serverUrl: () => "https://example.org" }));
vi.mock("../storage/disk", async () => ({
  disk: (await import("../sync/test/device")).memoryStorage(),
}));

/** A member signs out with one plan sent and one not. Then a new account has their email. */
async function signUpAgain({ restored }) {
  disk.data.clear();
  const server = fakeServer();
  const { workspace } = server;
  const restore = server.backUp();
  const old = await phoneOn(server, { storage: disk });
  await old.engine.save("plans", randomUUID(), { name: "Sent" });
  await old.engine.sync();
  await old.engine.save("plans", randomUUID(), { name: "Unsent" });
  const email = "scout@example.org";
  await noteFormerUser({ id: old.userId, email }, [workspace]);

  if (restored) restore();
  const { epoch } = await server.join().api.changes();
  const fresh = server.stranger();
  const former = await takeOverFormerUser({
    user: { id: fresh.userId, email },
    epoch,
  });
  const phone = await phoneOn(
    { workspace, join: () => fresh },
    { storage: disk },
  );
  const plans = () =>
    [...phone.state().records.plans.values()].map(({ name }) => name).sort();
  return { server, former, phone, plans };
}

test("whoever takes a deleted account's email gets nothing of it", async () => {
  const { former, plans } = await signUpAgain({ restored: false });
  expect(former).toBeUndefined();
  expect(plans()).toEqual([]);
});

test("after a restore the new account has the unsent work, and the rest only once it is let in", async () => {
  const { server, former, phone, plans } = await signUpAgain({
    restored: true,
  });
  expect(former.workspaces).toEqual([{ ...server.workspace, joinCode: "" }]);
  expect(plans()).toEqual(["Unsent"]);

  server.admit(phone.userId);
  await phone.engine.sync();
  expect(plans()).toEqual(["Sent", "Unsent"]);
  expect(server.records()).toHaveLength(2);
});
