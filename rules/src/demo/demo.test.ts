import { expect, test } from "vitest";
import { demoRecords, demoTeam } from ".";
import { shippedSeasons } from "../season";

const now = Date.parse("2027-01-09T18:30:20Z");
const options = {
  workspaceId: "7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b11",
  userId: "visitor",
  timeZone: "America/Detroit",
  now,
};

test.each(shippedSeasons())(
  "the demo of $name is two-thirds played, and our match is minutes away",
  (season) => {
    const records = demoRecords({ ...options, season });
    const { matches = [], plans = [] } = records;
    expect(matches).toHaveLength(35);
    expect(matches.filter(({ result }) => result)).toHaveLength(23);
    const ours = matches.find(({ id }) => id === plans[0]?.matchId)!;
    expect([...ours.red, ...ours.blue]).toContain(demoTeam.teamNumber);
    expect(ours).toMatchObject({ date: "2027-01-09", time: "13:41" });
    expect(records["match-scouts"]).toHaveLength(87);
    expect(records["team-scouts"]).toHaveLength(25);
    for (const { updatedAt } of Object.values(records).flat())
      expect(Date.parse(updatedAt)).toBeLessThanOrEqual(now);
  },
);
