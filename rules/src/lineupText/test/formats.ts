// Writes matches out as the sites and spreadsheets do. `holds` gives what each format can say of a match.
import { shippedSeasons } from "../../season";
import { join } from "./tables";

const sides = ["red", "blue"];
const capital = (word) => word[0].toUpperCase() + word.slice(1);
const isPlayoff = ({ level }) => level === "playoff";
const label = (match) =>
  `${isPlayoff(match) ? "M" : "Q"}-${match.number}${match.play ? `.${match.play}` : ""}`;
const marked = (match, team = "") =>
  `${team}${match.surrogates?.includes(team) ? "*" : ""}`;
const totals = ({ result }) =>
  result ? sides.map((side) => result[side].total) : [];
const teams = (match, station) =>
  sides
    .flatMap((side) =>
      match[side].map((teamNumber, at) => ({
        teamNumber,
        ...station(capital(side), at),
        surrogate: !!match.surrogates?.includes(teamNumber),
        dq: !!match.result?.disqualified?.includes(teamNumber),
        onField: true,
      })),
    )
    .reverse();

const pick = (object, keys) =>
  Object.fromEntries(
    Object.entries(object).filter(([key]) => keys.includes(key)),
  );
const holding =
  (...keys) =>
  ({ result, ...match }) => ({
    ...pick(match, ["level", "number", "play", "surrogates", ...sides]),
    result: result && {
      ...pick(result, keys),
      red: pick(result.red, keys),
      blue: pick(result.blue, keys),
    },
  });
const eachStation = (cell) =>
  sides.flatMap((side) => [0, 1, 2].map((at) => cell(side, at)));
const names = ["Tin Otters", "404 Found", "Gear 42", "Q2", "Finals", "May 4"];

export const formats = {
  "FTC Events JSON": {
    holds: holding("total", "foulPoints", "auto", "disqualified"),
    write: (matches) =>
      JSON.stringify({
        matches: matches.map((match) => ({
          tournamentLevel: match.level.toUpperCase(),
          series: isPlayoff(match) ? match.number : 0,
          matchNumber: isPlayoff(match) ? (match.play ?? 1) : match.number,
          scoreRedFinal: match.result?.red.total ?? null,
          scoreRedAuto: match.result?.red.auto,
          scoreRedFoul: match.result?.blue.foulPoints,
          scoreBlueFinal: match.result?.blue.total ?? null,
          scoreBlueAuto: match.result?.blue.auto,
          scoreBlueFoul: match.result?.red.foulPoints,
          teams: teams(match, (side, at) => ({ station: side + (at + 1) })),
        })),
      }),
  },
  "FTCScout JSON": {
    holds: holding(
      "total",
      "foulPoints",
      "auto",
      "disqualified",
      "bonuses",
      "tiebreaks",
    ),
    write(matches, seasonId) {
      const keys = shippedSeasons().find(({ id }) => id === seasonId).ftcScout;
      const theirs = (names = {}, read) =>
        Object.fromEntries(
          Object.entries(names).map(([key, name]) => [name, read(key)]),
        );
      const scores = ({ total, auto, foulPoints, bonuses, tiebreaks }) => ({
        totalPoints: total,
        autoPoints: auto,
        penaltyPointsByOpp: foulPoints,
        ...theirs(keys.bonuses, (key) => bonuses?.includes(key)),
        ...theirs(keys.tiebreaks, (key) => tiebreaks?.[key]),
      });
      const rows = matches.map((match) => ({
        eventSeason: keys.season,
        id: isPlayoff(match)
          ? 20000 + 1000 * match.number + (match.play ?? 1)
          : match.number,
        tournamentLevel: isPlayoff(match) ? "DoubleElim" : "Quals",
        scores: match.result
          ? { red: scores(match.result.red), blue: scores(match.result.blue) }
          : null,
        teams: teams(match, (alliance, at) => ({
          alliance,
          station: ["One", "Two"][at],
        })),
      }));
      return JSON.stringify(rows.reverse(), null, 2);
    },
  },
  "a spreadsheet": {
    holds: holding("total", "auto", "disqualified"),
    write: (matches) =>
      join(
        [
          [
            ...[
              "Level",
              "Series",
              "Match",
              "Red Score",
              "Blue Score",
              "Red Auto",
              "Blue Auto",
            ],
            ...["", " Surrogate", " DQ"].flatMap((mark) =>
              eachStation((side, at) => `${side} ${at + 1}${mark}`),
            ),
          ],
          ...matches.map((match) => [
            match.level,
            ...(isPlayoff(match)
              ? [match.number, match.play ?? 1]
              : [0, match.number]),
            ...["total", "auto"].flatMap((key) =>
              sides.map((side) => match.result?.[side][key]),
            ),
            ...eachStation((side, at) => match[side][at]),
            ...[match.surrogates, match.result?.disqualified].flatMap((list) =>
              eachStation((side, at) => !!list?.includes(match[side][at])),
            ),
          ]),
        ],
        ";",
      ),
  },
  "stacked alliances": {
    holds: holding("total"),
    write: (matches) =>
      join([
        ["Match", "Result", "Red", "Blue"],
        ...matches.flatMap((match) =>
          [0, 1, 2].map((at) => [
            ...(at ? [] : [label(match), totals(match).join("-")]),
            ...sides.map((side) => marked(match, match[side][at])),
          ]),
        ),
      ]),
  },
  "a copied FTCScout page": {
    // The page doesn't show on which side a team is missing.
    holds: (match) =>
      match.red.length === match.blue.length ? holding("total")(match) : [],
    write: (matches) =>
      [
        ...[
          "2026 Lakeside Qualifier",
          "Match",
          "Score",
          "Red Alliance",
          "Blue Alliance",
        ],
        ...[...matches]
          .reverse()
          .flatMap((match) => [
            label(match),
            totals(match).join("\n-\n"),
            ...[...match.red, ...match.blue].flatMap((team) => [
              marked(match, team),
              names[team % names.length],
            ]),
          ]),
        "* Surrogate",
      ].join("\r\n"),
  },
};
