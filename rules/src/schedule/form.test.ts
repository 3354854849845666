import { expect, test } from "vitest";
import { matchFormSchema } from ".";

const startTime = Date.parse("2027-01-09T11:00:00Z");
const form = {
  eventName: " Belding ",
  level: "qualification",
  matchNumber: " 12",
  alliance: "red",
  partners: "1234",
  opponents: "55, 66 ",
  startTime,
};

test("typed numbers and lists become a match's fields", () => {
  expect(matchFormSchema.parse(form)).toMatchObject({
    eventName: "Belding",
    matchNumber: 12,
    partners: [1234],
    opponents: [55, 66],
    startTime: "2027-01-09T11:00:00.000Z",
  });
});

test.each([
  "1234,567",
  "#1234 & #567",
  "1234 and 567",
  "1234/567.",
  "１２３４，５６７",
])("%s is two teams", (opponents) =>
  expect(
    matchFormSchema.parse({ ...form, partners: "", opponents }).opponents,
  ).toEqual([1234, 567]),
);

test.each([
  ["partners", "12,345", "one team or two"],
  ["opponents", "55 55", "twice"],
  ["queueTime", startTime - 24 * 3_600_000, "Check its day"],
  ["matchNumber", "", "1 to 999"],
  ["matchNumber", "1e2", "1 to 999"],
  ["matchNumber", "1000", "1 to 999"],
  ["partners", "12x", "1 to 99999"],
  ["partners", "1".repeat(201), "at most 200"],
  ["opponents", "1 2 3 4 5", "at most 4"],
  ["opponents", "1234", "both a partner"],
  ["startTime", NaN, "Choose the day"],
  ["queueTime", startTime + 1, "after the start"],
])("%s as %j is refused beside its field", (field, value, message) => {
  const [issue] = matchFormSchema.safeParse({ ...form, [field]: value }).error
    .issues;
  expect(issue.path[0]).toBe(field);
  expect(issue.message).toContain(message);
});
