import { expect } from "vitest";
import { readOfficial, testOnEvents } from "../test/officialEvents";
import { qualifications, rankProjector, resultOfSheet, standings } from ".";

const unmarked = (matches) =>
  matches.map((match) => ({ ...match, surrogates: undefined }));
const surrogatesOf = (matches) =>
  matches
    .flatMap(({ number, surrogates = [] }) =>
      surrogates.map((team) => `Q${number} ${team}`),
    )
    .sort();

testOnEvents(
  "every published rank is reproduced, with or without surrogate marks",
  (events) => {
    const ranked = events.filter(({ ranks }) => ranks);
    expect(ranked.length).toBeGreaterThan(0);
    for (const { season, matches, ranks } of ranked)
      for (const given of [matches, unmarked(matches).reverse()])
        expect(standings(season, given)).toMatchObject(
          ranks.map((team, index) => ({ team, rank: index + 1 })),
        );
  },
);

testOnEvents(
  "each event's surrogates are inferred from its line-up",
  (events) => {
    for (const { code, matches } of events)
      expect(surrogatesOf(qualifications(unmarked(matches))), code).toEqual(
        surrogatesOf(matches),
      );
  },
);

testOnEvents(
  "part of a line-up gets no false surrogate, unless it is a whole five-round one itself",
  (events) => {
    const misread = events.flatMap(({ code, matches }) => {
      const lineup = matches.filter(({ level }) => level === "qualification");
      return lineup
        .map((_, length) => lineup.slice(0, length))
        .filter(
          (part) =>
            surrogatesOf(qualifications(part)).length >
            surrogatesOf(part).length,
        )
        .map((part) => [code, part.length]);
    });
    // Five rounds of 30 teams take 38 matches, and of 14 teams 18. Both events went on to a sixth.
    expect(misread).toEqual([
      ["CNCMPBSH", 38],
      ["USNJSOM1", 18],
    ]);
  },
);

testOnEvents(
  "a projection that is given the real results ends at the real standings",
  (events) => {
    for (const { season, matches } of events) {
      const all = qualifications(matches);
      const isLate = ({ number }) => number > all.length / 2;
      const { teams, ranksAfter } = rankProjector(
        season,
        all.map((match) =>
          isLate(match) ? { ...match, result: undefined } : match,
        ),
      );
      const results = all.filter(isLate).map(({ result }) => result);
      ranksAfter([...results].reverse());
      const order = standings(season, matches).map(({ team }) => team);
      expect(ranksAfter(results)).toEqual(
        teams.map((team) => order.indexOf(team) + 1),
      );
    }
  },
);

testOnEvents(
  "an official sheet gives its posted result, tiebreaks included",
  (events) => {
    for (const [file, code] of [
      ["results-biobuzz.json", "USMIBEQ"],
      ["results-into-the-deep.json", "FTCCMP1OCHO"],
    ]) {
      const { season, matches } = events.find((event) => event.code === code);
      const posted = qualifications(matches);
      for (const { match, red, blue } of readOfficial(file).matches)
        expect(
          resultOfSheet(season, { red: red.sheet, blue: blue.sheet }),
        ).toMatchObject(posted[match - 1].result);
    }
  },
);
