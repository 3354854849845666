import { expect, test } from "vitest";
import { latestVersion } from ".";
import { steps } from "./steps";

test("the latest storage version is the one that the last step leaves", () => {
  expect(latestVersion).toBe(steps.length + 1);
});
