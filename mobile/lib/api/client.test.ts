import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test, vi } from "vitest";
import { phoneOn } from "../sync/test/device";
import { fakeServer } from "../sync/test/fakeApi";
import { deleteAccount } from "./auth";
import { setBearer } from "./client";
import { recordsApi } from "./records";
import { deleteWorkspace, listWorkspaces, removeMember } from "./workspaces";

const account = vi.hoisted(() => ({ server: "" }));
vi.mock("../storage/account", () => ({
  useAccount: { getState: () => account },
}));
vi.mock("../device/photoStore", () => ({ photoPart: () => new Blob([]) }));

async function answerWith(status, body) {
  const proxy = createServer((_, reply) =>
    reply.writeHead(status).end(body),
  ).listen(0, "127.0.0.1");
  onTestFinished(() => void proxy.close());
  await once(proxy, "listening");
  account.server = `http://127.0.0.1:${proxy.address().port}`;
}

test.each([
  [413, expect.stringContaining("proxy")],
  [200, undefined],
  [403, undefined],
  [502, undefined],
])(
  "a proxy's own %i page leaves a save queued, and only 413 needs attention",
  async (status, problem) => {
    await answerWith(status, "<h1>No</h1>");
    const phone = await phoneOn(fakeServer());
    const put = vi.spyOn(phone.api, "put").mockImplementation(recordsApi.put);

    await phone.engine.save("plans", randomUUID(), { name: "Large" });
    await phone.engine.sync();
    expect(put).toHaveBeenCalledOnce();
    expect(phone.state().queue.map((item) => item.problem)).toEqual([problem]);
  },
);

const id = randomUUID();
const photo = JSON.stringify({ id, url: `/media/${id}` });
test.each([
  ["deleting an account", deleteAccount, 204, ""],
  ["deleting a workspace", deleteWorkspace, 204, ""],
  ["removing a member", removeMember, 204, ""],
  ["an upload", recordsApi.uploadPhoto, 200, photo],
])("a captive portal's 200 does not pass for %s", async (_, send, ...done) => {
  for (const page of ["<h1>Guest Wi-Fi</h1>", '{"captive":true}', ""]) {
    await answerWith(200, page);
    await expect(send(id, id)).rejects.toMatchObject({ code: "unreachable" });
  }
  await answerWith(...done);
  await expect(send(id, id)).resolves.toBeUndefined();
});

test("a reply is dropped if someone else has signed in while it was on its way", async () => {
  await answerWith(200, "[]");
  onTestFinished(() => setBearer(undefined));
  setBearer({ token: "first", onRefused: vi.fn() });
  const late = listWorkspaces();
  setBearer({ token: "second", onRefused: vi.fn() });
  await expect(late).rejects.toMatchObject({ code: "unreachable" });
  await expect(listWorkspaces()).resolves.toEqual([]);
});
