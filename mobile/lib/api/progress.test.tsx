// React Native's own XMLHttpRequest under axios, with the native network module played by the test.
import axios from "axios";
import { z } from "zod";
import { call } from "./client";
import { noteSystemReport, useConnected } from "./connection";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => {
  const events = new (require("node:events").EventEmitter)();
  const network = {
    events,
    addListener(name, hear) {
      events.on(name, hear);
      return { remove: () => events.off(name, hear) };
    },
    sendRequest(...[, , , , , , incremental, timeout, created]) {
      network.last = { incremental, timeout };
      created(1);
    },
    abortRequest: jest.fn(),
  };
  return { __esModule: true, default: network };
});
jest.mock("axios", () => {
  globalThis.XMLHttpRequest =
    require("react-native/Libraries/Network/XMLHttpRequest").default;
  return jest.requireActual("axios");
});

const network = require("react-native/Libraries/Network/RCTNetworking").default;
const native = (event, ...args) => network.events.emit(event, [1, ...args]);
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function begin(config = {}) {
  const ending = { result: undefined };
  call(z.array(z.number()), {
    url: "https://server.test/changes",
    ...config,
  }).then(
    (reply) => (ending.result = reply),
    ({ code }) => (ending.result = code),
  );
  await pass(0);
  return ending;
}

async function answer(pieces, secondsApart = 0) {
  native("didReceiveNetworkResponse", 200, {}, "");
  for (const [index, piece] of pieces.entries()) {
    await pass(secondsApart);
    native("didReceiveNetworkIncrementalData", piece, index + 1, -1);
  }
  native("didCompleteNetworkResponse", "", false);
  await pass(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  axios.defaults.adapter = "xhr";
  network.abortRequest.mockClear();
});

test("a reply that keeps coming may take any time", async () => {
  const ending = await begin();
  expect(network.last).toEqual({ incremental: true, timeout: 0 });
  await answer(["[", "1,", "2,", "3", "]"], 14);
  expect(ending.result).toEqual([1, 2, 3]);
});

test("a call ends 15 s after its last progress", async () => {
  const ending = await begin();
  await pass(10);
  native("didReceiveNetworkResponse", 200, {}, "");
  native("didReceiveNetworkIncrementalData", "[", 1, -1);
  await pass(14.9);
  expect(ending.result).toBeUndefined();
  await pass(0.2);
  expect(ending.result).toBe("unreachable");
  expect(network.abortRequest).toHaveBeenCalledWith(1);
});

test("an upload that the system buffered at once gets time to drain, but not for ever", async () => {
  for (const [seconds, result] of [
    [60, []],
    [140, "unreachable"],
  ]) {
    const ending = await begin({ method: "POST", data: {} });
    native("didSendNetworkData", 290_000, 290_000);
    await pass(seconds);
    await answer(["[]"]);
    expect(ending.result).toEqual(result);
  }
});

test("our own calls correct a system report of no connection", async () => {
  noteSystemReport(false);
  await begin();
  await answer(["[]"]);
  expect(useConnected.getState()).toBe(true);
  await begin();
  native("didCompleteNetworkResponse", "No route to host", false);
  await pass(0);
  expect(useConnected.getState()).toBe(false);
});
