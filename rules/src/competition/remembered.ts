const results = new WeakMap<object, Map<string, unknown>>();

/**
 * Works a result out once for each map or list of records, and key. That is replaced whenever one of its
 * records changes, so every screen shares one result, which keeps its identity until then.
 */
export function remembered<Result>(
  records: ReadonlyMap<string, unknown> | readonly unknown[],
  key: string,
  workOut: () => Result,
): Result {
  const byKey = results.get(records) ?? new Map<string, unknown>();
  results.set(records, byKey);
  if (!byKey.has(key)) byKey.set(key, workOut());
  return byKey.get(key) as Result;
}
