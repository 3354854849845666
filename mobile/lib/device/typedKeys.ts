/** A phone has no keys but the pad's own. */
export function useTypedKeys(
  _onKey: ((key: string) => void) | undefined,
): void {}
