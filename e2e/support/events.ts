import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { require as load } from "tsx/cjs/api";

// Playwright's own loader can't read the rules, which import JSON as bundlers do.
const rules = () => load("../../rules/src/index.ts", import.meta.url);

/** Puts a competition on the server, and moves the team there. Resolves to its id. */
export async function putEvent(
  member,
  { matches = [], entries = [], pits = [], picks = [], ...fields },
) {
  const { matchId, pickId, teamScoutId } = rules();
  const { id: workspaceId, seasonId } = member.workspace;
  const competitionId = randomUUID();
  const chosenAt = new Date().toISOString();
  await member.put(
    "competitions",
    { name: "Qualifier", chosenAt, ...fields },
    competitionId,
  );
  const putAll = (name, list, idOf) =>
    Promise.all(
      list.map((one) => member.put(name, { competitionId, ...one }, idOf(one))),
    );
  await putAll("matches", matches, (match) => matchId(competitionId, match));
  await putAll("match-scouts", entries, () => randomUUID());
  await putAll("team-scouts", pits, (pit) =>
    teamScoutId(workspaceId, pit.teamNumber),
  );
  await putAll("picks", picks, (pick) =>
    pickId({ seasonId, competitionId, ...pick }),
  );
  return competitionId;
}

/** Every qualification of a made-up event between these teams, as `scouts` of them saw it. */
export function madeUpEvent(teams, { scouts = 2, ...options } = {}) {
  const { shippedSeasons, simulateCompetition, simulateCrew } = rules();
  const event = simulateCompetition({
    season: shippedSeasons()[0],
    teams,
    ...options,
  });
  const crew = Array.from({ length: scouts }, (_, at) => ({
    name: `Scout ${at}`,
    misses: 0.1,
  }));
  return { matches: event.matches, entries: simulateCrew(event, crew) };
}

/** An official event, with team 4321 in the place of `ours`. They are kept outside the project, so there may be none. */
export function officialEvent(name, ours) {
  const path = `../shared/data/events/${name}.json`;
  return existsSync(path)
    ? JSON.parse(readFileSync(path, "utf8"), (_, value) =>
        value === ours ? 4321 : value,
      )
    : undefined;
}
