import { expect, test } from "vitest";
import { shippedSeasons } from "../season";
import { afterMatches, simulateCompetition } from "../simulation";
import { qualifications } from "../standings";
import { testOnEvents } from "../test/officialEvents";
import { openEnd } from ".";

const surrogatesOf = (matches) =>
  matches.flatMap(({ surrogates = [] }) => surrogates).sort();

/** Pastes the line-up up to each match, and says that it goes on when asked. Gives the places that asked. */
function cutsThatAsk(lineup) {
  return lineup.flatMap((_, length) => {
    const part = lineup.slice(0, length);
    const next = openEnd([], part)?.next;
    const saved = next ? [...part, next] : part;
    expect(surrogatesOf(qualifications(saved))).toEqual(surrogatesOf(part));
    expect(openEnd(saved, part)).toBeUndefined();
    expect(openEnd(saved, lineup)).toBeUndefined();
    return next ? length : [];
  });
}

test("six rounds that are cut off after five ask, and then have no surrogates", () => {
  const [season] = shippedSeasons();
  const event = simulateCompetition({ season, seed: 1, teams: 14, rounds: 6 });
  expect(cutsThatAsk(afterMatches(event.matches, 0))).toEqual([18]);
});

testOnEvents(
  "no part of an official line-up gets a false surrogate",
  (events) => {
    const asked = events.flatMap(({ code, matches }) =>
      cutsThatAsk(matches.filter(({ level }) => level === "qualification")).map(
        (length) => `${code} ${length}`,
      ),
    );
    expect(asked).toEqual(["CNCMPBSH 38", "USNJSOM1 18"]);
  },
);
