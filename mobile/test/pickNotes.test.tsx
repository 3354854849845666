import { engine, launch, open, press, type } from "./app";
import { arrive, q, sees, seasonId } from "./meet";
import { recordOf, restart, teammateSaves } from "./teammate";
import { pickId } from "@toolbox/rules/records";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

let id;
const pick = () => recordOf("picks", id);
const pause = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(async () => {
  await launch();
  const [competitionId] = await arrive([q(1)]);
  id = pickId({ seasonId, competitionId, teamNumber: 11 });
  await open("/alliance");
  await press("button", "11");
  await press("checkbox", "Do not pick");
  await type("Why not", "Tips over");
});

test("a note and a reason outlast an app that closes before it can save them", async () => {
  await type("Note", "Ask about the intake");
  engine().saveBatch = () => new Promise(() => {});
  await restart();
  expect(pick().note).toBe("");
  await open("/alliance");
  await sees("Do not pick: Tips over · Ask about the intake");
});

test("a pause saves without taking the space before the next word, and Back saves the rest", async () => {
  await type("Note", "Fast ");
  await pause();
  expect(pick().note).toBe("Fast");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Fast ", {
    normalizer: String,
  });
  await type("Note", "Fast intake");
  await act(async () => router.back());
  expect(pick()).toMatchObject({ note: "Fast intake", doNotPick: "Tips over" });
  expect(pick().conflicts).toBeUndefined();
});

test("a reason that is being typed stays when a teammate takes the tick away", async () => {
  await teammateSaves("picks", id, { doNotPick: null, note: "Mended" });
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Mended");
  await type("Why not", "Tips over twice");
  await press("button", "Close");
  await sees("Do not pick: Tips over twice · Mended");
});

test("a reason comes back with a tick that was taken away by mistake", async () => {
  await press("checkbox", "Do not pick");
  expect(pick().doNotPick).toBeUndefined();
  await press("checkbox", "Do not pick");
  expect(pick().doNotPick).toBe("Tips over");
});
