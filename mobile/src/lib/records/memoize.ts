/** Caches `compute` by the identity of its immutable argument, for as long as that argument is reachable. */
export function memoizeByIdentity<Source extends object, Result extends object>(
  compute: (source: Source) => Result,
): (source: Source) => Result {
  const cache = new WeakMap<Source, Result>();
  return (source) => {
    let result = cache.get(source);
    if (!result) {
      result = compute(source);
      cache.set(source, result);
    }
    return result;
  };
}
