import { parseTag } from './parseTag';

const NFC_A = 'android.nfc.tech.NfcA';
const NFC_V = 'android.nfc.tech.NfcV';
const ISO_DEP = 'android.nfc.tech.IsoDep';

test.each([
  ['ISO 15693 on iOS', { id: 'E00401007E113CAD', tech: 'iso15693' }, 'E00401007E113CAD'],
  ['ISO 15693 on Android', { id: 'AD3C117E000104E0', techTypes: [NFC_V] }, 'E00401007E113CAD'],
  [
    'E0 at both ends on Android',
    { id: 'E03C117E000104E0', techTypes: [NFC_V] },
    'E00401007E113CE0',
  ],
  ['NTAG on iOS', { id: '043A98CABB2B80', tech: 'mifare' }, '043A98CABB2B80'],
  ['NTAG on Android', { id: '043A98CABB2B80', techTypes: [NFC_A] }, '043A98CABB2B80'],
  ['DESFire on Android', { id: '043A98CABB2B80', techTypes: [NFC_A, ISO_DEP] }, '043A98CABB2B80'],
  ['a fixed 4-byte UID', { id: '80A1B2C3', techTypes: [NFC_A] }, '80A1B2C3'],
])('returns the canonical UID for %s', (_name, tag, expectedUid) => {
  expect(parseTag(tag)).toEqual({ outcome: 'tag', tagUid: expectedUid });
});

test.each([
  ['a phone', { id: '08A1B2C3', techTypes: [NFC_A] }],
  ['a random-ID DESFire on Android', { id: '80A1B2C3', techTypes: [NFC_A, ISO_DEP] }],
  ['a random-ID DESFire on iOS', { id: '80A1B2C3', tech: 'IsoDep' }],
])('refuses the random UID of %s', (_name, tag) => {
  expect(parseTag(tag)).toEqual({ outcome: 'randomUid' });
});

test.each([null, {}, { id: '' }, { id: '04A' }])('reports a failed read for %j', (tag) => {
  expect(parseTag(tag)).toEqual({ outcome: 'readFailed' });
});
