import { loadSharedScript } from "./sharedScript.web";

/** Runs `importIt`, which calls `import()`. Gives nothing if the code can't be fetched just now. */
export async function loadLater<Result>(
  importIt: () => Promise<Result>,
): Promise<Result | undefined> {
  if (!(await loadSharedScript())) return undefined;
  return importIt().catch((error: unknown) => {
    if (error instanceof Error && error.name === "AsyncRequireError")
      return undefined;
    throw error;
  });
}
