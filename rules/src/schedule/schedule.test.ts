import { expect, test } from "vitest";
import {
  inheritedDelay,
  inScheduleOrder,
  matchesToDelay,
  nextMatch,
  remindersDue,
} from ".";

const at = (time, day = "09") => Date.parse(`2027-01-${day}T${time}:00Z`);
const iso = (time, day?) => new Date(at(time, day)).toISOString();
const match = (time, more = {}) => ({
  startTime: iso(time),
  lateMinutes: 0,
  deleted: false,
  ...more,
});
const times = (matches, now, lead = 15) =>
  remindersDue(matches, lead, at(now)).map((due) => due.at);

test("a reminder is at the queue time, or else the lead time before the start", () => {
  const matches = [match("12:00", { queueTime: iso("11:52") }), match("11:00")];
  expect(times(matches, "10:00")).toEqual([at("10:45"), at("11:52")]);
  expect(times(matches, "10:00", 5)).toEqual([at("10:55"), at("11:52")]);
});

test("a past time or a deleted match gets no reminder", () => {
  expect(
    times([match("11:00"), match("12:00", { deleted: true })], "10:50"),
  ).toEqual([]);
});

test("only the soonest 64 reminders are kept", () => {
  const many = Array.from({ length: 70 }, (_, index) =>
    match("11:00", { lateMinutes: 69 - index }),
  );
  const kept = times(many, "10:00");
  expect([kept.length, kept[0], kept[63]]).toEqual([
    64,
    at("10:45"),
    at("11:48"),
  ]);
});

test("field case 12: 25 minutes late gives one reminder at 11:10, and the match is still next at 11:05", () => {
  const late = matchesToDelay([match("11:00")], at("10:30")).map((one) => ({
    ...one,
    lateMinutes: 25,
  }));
  expect(times(late, "10:30")).toEqual([at("11:10")]);
  expect(nextMatch(late, at("11:05"))).toBe(late[0]);
  expect(nextMatch(late, at("11:25"))).toBeUndefined();
});

test("a delay moves an overdue match, but not played ones or tomorrow's", () => {
  const [played, overdue, later] = [
    match("09:00"),
    match("11:00"),
    match("15:00"),
  ];
  const tomorrow = match("09:00", { startTime: iso("09:00", "10") });
  const all = [tomorrow, later, played, overdue];
  expect(matchesToDelay(all, at("11:04"))).toEqual([overdue, later]);
  expect(matchesToDelay(all, at("15:12"))).toEqual([]);
  expect(matchesToDelay(all, at("07:00", "10"))).toEqual([tomorrow]);
  expect(inScheduleOrder(all, at("11:04"))).toEqual([
    later,
    tomorrow,
    overdue,
    played,
  ]);
});

test("a match added to a late day is late too", () => {
  const late = [match("11:00", { lateMinutes: 25 })];
  expect(inheritedDelay(late, iso("12:00"), at("10:30"))).toBe(25);
  expect(inheritedDelay(late, iso("12:00", "10"), at("10:30"))).toBe(0);
  expect(inheritedDelay([], iso("12:00"), at("10:30"))).toBe(0);
});
