import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
  type Competition,
  type Records,
} from "../records";
import type { Bundle } from "./bundle";

type Held = { [Name in CollectionName]: ReadonlyMap<string, Records[Name]> };

/** Deleted records travel too, so that the other phone learns of the deletion. */
export function selectRecords(
  held: Held,
  wanted: (record: AnyRecord, name: CollectionName) => boolean,
): Bundle {
  const lists = collectionNames.map((name) => {
    const records: AnyRecord[] = [...held[name].values()];
    const chosen = records
      .filter((record) => wanted(record, name))
      .map(({ syncedAt, ...record }) => record);
    return [name, chosen] as const;
  });
  return Object.fromEntries(lists.filter(([, records]) => records.length > 0));
}

/** A competition with its line-up, entries and score sheets, and its season's pit records. */
export function selectCompetition(
  held: Held,
  { id, seasonId }: Competition,
): Bundle {
  return selectRecords(held, (record, name) =>
    name === "team-scouts"
      ? record.seasonId === seasonId
      : record.id === id ||
        ("competitionId" in record && record.competitionId === id),
  );
}
