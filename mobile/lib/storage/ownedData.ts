import { disk } from "./disk";

const localArea = (owner: string): string => `v1/local/${owner}/`;

/** The prefixes of all that is stored for `owner`: a user's id, or `user/workspace`. */
const areasOf = (owner: string): string[] => [`v1/${owner}/`, localArea(owner)];

async function keysOf(owner: string): Promise<string[]> {
  return (await Promise.all(areasOf(owner).map(disk.keys))).flat();
}

/** The workspace of each item in a user's queues. */
export async function queuedWorkspaceIds(userId: string): Promise<string[]> {
  return (await disk.keys(`v1/${userId}/`)).flatMap(
    (key) => /([^/]+)\/queue\//.exec(key)?.[1] ?? [],
  );
}

/** Whether a match or a form was left unsaved. Their stores call it `draft`. */
export async function holdsDraft(owner: string): Promise<boolean> {
  let found = false;
  await disk.scan(localArea(owner), (text) => {
    found ||= "draft" in JSON.parse(text);
  });
  return found;
}

export async function eraseData(owner: string): Promise<void> {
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
