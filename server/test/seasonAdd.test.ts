import { randomUUID } from "node:crypto";
import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { shippedSeasons } from "@toolbox/rules/season";
import { describe, expect, test } from "vitest";
import { addSeasonCommand } from "../src/commands/addSeason";
import { readSettings } from "../src/settings";
import { emptyStorage, engines, now, testServer } from "./support";

const [current, earlier] = shippedSeasons();
const corrected = structuredClone(current);
corrected.elements.find(({ key }) => key === "autoTips").points = 25;

function add(settings, season, options = {}) {
  const file = join(settings.dataDir, "season.json");
  writeFileSync(file, JSON.stringify(season));
  return addSeasonCommand(settings, file, options);
}

describe.each(engines)("season add on %s", (engine) => {
  async function withSavedSheet() {
    const { settings, team } = await testServer(engine);
    const { captain, path } = await team();
    await captain.call("PUT", `${path}/score-sheets/${randomUUID()}`, {
      red: { autoTips: 2 },
      updatedAt: now(),
    });
    const total = async () =>
      (await captain.call("GET", `${path}/score-sheets`)).body.items[0]
        .redTotal;
    return { settings, total };
  }

  test("makes no database where there is none", async () => {
    const settings = readSettings(await emptyStorage(engine));
    for (let times = 0; times < 2; times++)
      await expect(add(settings, corrected)).rejects.toThrow(
        "There is no data in",
      );
    expect(readdirSync(settings.dataDir)).not.toContain("toolbox.sqlite");
  });

  test("refuses another game under a stored id, and a name that is taken", async () => {
    const { settings, total } = await withSavedSheet();
    const anotherGame = { ...earlier, id: current.id, name: current.name };
    for (const [season, message] of [
      [anotherGame, "looks like another game: it lacks"],
      [{ ...corrected, name: "Next year" }, "its name and its scoring differ"],
      [
        { ...corrected, id: "copy-2030", name: current.name.toLowerCase() },
        "already has the name",
      ],
      [{ ...current, name: earlier.name }, "already has the name"],
    ])
      await expect(add(settings, season)).rejects.toThrow(message);
    expect(await total()).toBe(40);
    await add(settings, anotherGame, { replace: true });
    expect(await total()).toBe(0);
  });

  test("adds a copy under a new id and name, and corrects a name", async () => {
    const { settings } = await testServer(engine);
    const next = { ...current, id: "next-2030", name: "Nxet" };
    expect(await add(settings, next)).toMatch(/^Added Nxet/);
    expect(await add(settings, next)).toContain("unchanged");
    expect(await add(settings, { ...next, name: "Next" })).toMatch(
      /^Corrected Next/,
    );
  });

  test("says what a correction will re-score, and then what it did", async () => {
    const { settings, total } = await withSavedSheet();
    expect(await add(settings, corrected, { dryRun: true })).toMatch(
      /would re-score: 1\.[^]*\(autoTips\): points 20 → 25$/,
    );
    expect(await total()).toBe(40);
    expect(await add(settings, corrected)).toMatch(
      /score changed: 1\.[^]*\(autoTips\): points 20 → 25$/,
    );
    expect(await total()).toBe(50);
  });
});
