import { z } from "zod";
import type { Alliance, MatchResult, Side } from "../records";
import { seasonDetails, shippedSeasons, type Season } from "../season";
import type { Figure } from "./cells";
import type { JsonRow } from "./input";
import { labelFromParts } from "./labels";
import type { Fault, FoundMatch, LineupOptions } from "./reading";
import { resultOf, sideOf } from "./scores";
import { withVenueTimes, takeWhen } from "./when";

const flag = z.boolean().nullish();
const count = z.int().min(0).max(99_999).nullish();
const text = z.string().nullish();

const teamSchema = z.object({
  teamNumber: z.int().nullish(),
  /** FTC Events writes the station "Red1"; FTCScout the alliance "Red" and the station "One". */
  alliance: text,
  station: z.string(),
  surrogate: flag,
  dq: flag,
  onField: flag,
});
type Team = z.infer<typeof teamSchema>;

const common = {
  tournamentLevel: z.string(),
  teams: z.array(teamSchema).max(8),
  actualStartTime: text,
};

/** One site's row, in the terms that both share. */
type SiteMatch = z.infer<z.ZodObject<typeof common>> & {
  series: number;
  matchNumber: number;
  startTime?: string | null;
  sides: Partial<Pick<MatchResult, Alliance>>;
};

const ftcEventsSchema = z
  .object({
    ...common,
    series: count,
    matchNumber: z.int(),
    startTime: text,
    scoreRedFinal: count,
    scoreRedAuto: count,
    scoreRedFoul: count,
    scoreBlueFinal: count,
    scoreBlueAuto: count,
    scoreBlueFoul: count,
  })
  .transform((row): SiteMatch => ({
    ...row,
    series: row.series ?? 0,
    // A foul figure is what that alliance committed, so it is part of the other's total.
    sides: {
      red: sideOf(row.scoreRedFinal, row.scoreBlueFoul, row.scoreRedAuto),
      blue: sideOf(row.scoreBlueFinal, row.scoreRedFoul, row.scoreBlueAuto),
    },
  }));

const scoresSchema = z.looseObject({
  totalPoints: count,
  penaltyPointsByOpp: count,
  autoPoints: count,
});
type Scores = z.infer<typeof scoresSchema>;

const ftcScoutSchema = z.object({
  ...common,
  id: z.int(),
  eventSeason: count,
  scheduledStartTime: text,
  scores: z.object({ red: scoresSchema, blue: scoresSchema }).nullish(),
});

/** The scores that a Season record asks for, under its own keys. */
function renamed(
  scores: Scores,
  theirKeys: Record<string, string> = {},
): [key: string, value: number][] {
  return Object.entries(theirKeys)
    .map(([key, theirs]): [string, number] => [
      key,
      Number(scores[theirs] ?? NaN),
    ])
    .filter(([, value]) => value >= 0);
}

function fromFtcScout(
  row: z.infer<typeof ftcScoutSchema>,
  season?: Season,
): SiteMatch {
  const keys = [...(season ? [season] : []), ...shippedSeasons()]
    .map((known) => seasonDetails(known).ftcScout)
    .find((their) => their?.season === row.eventSeason);
  function side(scores?: Scores): Side | undefined {
    if (!scores) return undefined;
    const { totalPoints, penaltyPointsByOpp, autoPoints } = scores;
    const points = sideOf(totalPoints, penaltyPointsByOpp, autoPoints);
    // The flags are set in playoffs too, where they earn nothing.
    const flags =
      row.tournamentLevel === "Quals" ? renamed(scores, keys?.bonuses) : [];
    const tiebreaks = renamed(scores, keys?.tiebreaks);
    return (
      points && {
        ...points,
        ...(flags.length > 0 && {
          bonuses: flags.filter(([, earned]) => earned).map(([key]) => key),
        }),
        ...(tiebreaks.length > 0 && {
          tiebreaks: Object.fromEntries(tiebreaks),
        }),
      }
    );
  }
  return {
    ...row,
    // The id is 1000 × series + number, plus 10000 in semifinals and 20000 in other playoffs.
    series: Math.floor(row.id / 1000) % (row.id < 20_000 ? 10 : 20),
    matchNumber: row.id % 1000,
    startTime: row.scheduledStartTime,
    sides: { red: side(row.scores?.red), blue: side(row.scores?.blue) },
  };
}

const stationEndings = ["1", "One", "2", "Two", "3", "NotOnField"];
const placeOf = ({ station }: Team): number =>
  stationEndings.findIndex((ending) => station.endsWith(ending));

const membersOf = (teams: Team[], alliance: Alliance): Team[] =>
  teams
    .filter(
      (team) =>
        team.teamNumber &&
        (team.alliance ?? team.station).toLowerCase().startsWith(alliance),
    )
    .sort((a, b) => placeOf(a) - placeOf(b));

/** Of three teams, the one that sat out is dropped. */
function whoPlayed(members: Team[]): Figure[] {
  const playing = [
    members.filter(({ onField }) => onField !== false),
    members.filter(({ station }) => station !== "NotOnField"),
  ].find(({ length }) => length === 2);
  return (playing ?? members).map(({ teamNumber, surrogate }) => ({
    value: teamNumber ?? 0,
    starred: !!surrogate,
  }));
}

/** One match of an FTC Events or FTCScout file. */
export function readJsonMatch(
  row: JsonRow,
  { timeZone, season }: LineupOptions,
): FoundMatch | Fault {
  const schema = "matchNumber" in row ? ftcEventsSchema : ftcScoutSchema;
  const { data, error } = schema.safeParse(row);
  if (error)
    return {
      fault: `This match's "${error.issues[0]?.path.join(".")}" is missing or isn't as FTC Events or FTCScout write it.`,
    };
  const match = "sides" in data ? data : fromFtcScout(data, season);
  const { tournamentLevel, series, matchNumber, sides } = match;
  const label = labelFromParts(tournamentLevel, series, matchNumber);
  if ("fault" in label) return label;
  const red = membersOf(match.teams, "red");
  const blue = membersOf(match.teams, "blue");
  if (red.length === 0 || blue.length === 0)
    return { fault: "This match's teams aren't known yet." };
  // FTC Events writes the year 1 for a time that it doesn't know.
  const start = [match.startTime, match.actualStartTime].find(
    (time) => time && !time.startsWith("0001"),
  );
  const disqualified = [...red, ...blue].flatMap(
    ({ dq, teamNumber }) => (dq && teamNumber) || [],
  );
  return {
    ...takeWhen(withVenueTimes(start ?? "", timeZone)),
    label,
    red: whoPlayed(red),
    blue: whoPlayed(blue),
    result: resultOf(sides.red, sides.blue, disqualified),
  };
}
