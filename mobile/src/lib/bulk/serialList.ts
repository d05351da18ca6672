export const MAX_SERIAL_COUNT = 1000;

export type SerialListError =
  'empty' | 'tooMany' | 'reversedRange' | 'rangeMismatch' | 'severalColumns' | 'invalidBatch';

export type SerialListResult = { serials: string[] } | { error: SerialListError };
