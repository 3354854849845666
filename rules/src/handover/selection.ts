import {
  competitionsById,
  contentsOf,
  currentCompetition,
  findCompetition,
  recordsAt,
} from "../competition";
import { readRecord, stampsOf, withLaterUnits, withStamps } from "../merge";
import { ownQuestionsOf } from "../pits";
import type {
  AnyRecord,
  CollectionName,
  Competition,
  HeldRecords,
} from "../records";
import type { Bundle } from "./bundle";

/** Deleted records travel too, so that the other phone learns of the deletion. */
export function selectRecords(
  held: HeldRecords,
  wanted: (record: AnyRecord, name: CollectionName) => boolean,
): Bundle {
  const lists = Object.entries(held).map(([name, byId]) => {
    const records: (AnyRecord & { gameData?: unknown })[] = [...byId.values()];
    const chosen = records
      .filter((record) => wanted(record, name as CollectionName))
      // A server fills these two in again.
      .map(({ syncedAt, gameData, ...record }) => record);
    return [name, chosen] as const;
  });
  return Object.fromEntries(lists.filter(([, records]) => records.length > 0));
}

/** All that a competition holds, as it is stored, with the competitions that were merged into it. */
export function selectCompetition(
  held: HeldRecords,
  { id: competitionId, seasonId }: Competition,
): Bundle {
  const scope = { seasonId, competitionId };
  const { teams, pits } = contentsOf(held, scope);
  const placed = ["matches", "match-scouts", "score-sheets", "picks"] as const;
  const wanted = new Set<AnyRecord>([
    ...placed.flatMap((name): AnyRecord[] => recordsAt(held, name, scope)),
    ...pits,
    ...ownQuestionsOf(seasonId, held["pit-questions"].values()),
    ...[...held["team-scouts"].values()].filter(
      ({ deleted, teamNumber }) => deleted && teams.includes(teamNumber),
    ),
    ...[...held.competitions.values()].filter(
      ({ id }) => findCompetition(held.competitions, id)?.id === competitionId,
    ),
  ]);
  return selectRecords(held, (record) => wanted.has(record));
}

function withoutChoice(competition: Competition): Competition {
  const { chosenAt, ...rest } = competition;
  const stamps = stampsOf("competitions", competition);
  stamps.delete("chosenAt");
  return withStamps("competitions", rest, stamps);
}

export type Arrival = {
  /** What to store. It leaves the team at the competition where it is. */
  bundle: Bundle;
  /** Set when the sender is at another competition, which may be ours under another name. */
  question?: { ours: Competition; theirs: Competition };
};

/** Looks over a hand-over before it is stored, so that it can't move the whole team unasked. */
export function checkArrival(
  held: HeldRecords["competitions"],
  seasonId: string,
  bundle: Bundle,
): Arrival {
  const sent = (bundle.competitions ?? []).flatMap(
    (record) => readRecord("competitions", record) ?? [],
  );
  const ourId = currentCompetition(held, seasonId)?.id;
  // Storing refuses a hand-over with a record that can't be read.
  if (!ourId || sent.length !== bundle.competitions?.length) return { bundle };
  const after = new Map(held);
  for (const record of sent) {
    const own = held.get(record.id);
    after.set(
      record.id,
      own ? withLaterUnits("competitions", own, record) : record,
    );
  }
  const ours = findCompetition(after, ourId);
  const sendersOwn = new Map(sent.map((record) => [record.id, record]));
  const theirs = findCompetition(
    after,
    currentCompetition(sendersOwn, seasonId)?.id,
  );
  if (!ours || !theirs || theirs === ours) return { bundle };
  const movesUs = currentCompetition(after, seasonId) !== ours;
  if (!movesUs && held.has(theirs.id)) return { bundle };
  const competitions = sent.map((record) =>
    competitionsById(after).get(record.id) !== ours &&
    record.seasonId === seasonId &&
    (record.chosenAt ?? "") >= (ours.chosenAt ?? "")
      ? withoutChoice(record)
      : record,
  );
  return { bundle: { ...bundle, competitions }, question: { ours, theirs } };
}
