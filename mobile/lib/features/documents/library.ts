import type { DocumentText, ListedDocument } from "@toolbox/rules/api";
import { create } from "zustand";
import {
  documentTransfer,
  getDocumentText,
  listDocuments,
} from "../../api/documents";
import { ApiError } from "../../api/errors";
import { documentFiles } from "../../device/documentFiles";
import { StorageError } from "../../device/storageError";
import { useAccount } from "../../storage/account";
import { persistedStore } from "../../storage/persistedStore";
import { useConnected } from "../../workspace/useSyncDriver";

const NEEDS_CONNECTION = "Needs a connection";
const NEEDS_SERVER = "Needs a server";
const STALLED_MS = 30_000;

type Library = {
  index: ListedDocument[];
  /** The copies on this phone, each as it was listed when downloaded. */
  copies: ListedDocument[];
};
export const useLibrary = persistedStore<Library>("documents", {
  index: [],
  copies: [],
});

type Activity = { percent?: number; problem?: string };
/** By document. Never stored, so a download cut off by a restart leaves the previous state. */
export const useActivity = create<ReadonlyMap<string, Activity>>(
  () => new Map(),
);
const report = (id: string, activity: Activity): void =>
  useActivity.setState((all) => new Map(all).set(id, activity), true);

export const fileNameOf = ({ id, version }: ListedDocument): string =>
  `${id}.${version}`;

export const withId = (
  list: ListedDocument[],
  id: string,
): ListedDocument | undefined => list.find((entry) => entry.id === id);

export function hasUpdate(
  listed: ListedDocument,
  copy?: ListedDocument,
): boolean {
  return (
    copy !== undefined &&
    listed.version !== "" &&
    listed.version !== copy.version
  );
}

/** The index, then any copy that it no longer lists. */
export function shelfOf({ index, copies }: Library): ListedDocument[] {
  return [...index, ...copies.filter(({ id }) => !withId(index, id))];
}

/** What the last check found. A source that didn't answer may hold an update. */
export function outcomeOf({ index, copies }: Library): string {
  const updates = index.filter((listed) =>
    hasUpdate(listed, withId(copies, listed.id)),
  ).length;
  const unchecked = index.filter(({ stale }) => stale).length;
  const findings = [
    updates > 0 && `${updates} to update.`,
    unchecked > 0 &&
      `${unchecked} not checked: the official site isn’t answering.`,
  ];
  return findings.filter(Boolean).join(" ") || "No updates found";
}

export async function checkUpdates(): Promise<void> {
  if (!useConnected.getState() || !useAccount.getState().user) return;
  await useLibrary.update({ index: await listDocuments() });
  for (const [id, { problem }] of useActivity.getState())
    if (problem === NEEDS_CONNECTION || problem === NEEDS_SERVER)
      report(id, {});
}

async function fetchCopy({
  pages,
  ...copy
}: DocumentText): Promise<ListedDocument> {
  const { id } = copy;
  const stalled = new AbortController();
  const watch = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => stalled.abort(), STALLED_MS);
  let timer: ReturnType<typeof watch> | undefined = watch();
  try {
    await documentFiles.download(
      fileNameOf(copy),
      pages,
      {
        ...documentTransfer(copy),
        signal: stalled.signal,
        onBytes(received) {
          if (timer === undefined) return; // A throttled report that came after the end.
          clearTimeout(timer);
          timer = watch();
          report(id, {
            percent: Math.floor((100 * received) / copy.sizeBytes),
          });
        },
      },
      copy,
    );
  } finally {
    clearTimeout(timer);
    timer = undefined;
  }
  return copy;
}

/** Records `copy` as the document's copy, and only then deletes the one before it. */
async function replaceCopy(id: string, copy?: ListedDocument): Promise<void> {
  const { index, copies } = useLibrary.getState();
  const old = withId(copies, id);
  const put = (entry?: ListedDocument): ListedDocument[] => [
    ...useLibrary.getState().copies.filter((other) => other.id !== id),
    ...(entry ? [entry] : []),
  ];
  const stored = await useLibrary.update({
    copies: put(copy),
    index: index.map((entry) => (entry.id === copy?.id ? copy : entry)),
  });
  if (!stored) {
    await useLibrary.update({ copies: put(old) });
    throw new Error("The library could not be stored.");
  }
  // A file left behind costs only space.
  if (old && old.version !== copy?.version)
    await documentFiles.remove(fileNameOf(old)).catch(() => {});
}

/** Resolves to whether the newest version is now on this phone. A failure shows on its row. */
export async function download(id: string): Promise<boolean> {
  if (useActivity.getState().get(id)?.percent !== undefined) return false;
  const { user } = useAccount.getState();
  if (!user || !useConnected.getState()) {
    report(id, { problem: user ? NEEDS_CONNECTION : NEEDS_SERVER });
    return false;
  }
  report(id, { percent: 0 });
  let text: DocumentText | undefined;
  try {
    text = await getDocumentText(id);
    await replaceCopy(id, await fetchCopy(text));
    report(id, {});
    return true;
  } catch (error) {
    // A phone on a network that leads nowhere still calls itself connected.
    const offline = !text && error instanceof ApiError && error.status === 0;
    const failure =
      error instanceof StorageError && error.full
        ? error.message
        : "Download failed, try again";
    report(id, { problem: offline ? NEEDS_CONNECTION : failure });
    return false;
  }
}

export function removeCopy(id: string): Promise<void> {
  return replaceCopy(id).then(
    () => report(id, {}),
    () => report(id, { problem: "Couldn't remove it, try again" }),
  );
}
