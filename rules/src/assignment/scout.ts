import { scoutKey } from "../rating/evidence";
import type { Alliance } from "../records";

/** One alliance or, with a position, one of its stations. */
export type Watched = { alliance: Alliance; position?: number };

export type Scout = {
  /** The user's id. */
  id: string;
  /** Whoever holds the phone now. It may be empty. */
  name: string;
  /** True for one person at most, such as whoever added the competition. */
  leads?: boolean;
  /** What they chose to watch in every match. */
  keeps?: Watched;
  /** Teammates' entries can't reach their phone by themselves. */
  isCutOff?: boolean;
};

/** The `scoutKey` of the entries that they make. */
export function keyOf({ id, name }: Scout): string {
  return scoutKey({ scoutName: name, createdBy: id });
}
