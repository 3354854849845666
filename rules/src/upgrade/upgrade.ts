import {
  authorAt,
  recordFormat,
  stampsOf,
  withItemIds,
  withLaterUnits,
  writeForCopy,
} from "../merge";
import type {
  AnyRecord,
  CollectionName,
  Records,
  ScoreSheet,
  StrategyPlan,
} from "../records";
import { upgradeCompetition, upgradeCompetitionWrite } from "./lineup";
import type { NamedRecord, NamedWrite, UpgradeContext } from "./release1";
import { upgradeScheduledMatch, upgradeScheduledWrite } from "./schedule";
import { upgradeTeamScout, upgradeTeamScoutWrite } from "./teamScout";

/** Both columns were written as one, so their time stands for every element, scored or not. */
function upgradeSheet(sheet: ScoreSheet): NamedRecord[] {
  const name = "score-sheets";
  if (!sheet.fieldTimes && !sheet.settled) return [{ name, record: sheet }];
  const { "red+blue": at, ...times } = sheet.fieldTimes ?? {
    ...Object.fromEntries(
      [...stampsOf(name, sheet)].map(([path, stamp]) => [path, stamp.at]),
    ),
    "red+blue": sheet.updatedAt,
  };
  const fieldTimes = { ...times, ...(at && { red: at, blue: at }) };
  return [{ name, record: { ...sheet, fieldTimes } }];
}

function upgradePlan(plan: StrategyPlan): NamedRecord[] {
  const record = { ...plan, strokes: withItemIds(plan.strokes) };
  if (plan.fieldTimes) {
    const { strokes, ...times } = plan.fieldTimes;
    record.fieldTimes = times;
  }
  return [{ name: "plans", record }];
}

type Step<R> = (record: R, context: UpgradeContext) => NamedRecord[];
const steps: { [Name in CollectionName]?: Step<Records[Name]> } = {
  "score-sheets": upgradeSheet,
  "team-scouts": upgradeTeamScout,
  plans: upgradePlan,
  "scheduled-matches": upgradeScheduledMatch,
  competitions: upgradeCompetition,
};

/** Fields that an old app dropped from what it pulled from an upgraded server, though it kept their times. */
const newerFields = ["play", "startedAt", "didNothingMore"];

function withNewEnvelope(old: AnyRecord): AnyRecord {
  const record = { ...old };
  if (old.conflicts)
    record.conflicts = old.conflicts.map((version) => {
      const by = version.at < old.updatedAt && authorAt(old, version.at);
      return by ? { ...version, by } : version;
    });
  if (old.fieldTimes)
    record.fieldTimes = Object.fromEntries(
      Object.entries(old.fieldTimes).filter(
        ([path]) => !newerFields.includes(path),
      ),
    );
  return record;
}

function upgradeRecord(
  old: NamedRecord,
  context: UpgradeContext,
): NamedRecord[] {
  // An upgrade that was cut off, or that another tab is making, meets its own results.
  if (
    ["answers", "roster", "scouts", "status"].some(
      (field) => field in old.record,
    )
  )
    return [old];
  const record = withNewEnvelope(old.record);
  const step = steps[old.name] as Step<AnyRecord> | undefined;
  return step?.(record, context) ?? [{ ...old, record }];
}

/**
 * Records of release 1.0.0 as today's. One may become several, and several may become one. The server,
 * a phone and the reader of a hand-over all call this, so they make the same ids and field times.
 */
export function upgradeRecords(
  records: readonly NamedRecord[],
  context: UpgradeContext,
): NamedRecord[] {
  const upgraded = new Map<string, NamedRecord>();
  // A schedule's copies only add to the records that the others make.
  const order = ({ name, record }: NamedRecord): string =>
    name === "scheduled-matches" ? record.id : "";
  const inOrder = [...records].sort(
    (a, b) => Number(order(a) > order(b)) - Number(order(a) < order(b)),
  );
  for (const old of inOrder) {
    for (const { name, record } of upgradeRecord(old, context)) {
      const key = `${name}/${record.id}`;
      const made = upgraded.get(key)?.record;
      upgraded.set(key, {
        name,
        record: made ? withLaterUnits(name, made, record) : record,
      });
    }
  }
  return [...upgraded.values()];
}

const writeSteps: {
  [Name in CollectionName]?: (
    old: NamedWrite,
    context: UpgradeContext,
  ) => NamedWrite[];
} = {
  "team-scouts": upgradeTeamScoutWrite,
  "scheduled-matches": upgradeScheduledWrite,
  competitions: upgradeCompetitionWrite,
};

/** A write that release 1.0.0 queued, as today's writes. Those to sheets and plans are still understood as they are. */
export function upgradeWrite(
  old: NamedWrite,
  context: UpgradeContext,
): NamedWrite[] {
  const { copy, ...fields } = old.write;
  if (copy)
    return upgradeRecords(
      [{ name: old.name, record: { ...fields, id: old.id } as AnyRecord }],
      context,
    ).map(({ name, record }) => ({
      name,
      id: record.id,
      write: writeForCopy(record),
    }));
  return (writeSteps[old.name]?.(old, context) ?? [old])
    .filter(
      ({ write }) => write.dismiss || Object.keys(write.base ?? {}).length > 0,
    )
    .map((made) => ({ ...made, write: { ...made.write, recordFormat } }));
}
