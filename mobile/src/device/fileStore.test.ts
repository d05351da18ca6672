import { disk, resetDisk, runDownload } from '../../test/deviceMocks/expoFileSystem';
import { fileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../test/deviceMocks/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PATH = 'user/files/manual.pdf';
const DOWNLOAD = {
  url: 'https://holdfast.test/files/1',
  headers: { Authorization: 'Bearer t' },
  path: PATH,
};

const writeText = (path, text) => fileStore.writeBase64(path, btoa(text));
const readText = async (path) => atob(await fileStore.readBase64(path));

beforeEach(resetDisk);

test('importFile copies a temporary file into directories that do not exist yet', async () => {
  disk.files.set('file:///cache/Print/1.pdf', Buffer.from('report'));

  await fileStore.importFile('file:///cache/Print/1.pdf', PATH);

  expect(await readText(PATH)).toBe('report');
});

test('writeBase64 replaces an existing file and leaves no scratch file', async () => {
  await writeText(PATH, 'old');

  await writeText(PATH, 'new');

  expect([...disk.files]).toEqual([[`file:///documents/${PATH}`, Buffer.from('new')]]);
});

test('writeBase64 keeps the old content when the disk fills up halfway', async () => {
  await writeText(PATH, 'old');
  disk.isFull = true;

  await expect(writeText(PATH, 'new')).rejects.toThrow('No space left');

  expect(await readText(PATH)).toBe('old');
});

test('moveFile puts the file in a directory that does not exist yet, and leaves no copy', async () => {
  await writeText('user/incoming/1', 'report');

  await fileStore.moveFile('user/incoming/1', PATH);

  expect([...disk.files]).toEqual([[`file:///documents/${PATH}`, Buffer.from('report')]]);
});

test('downloadFile sends the headers and stores the body', async () => {
  runDownload.mockImplementation(async (_url, file, { headers }) =>
    file.write(headers.Authorization),
  );

  await fileStore.downloadFile(DOWNLOAD);

  expect(await readText(PATH)).toBe('Bearer t');
});

test('downloadFile leaves no file when the transfer breaks off', async () => {
  runDownload.mockImplementation(async (_url, file) => {
    file.write('half');
    throw new Error('unexpected end of stream');
  });

  await expect(fileStore.downloadFile(DOWNLOAD)).rejects.toMatchObject({ status: null });

  expect(disk.files.size).toBe(0);
});

test.each([
  ['iOS', 'Unable to download a file: server returned HTTP 404'],
  ['Android', 'Unable to download a file: HTTP 404'],
])('downloadFile rejects with the HTTP status on %s', async (_platform, message) => {
  runDownload.mockRejectedValue(new Error(message));

  await expect(fileStore.downloadFile(DOWNLOAD)).rejects.toMatchObject({ status: 404 });
});

test('readLeadingBytes returns only the first bytes', async () => {
  await writeText(PATH, '%PDF-1.7');

  expect(Buffer.from(await fileStore.readLeadingBytes(PATH, 4)).toString()).toBe('%PDF');
});

test('getSizeBytes rejects for a missing file instead of returning 0', async () => {
  await expect(fileStore.getSizeBytes(PATH)).rejects.toThrow('does not exist');
});

test('appendToForm appends a part with a URI, a name and a type', async () => {
  const form = { append: jest.fn() };
  await writeText(PATH, '%PDF');

  await fileStore.appendToForm(form, {
    fieldName: 'file',
    path: PATH,
    mimeType: 'application/pdf',
  });

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: `file:///documents/${PATH}`,
    name: 'manual.pdf',
    type: 'application/pdf',
  });
});

test('appendToForm rejects for a missing file', async () => {
  const part = { fieldName: 'file', path: PATH, mimeType: 'application/pdf' };

  await expect(fileStore.appendToForm(new FormData(), part)).rejects.toThrow('does not exist');
});

test('listFiles returns the files directly inside a directory', async () => {
  await writeText('user/photo.jpg', 'a');
  await writeText(PATH, 'b');

  expect(await fileStore.listFiles('user')).toEqual(['user/photo.jpg']);
});

test('listFiles returns nothing for a missing directory', async () => {
  expect(await fileStore.listFiles('user')).toEqual([]);
});

test('deleteDirectory deletes nested files and keeps other directories', async () => {
  await writeText(PATH, 'a');
  await writeText('user2/photo.jpg', 'b');

  await fileStore.deleteDirectory('user');

  expect([...disk.files.keys()]).toEqual(['file:///documents/user2/photo.jpg']);
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (method) => {
  await expect(fileStore[method]('missing')).resolves.toBeUndefined();
});

test.each(['', '..', 'user/../..', '/user'])(
  'deleteDirectory refuses the path "%s"',
  async (path) => {
    await expect(fileStore.deleteDirectory(path)).rejects.toThrow('inside the document directory');
  },
);
