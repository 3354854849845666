import { afterEach, expect, test, vi } from "vitest";
import { openTable } from "./indexedDb.web";

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test("a write of many keys gets longer before it is repeated", async () => {
  vi.useFakeTimers();
  const transaction = { addEventListener() {}, objectStore() {}, commit() {} };
  vi.stubGlobal("window", {
    indexedDB: {
      open() {
        const result = { transaction: () => transaction, close() {} };
        const request = { result };
        setTimeout(() => request.onsuccess());
        return request;
      },
    },
  });
  vi.stubGlobal("document", { createElement() {} });

  const write = vi.fn(() => new Promise(() => {}));
  void openTable("toolbox", "entries")("readwrite", write, 15_000);
  await vi.advanceTimersByTimeAsync(30_000);
  expect(write).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(11_000);
  expect(write).toHaveBeenCalledTimes(2);
});
