import type { Contents } from "@toolbox/rules/competition";
import { lineupTeams, playedCount } from "@toolbox/rules/lineup";
import {
  forecast,
  outlookOf,
  rateTeams,
  type CarriedOver,
  type Forecast,
  type Outlook,
  type RatingInput,
  type Ratings,
} from "@toolbox/rules/rating";
import type { Alliance, MatchScout, TeamScout } from "@toolbox/rules/records";
import type { Season, Tier } from "@toolbox/rules/season";
import {
  standings,
  type Standing,
  type StandingsOptions,
} from "@toolbox/rules/standings";
import {
  countedEntries,
  matchesByTeam,
  teamProfile,
  type PlayedMatch,
  type TeamProfile,
} from "@toolbox/rules/stats";
import { weakMapMemoize } from "reselect";
import { carriedOverFrom } from "./carriedOver";
import {
  listOf,
  matchesOf,
  standingsOptionsOf,
  type ShownMatch,
} from "./results";

/** What one competition's records say. Each figure is worked out when first read, and then shared. */
export type Figures = Readonly<{
  season: Season;
  contents: Contents;
  /** In playing order. */
  matches: ShownMatch[];
  /** How many of `matches` lie behind us, going by results and entries. The next is the current match. */
  playedCount: number;
  /** The number of the last qualification among them, or 0. */
  lastQualification: number;
  /** For the functions of `rules/rating` and `rules/watching`. */
  input: RatingInput<MatchScout>;
  ratings: Ratings;
  outlook: Outlook;
  /** Whether a result or an entry, here or earlier, says anything of the team. If not, its rating is a guess. */
  isKnown(team: number): boolean;
  /** None when a side is empty, or nothing is known of any of its teams. */
  forecastOf(match: Record<Alliance, number[]>): Forecast | undefined;
  /** It has the posted order only while that is up to date. */
  standingsOptions: StandingsOptions;
  standings: Standing[];
  playedByTeam: Map<number, PlayedMatch[]>;
  profileOf(team: number): TeamProfile;
  pitOf(team: number): TeamScout | undefined;
  /** From its pit record or the roster. Empty if neither has one. */
  nameOf(team: number): string;
}>;

// Each step is remembered for as long as its own arguments live, so a new pit record or pick leaves
// the ratings as they are.
const ratingsOf = weakMapMemoize(rateTeams);
const sharedOutlookOf = weakMapMemoize(outlookOf);
const standingsOf = weakMapMemoize(standings);
const playedByTeamOf = weakMapMemoize(matchesByTeam<MatchScout>);
const profileOf = weakMapMemoize(teamProfile<PlayedMatch>);
const pitsByTeam = weakMapMemoize(
  (pits: TeamScout[]) => new Map(pits.map((pit) => [pit.teamNumber, pit])),
);
const playedCountOf = weakMapMemoize(playedCount);
const knownTeamsOf = weakMapMemoize(
  ({ matches = [], entries = [], carriedOver = [] }: RatingInput) => {
    const decided = matches.filter(
      ({ level, result }) => result && level !== "practice",
    );
    const watched = countedEntries(entries, matches).map(
      ({ teamNumber }) => teamNumber,
    );
    return new Set([
      ...lineupTeams(decided),
      ...watched,
      ...carriedOver.map(([team]) => team),
    ]);
  },
);
const inputOf = weakMapMemoize(
  (
    season: Season,
    matches: ShownMatch[],
    entries: MatchScout[],
    carriedOver: CarriedOver,
    tier: Tier | undefined,
  ) => ({ season, matches, entries, carriedOver, tier }),
);

const noMatches: PlayedMatch[] = [];

const lazyFigures = weakMapMemoize(
  (
    season: Season,
    contents: Contents,
    earlier: Contents[],
    meets: Contents[],
    carriedOver: CarriedOver | undefined,
  ): Figures => {
    const { competition, entries } = contents;
    const figures: Figures = {
      season,
      contents,
      get matches() {
        return matchesOf(season, contents);
      },
      get playedCount() {
        return playedCountOf(figures.matches, entries);
      },
      get lastQualification() {
        const played = figures.matches.slice(0, figures.playedCount);
        return (
          played.filter(({ level }) => level === "qualification").at(-1)
            ?.number ?? 0
        );
      },
      get input() {
        return inputOf(
          season,
          figures.matches,
          entries,
          carriedOver ?? carriedOverFrom(season, earlier),
          competition?.tier,
        );
      },
      get ratings() {
        return ratingsOf(figures.input);
      },
      get outlook() {
        return sharedOutlookOf(figures.input, figures.ratings);
      },
      isKnown: (team) => knownTeamsOf(figures.input).has(team),
      forecastOf: ({ red, blue }) =>
        red.length > 0 &&
        blue.length > 0 &&
        [...red, ...blue].some(figures.isKnown)
          ? forecast(figures.ratings, { red, blue })
          : undefined,
      get standingsOptions() {
        return standingsOptionsOf(season, contents, meets);
      },
      get standings() {
        return standingsOf(season, figures.matches, figures.standingsOptions);
      },
      get playedByTeam() {
        return playedByTeamOf(entries, contents.matches);
      },
      profileOf: (team) =>
        profileOf(
          season,
          figures.playedByTeam.get(team) ?? noMatches,
          figures.pitOf(team)?.answers[season.id],
        ),
      pitOf: (team) => pitsByTeam(contents.pits).get(team),
      nameOf: (team) =>
        figures.pitOf(team)?.teamName ||
        (competition?.roster[team]?.name ?? ""),
    };
    return figures;
  },
);

/** `earlier` is the season's past competitions, unless `carriedOver` stands for them. `meets` are a league tournament's. */
export function figuresOf(
  season: Season,
  contents: Contents,
  earlier: Contents[] = [],
  meets: Contents[] = [],
  carriedOver?: CarriedOver,
): Figures {
  return lazyFigures(
    season,
    contents,
    listOf(...earlier),
    listOf(...meets),
    carriedOver,
  );
}
