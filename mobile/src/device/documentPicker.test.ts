import { disk, File, resetDisk } from '../../test/deviceMocks/expoFileSystem';
import { documentPicker } from './documentPicker';

jest.mock('expo-file-system', () => jest.requireActual('../../test/deviceMocks/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

beforeEach(resetDisk);

test.each([
  ['iOS', 'file:///tmp/Inbox/Manual.pdf'],
  ['Android', 'content://downloads/document/msf:1042'],
])("pickDocument returns the document's own name and size on %s", async (_platform, uri) => {
  disk.files.set(uri, Buffer.from('%PDF'));
  disk.providerNames.set('content://downloads/document/msf:1042', 'Manual.pdf');
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(uri) });

  expect(await documentPicker.pickDocument('pdf')).toEqual({
    uri: expect.stringMatching(/^file:/),
    displayName: 'Manual.pdf',
    sizeBytes: 4,
  });
});

test('pickDocument returns null on cancel', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await documentPicker.pickDocument('spreadsheet')).toBeNull();
});
