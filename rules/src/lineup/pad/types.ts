import type { Match } from "../../records";
import type { MatchRef } from "../lookups";
import type { Station } from "../stations";

/** A run of matches that starts at `time`, and lasts until the next run of its level. */
export type Pace = { from: MatchRef; time: string; minutes: number };

/** One cell of the line-up's table, with the digits typed for it. Without a station it is the start time. */
export type PadCell = {
  at: MatchRef;
  station?: Station;
  typed: string;
  /** Set once AM or PM was tapped. */
  afternoon?: boolean;
};

/** A line-up that is being copied from paper. */
export type Pad = {
  /** The new match. */
  at: MatchRef;
  /** Its teams so far. Digits go to the last. */
  teams: string[];
  surrogates?: number[];
  /** While a cell is being corrected, keys go to it and the new match waits. */
  cell?: PadCell;
  paces?: Pace[];
};

/** What a tap leads to. */
export type Pressed = {
  pad: Pad;
  /** The matches that it finished or changed. */
  save?: Match[];
  /** What those overwrite, and the change in words. */
  replaced?: { matches: Match[]; message: string };
  problem?: string;
};
