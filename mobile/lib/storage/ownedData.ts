import { pageSize } from "../device/keyValue.types";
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

export async function holdsData(owner: Owner): Promise<boolean> {
  return (await keysOf(owner)).length > 0;
}

/** Whether stored text is a match or a form that was left unsaved. Their stores call it `draft`. */
export function isDraft(text: string | undefined): boolean {
  return "draft" in (parseStored(text) ?? {});
}

export async function holdsDraft(owner: Owner): Promise<boolean> {
  let found = false;
  await disk.scan(storageKeys.local(owner), (text) => {
    found ||= isDraft(text);
  });
  return found;
}

export async function eraseData(owner: Owner): Promise<void> {
  abandonFailedStores(storageKeys.local(owner));
  await disk.remove(await keysOf(owner));
}

export async function entriesUnder(
  prefix: string,
): Promise<[string, string][]> {
  const keys = await disk.keys(prefix);
  const entries: [string, string][] = [];
  for (let from = 0; from < keys.length; from += pageSize)
    await Promise.all(
      keys.slice(from, from + pageSize).map(async (key) => {
        const text = await disk.get(key);
        if (text !== null) entries.push([key, text]);
      }),
    );
  return entries;
}

/** Copies all of it or none. */
export async function copyData(from: Owner, to: Owner): Promise<void> {
  const entries = (await Promise.all(areasOf(from).map(entriesUnder))).flat();
  await disk.set(entries.map(([key, text]) => [key.replace(from, to), text]));
}
