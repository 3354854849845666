import { existsSync, readdirSync, readFileSync } from "node:fs";
import type { Match } from "../records";
import { shippedSeasons, type Season } from "../season";

export type OfficialEvent = {
  code: string;
  date?: string;
  season: Season;
  matches: Match[];
  ranks?: number[];
  alliances?: number[][];
};

const data = new URL("../../../../shared/data/", import.meta.url);

export function readOfficial(path: string) {
  return JSON.parse(readFileSync(new URL(path, data), "utf8"));
}

/** Whole official events, by file name. They are kept outside the project, so there may be none. */
export function officialEvents(): OfficialEvent[] {
  const folder = new URL("events/", data);
  return (existsSync(folder) ? readdirSync(folder).sort() : []).map((file) => {
    const event = readOfficial(`events/${file}`);
    return {
      ...event,
      season: shippedSeasons().find(({ id }) => id === event.season),
    };
  });
}
