import { disk } from "./disk";
import { abandonFailedStores } from "./failedStores";
import { storageKeys, type Owner } from "./keys";
import { parseStored } from "./parseStored";

/** The prefixes of all that is stored for `owner`. */
const areasOf = (owner: Owner): string[] => [
  storageKeys.replica(owner),
  storageKeys.local(owner),
];

async function keysOf(owner: Owner): Promise<string[]> {
  return (await Promise.all(areasOf(owner).map(disk.keys))).flat();
}

/** Whether a match or a form was left unsaved. Their stores call it `draft`. */
export async function holdsDraft(owner: Owner): Promise<boolean> {
  let found = false;
  await disk.scan(storageKeys.local(owner), (text) => {
    found ||= "draft" in (parseStored(text) ?? {});
  });
  return found;
}

export async function eraseData(owner: Owner): Promise<void> {
  abandonFailedStores(storageKeys.local(owner));
  await disk.remove(await keysOf(owner));
}

/** Nothing is removed until all is copied, so a move that was cut short can be repeated. */
export async function moveData(from: string, to: string): Promise<void> {
  const keys = await keysOf(from);
  const entries: [string, string][] = [];
  for (const key of keys) {
    const text = await disk.get(key);
    if (text !== null) entries.push([key.replace(from, to), text]);
  }
  await disk.set(entries);
  await disk.remove(keys);
}
