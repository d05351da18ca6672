import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** A reproducible source of choices: the SHA-256 digests of `seed` and a counter. */
export function createRandom(seed: number) {
  let counter = 0;

  function getDigest(): Buffer {
    counter += 1;
    return createHash('sha256').update(`${seed}/${counter}`).digest();
  }

  /** From 0 to `limit` - 1. */
  const getInteger = (limit: number) => getDigest().readUInt32BE() % limit;

  return {
    getInteger,
    rollPercent: (percent: number) => getInteger(100) < percent,
    pickValue<Value>(values: readonly Value[]): Value {
      const value = values[getInteger(values.length)];
      if (value === undefined) throw new Error('values must not be empty');
      return value;
    },
    createUuid: () =>
      getDigest()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
