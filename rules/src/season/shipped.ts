import current from "../../seasons/biobuzz-2026.json";
import { seasonSchema, type Season } from "./schema";

export const defaultSeasonId: string = current.id;

let parsed: Season[] | undefined;

/** The seasons built into this release, newest first. */
export function shippedSeasons(): Season[] {
  return (parsed ??= [current].map((record) => seasonSchema.parse(record)));
}
