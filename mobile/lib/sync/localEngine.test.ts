import { applyWrite } from "@toolbox/rules/merge";
import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { scoutedEntries } from "../../../rules/src/test/scoutedEntries";
import { openLocalEngine } from "./localEngine";
import { memoryStorage } from "./test/device";
import { findSeason } from "./test/fakeApi";

vi.mock("@toolbox/rules/merge", { spy: true });

test("a workspace with no server opens without merging any of its saves again", async () => {
  const entries = scoutedEntries(20);
  const { id, workspaceId, seasonId, createdBy, updatedAt } = entries[0]!;
  const deps = {
    userId: createdBy,
    workspaceId,
    storage: memoryStorage(),
    now: () => Date.parse(updatedAt) + 1000,
    newId: randomUUID,
    seasonId: () => seasonId,
    findSeason,
  };
  const engine = await openLocalEngine(deps);
  await engine.receive({ "match-scouts": entries });
  await engine.patch("match-scouts", id, { comments: "Tipped over" });
  engine.close();

  expect(applyWrite).toHaveBeenCalledOnce();
  const reopened = await openLocalEngine(deps);
  await reopened.load();
  const held = reopened.store.getState().records["match-scouts"];
  expect([held.size, held.get(id)?.comments]).toEqual([20, "Tipped over"]);
  expect(applyWrite).toHaveBeenCalledOnce();
});
