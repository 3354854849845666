import { lastWrite, type Stamp } from "@toolbox/rules/merge";
import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
  type Conflict,
  type Records,
} from "@toolbox/rules/records";
import { clashesInOrder } from "../../editing/clashOrder";
import { isTeamCopy } from "../../sync/replica/queue";
import type { EngineState, QueueItem } from "../../sync/types";

export type NamedRecord = {
  [Name in CollectionName]: { name: Name; record: Records[Name] };
}[CollectionName];

export type SyncRow = { key: string } & (
  | { kind: "heading"; text: string; hint?: string }
  | { kind: "item"; item: QueueItem; record: AnyRecord | undefined }
  | ({ kind: "clash"; conflict: Conflict } & NamedRecord)
  | ({ kind: "deleted"; deletion: Stamp } & NamedRecord)
);

function section(heading: string, rows: SyncRow[], hint?: string): SyncRow[] {
  const text = `${heading} (${rows.length})`;
  return rows.length === 0
    ? []
    : [{ kind: "heading", key: heading, text, hint }, ...rows];
}

const latestFirst = (a: string, b: string): number =>
  Date.parse(b) - Date.parse(a);

function recordsThat(
  records: EngineState["records"],
  fit: (record: AnyRecord) => unknown,
): NamedRecord[] {
  return collectionNames.flatMap((name) =>
    [...records[name].values()]
      .filter(fit)
      .map((record) => ({ name, record }) as NamedRecord),
  );
}

/** In an order that deciding one of them doesn't change. */
export function clashRows(records: EngineState["records"]): SyncRow[] {
  return recordsThat(records, ({ deleted, conflicts }) => conflicts && !deleted)
    .sort((a, b) => latestFirst(a.record.createdAt, b.record.createdAt))
    .flatMap((named) =>
      clashesInOrder(named.record).map((conflict) => ({
        ...named,
        kind: "clash" as const,
        key: `${named.name}/${named.record.id}/${conflict.id}`,
        conflict,
      })),
    );
}

function deletedRows(records: EngineState["records"]): SyncRow[] {
  return recordsThat(records, ({ deleted }) => deleted)
    .map((named) => ({
      ...named,
      kind: "deleted" as const,
      key: `${named.name}/${named.record.id}`,
      deletion: lastWrite(named.name, named.record, "deleted") ?? {
        at: named.record.updatedAt,
      },
    }))
    .sort((a, b) => latestFirst(a.deletion.at, b.deletion.at));
}

/** The sync screen's list, with what needs a decision first. */
export function syncRows(
  queue: QueueItem[],
  records: EngineState["records"],
): SyncRow[] {
  const rowOf = (item: QueueItem): SyncRow => ({
    kind: "item",
    key: item.key,
    item,
    // A newer release may have queued it, in a collection that this one lacks.
    record: records[item.name]?.get(item.id),
  });
  const refused = queue.filter(({ problem }) => problem !== undefined);
  const waiting = queue.filter(({ problem }) => problem === undefined);
  return [
    ...section(
      "Needs attention",
      refused.map(rowOf),
      "They stay here until you decide.",
    ),
    ...section("Clashes", clashRows(records)),
    ...section(
      "Waiting to send",
      waiting.filter((item) => !isTeamCopy(item)).map(rowOf),
    ),
    ...section(
      "Passing on for the team",
      waiting.filter(isTeamCopy).map(rowOf),
      "They go to the server unless it has them already.",
    ),
    ...section("Recently deleted", deletedRows(records)),
  ];
}
