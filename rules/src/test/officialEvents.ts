import { existsSync, readdirSync, readFileSync } from "node:fs";
import { test } from "vitest";
import type { Match } from "../records";
import { shippedSeasons, type Season } from "../season";

export type OfficialEvent = {
  code: string;
  season: Season;
  matches: Match[];
  ranks?: number[];
  alliances?: number[][];
};

const data = new URL("../../../../shared/data/", import.meta.url);

export function readOfficial(path: string) {
  return JSON.parse(readFileSync(new URL(path, data), "utf8"));
}

/** A test on whole official events. They are kept outside the project, so it skips without them. */
export function testOnEvents(
  name: string,
  check: (events: OfficialEvent[]) => void,
): void {
  test(name, ({ skip }) => {
    const folder = new URL("events/", data);
    skip(!existsSync(folder), "The official results are not on this machine.");
    check(
      readdirSync(folder).map((file) => {
        const event = readOfficial(`events/${file}`);
        return {
          ...event,
          season: shippedSeasons().find(({ id }) => id === event.season),
        };
      }),
    );
  });
}
