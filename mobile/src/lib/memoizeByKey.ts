/** Caches `compute` for each key without eviction, so the keys must be few, such as languages or time zones. */
export function memoizeByKey<Result extends object>(
  compute: (key: string) => Result,
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    const result = cache.get(key) ?? compute(key);
    cache.set(key, result);
    return result;
  };
}
