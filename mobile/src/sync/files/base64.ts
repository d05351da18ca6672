const BYTES_PER_GROUP = 3;
const CHARACTERS_PER_GROUP = 4;

/** Counts padding as content, so it can be 2 bytes too high. */
export function getDecodedSizeBytes(base64: string): number {
  return Math.floor((base64.length * BYTES_PER_GROUP) / CHARACTERS_PER_GROUP);
}

/** Returns at least the first `byteCount` bytes of the content, or none if `base64` is malformed. */
export function decodeLeadingBytes(base64: string, byteCount: number): Uint8Array {
  const leadingText = base64.slice(
    0,
    Math.ceil(byteCount / BYTES_PER_GROUP) * CHARACTERS_PER_GROUP,
  );
  try {
    return Uint8Array.from(atob(leadingText), (character) => character.charCodeAt(0));
  } catch {
    return new Uint8Array();
  }
}
