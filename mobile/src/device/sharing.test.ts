import { shareAsync } from 'expo-sharing';

import { disk, resetDisk } from '../../test/deviceMocks/expoFileSystem';
import { fileStore } from './fileStore';
import { deleteScratchDirectories } from './scratchFiles';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../test/deviceMocks/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { path: 'user/1', mimeType: 'application/pdf' };

beforeEach(async () => {
  resetDisk();
  await fileStore.writeBase64(FILE.path, btoa('%PDF'));
});

test.each([
  ['Ispezione città.pdf', 'Ispezione città.pdf'],
  ['Report 12/A:3.pdf', 'Report 12_A_3.pdf'],
  ['../../user.pdf', '__.._user.pdf'],
  [`${'è'.repeat(300)}.pdf`, `${'è'.repeat(60)}.pdf`],
])(
  'shareFile shares a copy with a valid file name (case %#)',
  async (displayName, expectedName) => {
    await sharing.shareFile({ ...FILE, displayName });

    const [uri] = jest.mocked(shareAsync).mock.lastCall;
    expect(uri.split('/').at(-1)).toBe(expectedName);
  },
);

test('deleteScratchDirectories deletes shared copies and keeps stored files', async () => {
  await sharing.shareFile({ ...FILE, displayName: 'Report.pdf' });

  deleteScratchDirectories();

  expect([...disk.files.keys()]).toEqual(['file:///documents/user/1']);
});
