import type { TagEvent } from 'react-native-nfc-manager';

import type { NfcTagRead } from '../types';

const UID_PATTERN = /^(?:[0-9A-F]{2}){4,16}$/;
const SHORT_UID_LENGTH = 8;
const RANDOM_UID_PREFIX = '08';

function reverseBytes(hex: string): string {
  return (hex.match(/../g) ?? []).reverse().join('');
}

/**
 * Returns the tag's UID in the form that is the same on both platforms. Only Android sets
 * `techTypes`, and only iOS sets `tech`.
 */
export function parseTag(tag: TagEvent | null): NfcTagRead {
  const uid = tag?.id?.toUpperCase() ?? '';
  if (!tag || !UID_PATTERN.test(uid)) return { outcome: 'readFailed' };

  // Android reports an ISO 15693 UID least significant byte first. The bytes cannot tell the
  // order: one UID in 256 has the E0 marker at both ends.
  if (tag.techTypes?.includes('android.nfc.tech.NfcV')) {
    return { outcome: 'tag', tagUid: reverseBytes(uid) };
  }

  // DESFire and NTAG 424 have a 7-byte UID, and answer with 4 bytes only in random ID mode.
  const isIsoDep = tag.tech === 'IsoDep' || tag.techTypes?.includes('android.nfc.tech.IsoDep');
  if (uid.length === SHORT_UID_LENGTH && (isIsoDep || uid.startsWith(RANDOM_UID_PREFIX))) {
    return { outcome: 'randomUid' };
  }
  return { outcome: 'tag', tagUid: uid };
}
