import { expect, test } from "vitest";
import { addTyped, draftOf, readDraft, readTeamNumber } from "./pitDraft";

test("a team number is read as people type it", () => {
  const read = (typed: string) => readTeamNumber(typed).data;
  expect(["1234", " 01234 ", "#1234"].map(read)).toEqual([1234, 1234, 1234]);
  expect(["", "0", "100000", "1e3", "12.5", "0x10"].filter(read)).toEqual([]);
});

test("a number's answer is saved as a number, and an unclear one is refused", () => {
  const read = (tips: string) =>
    readDraft({ ...draftOf(), gameData: { tips } }, [
      { key: "tips", label: "Tips", kind: "number" },
    ]);
  expect(
    ["2", "1.5", "1,5", " "].map((typed) => read(typed).fields.gameData.tips),
  ).toEqual([2, 1.5, 1.5, undefined]);
  for (const typed of ["two", "1,500"])
    expect(read(typed).errors).toHaveProperty(["gameData.tips"]);
});

test("adding a team twice keeps both texts", () => {
  const pit = { ...draftOf(), teamName: "Gears", notes: "Fast" };
  const typed = { ...draftOf(), teamName: "Gears", notes: "Tall" };
  expect(addTyped(pit as never, typed)).toMatchObject({
    teamName: "Gears",
    notes: "Fast\nTall",
  });
});
