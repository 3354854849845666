import {
  collectionNames,
  collections,
  teamScoutId,
} from "@toolbox/rules/records";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { fields, routesOf } from "./routes";
import { engines, password, testServer } from "./support";

// These send many requests or hash many passwords, which a busy machine does slowly.
vi.setConfig({ testTimeout: 200_000 });

describe.each(engines)("bodies on %s", (engine) => {
  test("generated bodies never give a 500", async () => {
    const server = await testServer(engine);
    const { captain, workspace } = await server.team();
    const text = fc.string({
      unit: fc.constantFrom(
        "\0",
        "\ud83e",
        "\udd16",
        "a",
        "'",
        "%",
        "__proto__",
      ),
      maxLength: 6,
    });
    const names = [
      ...collectionNames.flatMap((name) =>
        Object.keys(collections[name].fields),
      ),
      ..."email password displayName joinCode ownerId seasonId id base copy dismiss deleted conflicts fieldTimes".split(
        " ",
      ),
    ];
    const value = fc.oneof(
      text,
      fc.boolean(),
      fc.jsonValue({ maxDepth: 3 }),
      fc.dictionary(fc.constantFrom(...names), text),
    );
    const valid = {
      ...fields,
      email: "scout@example.org",
      password,
      joinCode: "AAAAAA",
    };
    const body = fc
      .dictionary(fc.constantFrom(...names), value, { maxKeys: 2 })
      .map((odd) => JSON.stringify({ ...valid, ...odd }));
    const extremes = [
      "",
      "{",
      "null",
      "[".repeat(200_000) + "]".repeat(200_000),
      "x".repeat(2_000_001),
      JSON.stringify({ ...valid, displayName: "\0", teamName: "\0" }),
      JSON.stringify({
        ...valid,
        events: Array(150_000).fill(0),
        strokes: [{ points: Array(150_000).fill(0) }],
      }),
    ];
    for (const route of routesOf(server.app).filter(
      (route) => /^P/.test(route) && !route.endsWith("logout"),
    )) {
      const [method, pattern] = route.split(" ");
      const url = pattern
        .replace("{workspaceId}", workspace.id)
        .replace("{id}", teamScoutId(workspace.id, 1234));
      for (const payload of [
        ...extremes,
        ...fc.sample(body, { seed: route.length, numRuns: 40 }),
      ]) {
        const { status } = await server.call(method, url, {
          token: captain.token,
          payload,
          headers: { "content-type": "application/json" },
        });
        expect(status, `${route} ${payload.slice(0, 400)}`).toBeLessThan(500);
      }
    }
  });
});
