import type { MatchResult } from "../records";
import type { Season } from "../season";
import type { Figure } from "./cells";
import type { Label } from "./labels";
import type { When } from "./when";

export type LineupOptions = {
  /** The venue's IANA zone. Without it, times in UTC are left out. */
  timeZone?: string;
  /** Names the bonuses and tiebreaks in FTCScout's JSON. The shipped seasons are known without it. */
  season?: Season;
};

/** A match as a reader found it, before it is checked. A starred team is a surrogate. */
export type FoundMatch = When & {
  label: Label;
  red: Figure[];
  blue: Figure[];
  result?: MatchResult;
  /** Says which part of the match was left out, and why. */
  warning?: string;
};

/** Why something that looks like a match could not be read. */
export type Fault = { fault: string };

/** What every reader gives for each match. */
export type Reading = { line: number } & (FoundMatch | Fault);
