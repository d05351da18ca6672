/** Android writes a larger row, but then fails every read of it on some phones. */
const MAX_VALUE_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Refuses a key-value write that could be reported as saved and never be read again. */
export function assertStorableValue(value: string): void {
  if (value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`value must be at most ${MAX_VALUE_BYTES} bytes, got ${byteCount}`);
  }
}
