/** Many times as fast as zustand's `shallow`, which makes two maps to compare two lists. */
export function sameItems(
  a: readonly unknown[],
  b: readonly unknown[],
): boolean {
  return a.length === b.length && a.every((item, at) => item === b[at]);
}
