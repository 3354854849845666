import { randomUUID } from "node:crypto";
import { pickId, teamScoutId } from "@toolbox/rules/records";
import { describe, expect, test } from "vitest";
import { engines, now, testServer } from "./support";

async function client(engine) {
  const { captain, path, workspace } = await (await testServer(engine)).team();
  let tick = 0;
  const put = (name, id, fields) =>
    captain.call("PUT", `${path}/${name}/${id}`, {
      ...fields,
      updatedAt: now(++tick * 1000),
    });
  return {
    put,
    workspace,
    putTeam: (fields) =>
      put("team-scouts", teamScoutId(workspace.id, 7), {
        teamNumber: 7,
        ...fields,
      }),
    list: async (name) =>
      (await captain.call("GET", `${path}/${name}`)).body.items,
    goTo: (id) =>
      put("competitions", id, { name: "Meet", chosenAt: now(++tick * 1000) }),
    setSeason: (seasonId) => captain.call("PATCH", path, { seasonId }),
  };
}

describe.each(engines)(
  "a team scout's fields from the spec, on %s",
  (engine) => {
    test("its marks are those of the competition that the team is at", async () => {
      const { putTeam, list, goTo } = await client(engine);
      const [first, second] = [randomUUID(), randomUUID()];
      const marks = { pickStatus: "picked", shortlistRank: 2 };
      await goTo(first);
      expect((await putTeam(marks)).body).toMatchObject(marks);
      expect(await list("picks")).toMatchObject([
        { competitionId: first, status: "picked", shortlistRank: 2 },
      ]);
      await goTo(second);
      expect(await list("team-scouts")).toMatchObject([{ pickStatus: "none" }]);
      const named = await putTeam({
        pickStatus: "declined",
        base: { pickStatus: "none" },
      });
      expect([named.status, named.body.pickStatus]).toEqual([200, "declined"]);
      await goTo(first);
      expect(await list("team-scouts")).toMatchObject([marks]);
      expect((await putTeam({ pickStatus: "picked" })).body).not.toHaveProperty(
        "shortlistRank",
      );
      expect((await putTeam({ pickStatus: "maybe" })).body.message).toMatch(
        /^pickStatus:/,
      );
    });

    test("a star from the app shows, and outlasts a client's first save of the team", async () => {
      const { put, putTeam, list, workspace } = await client(engine);
      const star = (shortlistRank) =>
        put("picks", pickId({ seasonId: workspace.seasonId, teamNumber: 7 }), {
          teamNumber: 7,
          shortlistRank,
        });
      await star(1);
      expect(await list("team-scouts")).toEqual([]);
      expect((await putTeam({ pickStatus: "none" })).body.shortlistRank).toBe(
        1,
      );
      await star(5);
      expect(await list("team-scouts")).toMatchObject([{ shortlistRank: 5 }]);
    });

    test("its game data is the current season's", async () => {
      const { putTeam, list, setSeason } = await client(engine);
      await putTeam({ gameData: { autoTips: 2, range: "Far" } });
      await setSeason("decode-2025");
      const [read] = await list("team-scouts");
      expect(read.gameData).toEqual({});
      await putTeam({ ...read, gameData: { sorts: true } });
      await setSeason("biobuzz-2026");
      const { body } = await putTeam({ gameData: { autoTips: 3 } });
      expect([body.gameData, body.answers]).toEqual([
        { autoTips: 3 },
        { "biobuzz-2026": { autoTips: 3 }, "decode-2025": { sorts: true } },
      ]);
    });
  },
);

test("a scheduled match may carry a phone's own reminder fields", async () => {
  const { put } = await client("sqlite");
  const match = {
    matchNumber: 1,
    alliance: "red",
    startTime: now(),
    remind: true,
    notificationId: "n1",
  };
  for (const how of [
    {},
    { copy: true },
    { base: { remind: null, matchNumber: null } },
  ])
    expect(
      (await put("scheduled-matches", randomUUID(), { ...match, ...how }))
        .status,
    ).toBe(200);
});
