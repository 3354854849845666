import {
  changedUnits,
  readUnit,
  withItemIds,
  type Fields,
} from "@toolbox/rules/merge";
import type {
  CollectionName,
  ScheduledMatch,
  ScoreSheet,
} from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import {
  foldedMatchId,
  scopeOfMarks,
  type UpgradeContext,
} from "@toolbox/rules/upgrade";
import { v5 } from "uuid";
import type { KeyValue } from "../../device/keyValue.types";
import { release1DraftKey, storageKeys, type Owner } from "../keys";
import { parseStored } from "../parseStored";
import type { Changes, Step, StoredDraft } from "../storedDraft";
import { upgradeContextOf } from "./release1";

// A draft was a whole form beside the record that it was opened on. It becomes the units that differ.

type OldForm = { id: string; seen: Fields | null; value: Fields };
type OldPit = {
  number: string;
  found?: Fields;
  draft: Fields & { photo?: { id: string } };
};
type OldSheet = {
  seen?: ScoreSheet;
  history?: { now: Fields; before: Fields[] };
  form?: Fields & { number: string; teams?: Record<"red" | "blue", string[]> };
};
type OldMatch = Fields & { id: string; seasonId: string; form: Fields };

/** `record` is what was seen. `before` and `after` are today's form of it, and of what was typed. */
type Versions = { record: Fields; before: Fields; after: Fields };

function changesOf(
  name: CollectionName,
  { record, before, after }: Versions,
  season?: Season,
): Changes | undefined {
  const units = [
    ...changedUnits(name, before, { ...before, ...after }, season),
  ];
  if (units.length === 0) return undefined;
  return Object.fromEntries(
    units.map(([unit, value]) => [
      unit,
      { value, replaced: readUnit(record, unit) ?? null },
    ]),
  );
}

const asText = (number: unknown): string => String(number ?? "");

const forms: Partial<
  Record<
    CollectionName,
    (seen: Fields, value: Fields, seasonId: string) => Versions
  >
> = {
  plans(seen, value) {
    const strokes = withItemIds((seen.strokes ?? []) as Fields[]);
    const record = { ...seen, strokes };
    return {
      record,
      before: record,
      after: {
        ...value,
        strokes: withItemIds(value.strokes as Fields[], strokes),
      },
    };
  },
  "match-scouts": (record, value) => ({
    record,
    before: {
      ...record,
      matchNumber: asText(record.matchNumber),
      teamNumber: asText(record.teamNumber),
    },
    // A field that was cleared is missing from the stored form.
    after: {
      ...Object.fromEntries(Object.keys(record).map((field) => [field, null])),
      ...value,
    },
  }),
  "team-scouts"(seen, value, seasonId) {
    const {
      number,
      found = seen,
      draft: { photo, ...typed },
    } = value as OldPit;
    const record = { ...found, answers: { [seasonId]: found.gameData } };
    return {
      record,
      before: { ...record, teamNumber: asText(seen.teamNumber) },
      after: {
        ...typed,
        teamNumber: number,
        answers: { [seasonId]: typed.gameData },
        photoUrl: photo && `/media/${photo.id}`,
      },
    };
  },
  "scheduled-matches"(record, { remind, queueTime, ...typed }) {
    const match = record as Partial<ScheduledMatch>;
    const before = {
      ...match,
      matchNumber: asText(match.matchNumber),
      partners: match.partners?.join(", ") ?? "",
      opponents: match.opponents?.join(", ") ?? "",
      startTime: match.startTime && Date.parse(match.startTime),
      queueTime: match.queueTime && Date.parse(match.queueTime),
    };
    return { record, before, after: { ...typed, queueTime, reminder: remind } };
  },
};

function upgradeSheet(
  { seen, history, form }: OldSheet,
  season: Season | undefined,
): Partial<StoredDraft> {
  const record = seen ?? {};
  const before = {
    ...seen,
    matchNumber: asText(seen?.matchNumber),
    redTeams: seen?.redTeams.map(String),
    blueTeams: seen?.blueTeams.map(String),
  };
  const upTo = (after: Fields): Changes | undefined =>
    changesOf("score-sheets", { record, before, after }, season);
  const states = history ? [...history.before, history.now] : [];
  const undo = states.slice(0, -1).map((state, index): Step => {
    const changes = upTo(state);
    const units = changedUnits(
      "score-sheets",
      state,
      states[index + 1] ?? {},
      season,
    ).keys();
    return Object.fromEntries(
      [...units].map((unit) => [unit, changes?.[unit] ?? null]),
    );
  });
  const match = form && {
    mode: form.mode,
    level: form.level,
    matchNumber: form.number,
  };
  const typed = form && {
    note: form.note,
    redTeams: form.teams?.red,
    blueTeams: form.teams?.blue,
  };
  return {
    draft: upTo({ ...history?.now, ...typed, ...(seen && match) }),
    carried: seen ? undefined : match,
    undo,
  };
}

/** What one key holds in today's shape, under its `collection/id`. Nothing, if it holds no draft. */
function upgradeDraft(
  name: string,
  old: Fields,
  context: UpgradeContext,
  newId: string,
): [string, StoredDraft] | undefined {
  const [area, part = "", slot = ""] = name.split("/");
  const place = {
    seasonId: context.seasonId,
    competitionId: scopeOfMarks(context).competitionId,
  };
  if (area === "calculator" || area === "sheet") {
    const { seen } = old as OldSheet;
    const seasonId = seen?.seasonId ?? part;
    const isCurrent = seasonId === place.seasonId;
    const sheet = upgradeSheet(
      old,
      context.seasons.find(({ id }) => id === seasonId) as Season | undefined,
    );
    const target =
      area === "sheet" ? part : isCurrent ? "new" : `new-${seasonId}`;
    return [
      `score-sheets/${target}`,
      {
        id: seen?.id ?? newId,
        ...(isCurrent ? place : { seasonId }),
        ...sheet,
      },
    ];
  }
  const { id, ...held } = (old.draft ?? {}) as Partial<OldForm & OldMatch>;
  if (typeof id !== "string") return undefined;
  if (area === "match-scouting") {
    const { seasonId = place.seasonId, form, ...progress } = held;
    const draft = changesOf("match-scouts", {
      record: {},
      before: {},
      after: { ...form, ...progress },
    });
    return ["match-scouts/new", { id, seasonId, draft }];
  }
  const collection = part as CollectionName;
  // A schedule copy that went back into its line-up has no record now, so its form becomes a new match's.
  const lostRecord =
    collection === "scheduled-matches" &&
    held.seen &&
    foldedMatchId(held.seen as ScheduledMatch, context);
  const versions = forms[collection]?.(
    (!lostRecord && held.seen) || {},
    held.value ?? {},
    place.seasonId,
  );
  const recordId = slot === "new" ? id : slot;
  return [
    `${part}/${lostRecord ? `new-${slot}` : slot}`,
    {
      id: lostRecord ? newId : recordId,
      ...place,
      draft: versions && changesOf(collection, versions),
    },
  ];
}

export async function upgradeDrafts(storage: KeyValue): Promise<void> {
  const contexts = new Map<Owner, UpgradeContext>();
  for (const key of await storage.keys(storageKeys.all)) {
    const [, owner, name] = release1DraftKey.exec(key) ?? [];
    const old = owner && parseStored(await storage.get(key));
    if (!owner || !name || !old) continue;
    const context =
      contexts.get(owner) ?? (await upgradeContextOf(storage, owner));
    contexts.set(owner, context);
    // A sheet had no id until it was saved. Two tabs that upgrade it must give it the same one.
    const newId = v5(owner + JSON.stringify(old.history) + name, v5.URL);
    const [slot, upgraded] = upgradeDraft(name, old, context, newId) ?? [];
    if (!upgraded) continue;

    const entries: [string, string][] = [];
    if (upgraded.draft ?? upgraded.carried ?? upgraded.undo?.length)
      entries.push([
        storageKeys.drafts(owner) + slot,
        JSON.stringify(upgraded),
      ]);
    // That key also holds the scout's settings.
    if (name === "match-scouting")
      entries.push([key, JSON.stringify({ ...old, draft: undefined })]);
    await storage.set(entries);
    if (!entries.some(([written]) => written === key))
      await storage.remove([key]);
  }
}
