/** Runs `importIt`, which calls `import()`. A phone has all of the app's code already. */
export function loadLater<Result>(
  importIt: () => Promise<Result>,
): Promise<Result | undefined> {
  return importIt();
}
