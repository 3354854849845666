import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import {
  readServedSeasons,
  seasonAtRevision,
  seasonDetails,
  seasonRevision,
  seasonSchema,
  shippedSeasons,
} from ".";

const current = shippedSeasons()[0]!;
const copy = () => JSON.parse(JSON.stringify(current));

let released;
JSON.parse(
  readFileSync(
    new URL("../../../fixtures/release-1/phone.json", import.meta.url),
    "utf8",
  ),
  (key, value) => (key === "seasons" ? (released = value) : value),
);

describe("seasons that version 1.0.0 stored", () => {
  test("still pass every check, and take the newer fields from the shipped ones", () => {
    for (const shipped of shippedSeasons()) {
      const old = released.find(({ id }) => id === shipped.id);
      expect(seasonSchema.parse(old)).toEqual(old);
      expect(old.tiebreaks).toBeUndefined();
      expect(shipped).toMatchObject(seasonDetails(old));
    }
  });

  test("a team's own game gets plain tiebreaks and words", () => {
    const details = seasonDetails({ ...released[0], id: "our-game" });
    expect(details.tiebreaks.map(({ key }) => key)).toEqual(["score", "auto"]);
    expect(details.words.attempt.many).toBe("attempts");
    expect(details.cycle.of).toEqual(["autoTips", "teleopTips"]);
    expect(details.startSides).toBeUndefined();
  });

  test("a client that names no revision is served only the fields that it knows", () => {
    expect(Object.keys(seasonAtRevision(current))).toEqual(
      Object.keys(released[0]),
    );
    expect(seasonAtRevision(current, seasonRevision)).toEqual(current);
  });
});

describe("seasons from a newer server", () => {
  test("unknown fields are passed over, though a file that has them is refused by name", () => {
    const newer = copy();
    newer.awards = [];
    newer.ranking.loss = 0;
    for (const element of newer.elements) element.picture = "a";
    expect(readServedSeasons([newer])).toEqual([current]);
    expect(seasonSchema.safeParse(newer).error?.message).toContain("awards");
  });

  test("unknown options that change no score are passed over", () => {
    const newer = copy();
    const gong = { at: 5, label: "Go", sound: "gong" };
    newer.cues = [gong, gong, ...newer.cues, gong];
    newer.pitQuestions.unshift({ key: "speed", label: "Speed", kind: "dial" });
    newer.fieldImage.shapes.push({ kind: "star" });
    newer.ranking.bonuses[0].thresholds.league = 12;
    newer.actions.find(({ color }) => color === "purple").color = "teal";
    expect(readServedSeasons([newer])).toEqual([current]);
  });

  test("a season that can't be scored is left out, and the others are read", () => {
    const [kind, payee] = [copy(), copy()];
    kind.elements[0].kind = "multiplier";
    payee.elements[0].awardedTo = "both";
    expect(readServedSeasons([kind, null, payee, copy()])).toEqual([current]);
  });
});
