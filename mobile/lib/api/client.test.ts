import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test, vi } from "vitest";
import { phoneOn } from "../sync/test/device";
import { fakeServer } from "../sync/test/fakeApi";
import { recordsApi } from "./records";

const account = vi.hoisted(() => ({ server: "" }));
vi.mock("../storage/account", () => ({
  useAccount: { getState: () => account },
}));
vi.mock("../device/photoStore", () => ({}));

test.each([
  [413, expect.stringContaining("proxy")],
  [200, undefined],
  [403, undefined],
  [502, undefined],
])(
  "a proxy's own %i page leaves a save queued, and only 413 needs attention",
  async (status, problem) => {
    const proxy = createServer((_, reply) =>
      reply
        .writeHead(status, { "content-type": "text/html" })
        .end("<h1>No</h1>"),
    ).listen(0, "127.0.0.1");
    onTestFinished(() => void proxy.close());
    await once(proxy, "listening");
    account.server = `http://127.0.0.1:${proxy.address().port}`;
    const phone = await phoneOn(fakeServer());
    const put = vi.spyOn(phone.api, "put").mockImplementation(recordsApi.put);

    await phone.engine.save("plans", randomUUID(), { name: "Large" });
    await phone.engine.sync();
    expect(put).toHaveBeenCalledOnce();
    expect(phone.state().queue.map((item) => item.problem)).toEqual([problem]);
  },
);
