import {
  competitionsById,
  currentCompetition,
  findCompetition,
} from "../competition";
import { readRecord, withLaterUnits } from "../merge";
import type { Competition, HeldRecords } from "../records";
import type { Bundle } from "./bundle";
import { withoutFields } from "./selection";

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
      ? withoutFields("competitions", record, ["chosenAt"])
      : record,
  );
  return { bundle: { ...bundle, competitions }, question: { ours, theirs } };
}
