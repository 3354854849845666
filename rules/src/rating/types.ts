import type { Season, Tier } from "../season";
import type { HeldMatch } from "../standings";
import type { Entry } from "../stats";
import type { Belief } from "./model";

/** What one competition holds. Records need no envelope, and may come in any order. */
export type PastCompetition<Report extends Entry = Entry> = {
  matches?: readonly HeldMatch[];
  entries?: readonly Report[];
};

/** For each team that has played this season, what that suggests for its next competition. */
export type CarriedOver = readonly (readonly [team: number, Belief])[];

export type RatingInput<Report extends Entry = Entry> =
  PastCompetition<Report> & {
    season: Season;
    /** This season's past competitions, oldest first. */
    earlier?: readonly PastCompetition[];
    /** What `carryOver` made of the competitions before those. */
    carriedOver?: CarriedOver;
    /** Decides the bonus thresholds. */
    tier?: Tier;
  };

export type TeamRating = {
  team: number;
  /** The points that the robot adds to its alliance in an average match, without fouls. */
  rating: number;
  /** One standard deviation: the truth is within `rating ± spread` about two times in three. */
  spread: number;
  /** How many of its matches here have a result. */
  results: number;
  /** How many of its matches here were scouted. */
  watched: number;
};

export type ScoutFactor = {
  /** As `scoutKey` gives it. */
  scout: string;
  /** What the scout's counts are multiplied by to agree with the results. */
  factor: number;
  /** How many of the scout's entries have a result to be checked against. */
  checked: number;
};

export type Ratings = {
  /** False with no result, no entry and no earlier competition. Every figure is then 0: show none. */
  hasData: boolean;
  /** Every team in the line-up or in an entry, best first. */
  teams: TeamRating[];
  /** The teams known only from earlier competitions, which may yet turn out to be here. */
  seenEarlier: TeamRating[];
  /** What is assumed of a team that neither list has. */
  newcomer: Pick<TeamRating, "rating" | "spread">;
  scouts: ScoutFactor[];
  /** The figures that the fit found for this competition, for the other rules to use. */
  fitted: {
    /** The average robot's rating. */
    typical: number;
    /** The doubt that all ratings share, as a share of each. It is part of every `spread`. */
    sharedDoubt: number;
    /** How robots score now, as a multiple of their average so far. */
    form: number;
    /** See `matchVariance`. */
    noise: number;
    /** See `uncreditedVariance`. */
    slack: number;
    /** The points per robot that are in results but in no entry. */
    uncredited: number;
    /** The variance of one alliance's foul points. */
    foulVariance: number;
  };
};
