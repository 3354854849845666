import current from "../../seasons/biobuzz-2026.json";
import previous from "../../seasons/decode-2025.json";
import earlier from "../../seasons/into-the-deep-2024.json";
import { seasonSchema } from "./reading";
import type { Season } from "./schema";

export const defaultSeasonId: string = current.id;

let parsed: Season[] | undefined;

/** The seasons built into this release, newest first. */
export function shippedSeasons(): Season[] {
  return (parsed ??= [current, previous, earlier].map((record) =>
    seasonSchema.parse(record),
  ));
}
