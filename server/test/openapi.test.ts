import { expect, test } from "vitest";
import { testServer } from "./support";

test("the OpenAPI document describes every call's success", async () => {
  const { body } = await (await testServer()).call("GET", "/openapi.json");
  const undescribed = Object.keys(body.paths).filter((path) =>
    Object.values(body.paths[path]).some(
      ({ responses }) => !responses[200] && !responses[204],
    ),
  );
  expect(undescribed).toEqual([]);
});
