import { lineupEdits } from "@toolbox/rules/competition";
import { competitionId, matchId } from "@toolbox/rules/records";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { phoneOn } from "../../sync/test/device";
import { fakeServer } from "../../sync/test/fakeApi";
import { markersOf } from "./markers";
import { newPlan } from "./planDraft";
import { planEdits } from "./planEdits";

test("a plan takes its match's corrected teams, keeps a typed one, and goes back with Undo", async () => {
  const server = fakeServer();
  const phone = await phoneOn(server);
  const { engine } = phone;
  const meet = competitionId(server.workspace.seasonId, "Meet", "2027-01-09");
  await engine.save("competitions", meet, { name: "Meet" });
  const q3 = { level: "qualification", number: 3 };
  function list(red, blue) {
    const held = phone.state().records;
    const edits = lineupEdits(held, meet, [{ ...q3, red, blue }]);
    return engine.saveBatch([...edits, ...planEdits(held, edits, 4)]);
  }
  await list([1, 2], [3, 4]);
  const [id, plan] = [
    randomUUID(),
    newPlan(phone.get("matches", matchId(meet, q3)), 4),
  ];
  plan.robots.red1.team = 99;
  plan.robots.red2.at = [0.5, 0.5];
  await engine.save("plans", id, plan);
  function shown() {
    const { name, robots } = phone.get("plans", id);
    return [name, ...markersOf(robots).map(({ team }) => team)];
  }

  const undo = await list([5, 6], [4, 7]);
  expect(shown()).toEqual(["Q3 with 7", 99, 6, 7, 4]);
  expect(phone.get("plans", id).robots.red2.at).toEqual([0.5, 0.5]);
  await undo();
  expect(shown()).toEqual(["Q3 with 3", 99, 2, 3, 4]);
  await engine.save("plans", id, { name: "Defence" });
  await list([1, 2], [8, 4]);
  expect(shown()).toEqual(["Defence", 99, 2, 8, 4]);
});
