import type { User, Workspace } from "@toolbox/rules/api";
import { readRecord } from "@toolbox/rules/merge";
import {
  defaultSeasonId,
  shippedSeasons,
  type Season,
} from "@toolbox/rules/season";
import type { OldCompetition, UpgradeContext } from "@toolbox/rules/upgrade";
import type { KeyValue } from "../../device/keyValue.types";
import {
  ownerOf,
  replicaKey,
  storageKeys,
  type Owner,
  type StoreName,
} from "../keys";
import { parseStored } from "../parseStored";

type Account = { user?: User; workspaces?: Workspace[]; workspaceId?: string };

async function readStore<Value extends object>(
  storage: KeyValue,
  name: StoreName,
): Promise<Value | undefined> {
  return parseStored<Value>(await storage.get(storageKeys.store(name)));
}

/** Everything readable under a prefix. */
export async function readAll<Value extends object>(
  storage: KeyValue,
  prefix: string,
): Promise<Value[]> {
  const texts = new Set<string>();
  await storage.scan(prefix, (text) => void texts.add(text));
  return [...texts].flatMap((text) => parseStored<Value>(text) ?? []);
}

/** A browser tab that still runs release 1.0.0 can sync or save after another tab has migrated. */
export async function release1HasWritten(storage: KeyValue): Promise<boolean> {
  const { user, workspaceId } =
    (await readStore<Account>(storage, "account")) ?? {};
  if (!user || !workspaceId) return false;
  return holdsRelease1Data(storage, ownerOf(user.id, workspaceId));
}

/** Release 1.0.0 stored its position with every copy, and marked no write with a format. */
export async function holdsRelease1Data(
  storage: KeyValue,
  owner: Owner,
): Promise<boolean> {
  let queued = false;
  const [position] = await Promise.all([
    storage.get(storageKeys.release1Position(owner)),
    storage.scan(storageKeys.queue(owner), (text) => {
      queued ||=
        text.includes('"write":{') && !text.includes('"recordFormat":');
    }),
  ]);
  return queued || position !== null;
}

/** Each user and workspace that has records or a queue on this phone. */
export async function ownersOf(storage: KeyValue): Promise<Owner[]> {
  const keys = await storage.keys(storageKeys.all);
  return [...new Set(keys.flatMap((key) => replicaKey.exec(key)?.[1] ?? []))];
}

/** What the rules need to upgrade one workspace's records, as the phone last had them from the server. */
export async function upgradeContextOf(
  storage: KeyValue,
  owner: Owner,
): Promise<UpgradeContext> {
  const [account, former, fetched, competitions] = await Promise.all([
    readStore<Account>(storage, "account"),
    readAll<Account>(storage, storageKeys.formerUsers),
    readStore<{ seasons?: Season[] }>(storage, "seasons"),
    readAll<OldCompetition>(
      storage,
      `${storageKeys.records(owner)}competitions/`,
    ),
  ]);
  const workspace = [account, ...former]
    .flatMap((known) => known?.workspaces ?? [])
    .find(({ id }) => owner.endsWith(id));
  return {
    seasonId: workspace?.seasonId ?? defaultSeasonId,
    teamNumber: workspace?.teamNumber,
    seasons: fetched?.seasons ?? shippedSeasons(),
    competitions: new Map(
      competitions
        .filter((one) => readRecord("competitions", one))
        .map((one) => [one.id, one]),
    ),
  };
}
