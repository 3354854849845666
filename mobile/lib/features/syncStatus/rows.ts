import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
  type Conflict,
} from "@toolbox/rules/records";
import type { EngineState, QueueItem } from "../../sync/types";

export type SyncRow = { key: string } & (
  | { kind: "heading"; text: string; hint?: string }
  | { kind: "item"; item: QueueItem; record: AnyRecord | undefined }
  | {
      kind: "version";
      name: CollectionName;
      record: AnyRecord;
      conflict: Conflict;
    }
  | { kind: "deleted"; name: CollectionName; record: AnyRecord }
);

function section(heading: string, rows: SyncRow[], hint?: string): SyncRow[] {
  return rows.length === 0
    ? []
    : [
        {
          kind: "heading",
          key: heading,
          text: `${heading} (${rows.length})`,
          hint,
        },
        ...rows,
      ];
}

/** The sync screen's list, with what needs a decision first. */
export function syncRows(
  queue: QueueItem[],
  records: EngineState["records"],
): SyncRow[] {
  const items = (refused: boolean): SyncRow[] =>
    queue
      .filter(({ problem }) => (problem !== undefined) === refused)
      .map((item) => ({
        kind: "item",
        key: item.key,
        item,
        record: records[item.name].get(item.id),
      }));
  const notable = collectionNames
    .flatMap((name) =>
      [...records[name].values()]
        .filter(({ deleted, conflicts }) => deleted || conflicts)
        .map((record) => ({ name, record })),
    )
    .sort(
      (a, b) => Date.parse(b.record.updatedAt) - Date.parse(a.record.updatedAt),
    );
  const versions = notable.flatMap(({ name, record }) =>
    (record.deleted ? [] : (record.conflicts ?? [])).map(
      (conflict): SyncRow => ({
        kind: "version",
        key: `${name}/${record.id}/${conflict.id}`,
        name,
        record,
        conflict,
      }),
    ),
  );
  const deleted = notable
    .filter(({ record }) => record.deleted)
    .map(({ name, record }): SyncRow => ({
      kind: "deleted",
      key: `${name}/${record.id}`,
      name,
      record,
    }));
  return [
    ...section(
      "Needs attention",
      items(true),
      "The server refused these. They stay here until you decide.",
    ),
    ...section(
      "Other versions",
      versions,
      "Two people changed the same thing, and the later one is in use.",
    ),
    ...section("Waiting to send", items(false)),
    ...section("Recently deleted", deleted),
  ];
}
