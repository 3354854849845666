import { v4 } from "uuid";
import { periodAt } from "../clock";
import { recordSchemas, type MatchScout } from "../records";
import { estimatedScore } from "../scouting";
import { shippedSeasons } from "../season";

/** One scout's entries with nothing easy to compress: random ids and keys, times to the millisecond. */
export function scoutedEntries(count: number, seed = 1): MatchScout[] {
  const random = (below: number) => {
    seed = (seed * 48271) % 2147483647;
    return seed % below;
  };
  const id = () =>
    v4({ random: Uint8Array.from({ length: 16 }, () => random(256)) });
  const season = shippedSeasons()[0]!;
  const [workspaceId, competitionId, author] = [id(), id(), id()];
  const teams = Array.from({ length: 27 }, () => 5000 + random(32000));
  return Array.from({ length: count }, (_, index) => {
    const at = new Date(
      1.8e12 + index * 420_000 + random(60_000),
    ).toISOString();
    const events = Array.from({ length: 25 }, () => random(158_000) / 1000)
      .sort((a, b) => a - b)
      .map((t) => {
        const { key, maxCount } =
          season.actions[random(season.actions.length)]!;
        return {
          t,
          period: periodAt(season, t),
          key,
          count: 1 + random(maxCount),
        };
      });
    return recordSchemas["match-scouts"].parse({
      id: id(),
      workspaceId,
      competitionId,
      seasonId: season.id,
      createdAt: at,
      createdBy: author,
      updatedAt: at,
      updatedBy: author,
      matchNumber: (index % 999) + 1,
      teamNumber: teams[random(27)],
      alliance: "red",
      events,
      estimatedScore: estimatedScore(season, { events }),
      startedAt: new Date(
        Date.parse(at) - 170_000 - ((index * 7919) % 30_000),
      ).toISOString(),
      scoutName: "Scout 1",
      driverRating: 1 + random(5),
      comments: index % 3 ? "" : "Fast cycles, weak on defence",
    });
  });
}
