import { buildItem, createTestId, TEST_COMPANY_ID } from '../../../test/builders';
import { createApiError } from '../../../test/fakeApi';
import {
  buildInspectionCreate,
  buildItemCreate,
  setUpSyncedPhone,
} from '../../../test/fakeApi/testPhone';
import {
  createPickedDocument,
  createTemporaryFile,
  SAMPLE_JPEG_BYTES,
  SAMPLE_PNG_BASE64,
} from '../../../test/fakeDevices/sampleFiles';

const PDF_CONTENT = '%PDF-1.4\n';
const item = buildItem();
const setUp = (items = [item]) => setUpSyncedPhone({ records: { items } });
const countRequests = (server, name) =>
  server.requests.filter(({ operation }) => operation === name).length;
const listUploads = (phone) => [...phone.getEngine().uploadsStore.getState().uploadsByRef.values()];

async function importSignature(phone) {
  return (await phone.getEngine().files.importFile({ base64: SAMPLE_PNG_BASE64 })).fileRef;
}

async function saveSignedInspection(phone) {
  const signatureRef = await importSignature(phone);
  await phone.enqueue(buildInspectionCreate(item.id, { signatureRef }));
  return signatureRef;
}

async function restartAndCleanUp(phone) {
  await phone.restart();
  await phone.getEngine().cleanUp();
}

describe('importFile', () => {
  it('takes the type from the content, not from the name', async () => {
    const { phone } = await setUp();

    const file = await phone
      .getEngine()
      .files.importFile(createPickedDocument('manual.pdf', SAMPLE_JPEG_BYTES));

    expect(file).toMatchObject({ mimeType: 'image/jpeg', path: expect.stringMatching(/\.jpg$/) });
  });

  it.each([
    ['a text file', createPickedDocument('manual.pdf', 'Hello'), 'unsupportedFileType'],
    ['an empty file', createPickedDocument('manual.pdf', ''), 'unsupportedFileType'],
    ['a signature in place of a PDF', { base64: SAMPLE_PNG_BASE64 }, 'unsupportedFileType'],
    ['malformed base64', { base64: '%PDF-1.4' }, 'unsupportedFileType'],
    ['base64 over 20 MB', { base64: btoa(PDF_CONTENT.padEnd(21 * 1024 * 1024)) }, 'fileTooLarge'],
    ['a photo in place of a PDF', createTemporaryFile(SAMPLE_JPEG_BYTES), 'unsupportedFileType'],
    ['a declared size over 20 MB', { uri: 'file:///unread', sizeBytes: 2 ** 31 }, 'fileTooLarge'],
    [
      'content over 20 MB',
      createTemporaryFile(PDF_CONTENT.padEnd(20 * 1024 * 1024 + 1)),
      'fileTooLarge',
    ],
  ])('refuses %s and keeps nothing', async (_, source, code) => {
    const { phone, fileStore } = await setUp();

    await expect(phone.getEngine().files.importFile(source, { kind: 'pdf' })).rejects.toMatchObject(
      { code },
    );

    expect(fileStore.files.size).toBe(0);
  });

  it('stores one copy of a picked document', async () => {
    const { phone, fileStore } = await setUp();

    const file = await phone.getEngine().files.importFile(createTemporaryFile(PDF_CONTENT));

    expect([...fileStore.files]).toEqual([[file.path, Buffer.from(PDF_CONTENT)]]);
  });

  it('reports a full disk', async () => {
    const { phone, fileStore } = await setUp();
    fileStore.failWrites();

    await expect(importSignature(phone)).rejects.toMatchObject({ code: 'storageWrite' });
  });
});

describe('uploads', () => {
  it('sends a file after a restart', async () => {
    const { phone, server } = await setUp();
    const signatureRef = await saveSignedInspection(phone);

    await restartAndCleanUp(phone);
    await phone.sync();

    expect(server.getFile(signatureRef).toString('base64')).toBe(SAMPLE_PNG_BASE64);
  });

  it('does not send a file that no saved mutation names', async () => {
    const { phone, server } = await setUp();
    await importSignature(phone);

    await phone.sync();

    expect(countRequests(server, 'uploadFile')).toBe(0);
  });

  it('sends a manual once for all the items that name it', async () => {
    const { phone, server } = await setUp();
    const { fileRef } = await phone
      .getEngine()
      .files.importFile(createPickedDocument('manual.pdf'));
    const documents = [{ name: 'Manual', fileRef }];
    await phone.enqueue(buildItemCreate({ documents }), buildItemCreate({ documents }));
    await phone.sync();

    await phone.enqueue(buildItemCreate({ documents }));
    await phone.sync();

    expect(countRequests(server, 'uploadFile')).toBe(1);
  });

  it('sends a report that is generated after its inspection has synced', async () => {
    const { phone, server } = await setUp();
    const [{ payload }] = await phone.enqueue(buildInspectionCreate(item.id));
    await phone.sync();

    await phone
      .getEngine()
      .files.saveGeneratedFile(
        TEST_COMPANY_ID,
        payload.reportRef,
        createTemporaryFile(PDF_CONTENT),
      );
    await phone.restart();
    await phone.sync();

    expect(server.getFile(payload.reportRef).toString()).toBe(PDF_CONTENT);
  });

  it('sends a report that was stored just before the app was killed', async () => {
    const { phone, server, keyValueStore } = await setUp();
    const [{ payload }] = await phone.enqueue(buildInspectionCreate(item.id));
    keyValueStore.killAfterWrites(0);
    await expect(
      phone
        .getEngine()
        .files.saveGeneratedFile(
          TEST_COMPANY_ID,
          payload.reportRef,
          createTemporaryFile(PDF_CONTENT),
        ),
    ).rejects.toThrow();

    await restartAndCleanUp(phone);
    await phone.sync();

    expect(server.getFile(payload.reportRef)).toBeDefined();
  });

  it('does not queue a discarded upload again', async () => {
    const { phone, server } = await setUp();
    const signatureRef = await saveSignedInspection(phone);
    server.intercept('uploadFile', () => Promise.reject(createApiError(403, 'forbidden')));
    await phone.sync();

    await phone.getEngine().resolutions.discardUpload(signatureRef);
    await restartAndCleanUp(phone);
    await phone.sync();

    expect(countRequests(server, 'uploadFile')).toBe(1);
  });

  it('lets the inspection sync while its file cannot', async () => {
    const { phone, server } = await setUp();
    await saveSignedInspection(phone);
    server.intercept('uploadFile', () => Promise.reject(createApiError(507, 'storageFull')));

    await phone.sync();

    expect(server.listInspections()).toHaveLength(1);
    expect(listUploads(phone)).toMatchObject([{ state: 'pending' }]);
  });

  it('rejects a missing file and sends the next', async () => {
    const { phone, fileStore } = await setUp();
    const missingRef = await saveSignedInspection(phone);
    await saveSignedInspection(phone);
    fileStore.files.delete(phone.getEngine().files.findFile(missingRef).path);

    await phone.sync();

    expect(listUploads(phone)).toMatchObject([
      { state: 'rejected', failureCode: 'fileMissing' },
      { state: 'uploaded' },
    ]);
  });

  it('sends a rejected file on a retry', async () => {
    const { phone, server } = await setUp();
    const signatureRef = await saveSignedInspection(phone);
    server.intercept('uploadFile', () => Promise.reject(createApiError(403, 'forbidden')));
    await phone.sync();
    server.intercept('uploadFile');

    await phone.getEngine().resolutions.retryUpload(signatureRef);
    await phone.sync();

    expect(server.getFile(signatureRef)).toBeDefined();
  });
});

describe('downloads', () => {
  const fileRef = createTestId();
  const documentedItems = [1, 2].map(() => buildItem({ documents: [{ name: 'Manual', fileRef }] }));

  async function setUpManual(content = PDF_CONTENT) {
    const context = await setUp(documentedItems);
    context.server.seedFile(fileRef, content);
    return context;
  }

  it('fetches an attached PDF ahead of need, once, and opens it offline after a restart', async () => {
    const { phone, server } = await setUpManual();
    await phone.sync();
    server.setOffline(true);

    await restartAndCleanUp(phone);

    await expect(
      phone.getEngine().files.fetchFile(TEST_COMPANY_ID, fileRef),
    ).resolves.toMatchObject({ mimeType: 'application/pdf' });
    expect(countRequests(server, 'downloadFile')).toBe(1);
  });

  it('fetches a PDF that is uploaded after its item has synced', async () => {
    const { phone, server } = await setUp(documentedItems);
    await phone.sync();
    server.seedFile(fileRef, PDF_CONTENT);

    await phone.sync();

    expect(phone.getEngine().files.findFile(fileRef)).toBeDefined();
  });

  it('shares one request between two readers', async () => {
    const { phone, server } = await setUpManual();
    const { files } = phone.getEngine();

    await Promise.all([
      files.fetchFile(TEST_COMPANY_ID, fileRef),
      files.fetchFile(TEST_COMPANY_ID, fileRef),
    ]);

    expect(countRequests(server, 'downloadFile')).toBe(1);
  });

  it('does not keep a Wi-Fi sign-in page as the file', async () => {
    const { phone, fileStore } = await setUpManual('<html>Sign in</html>');

    await expect(phone.getEngine().files.fetchFile(TEST_COMPANY_ID, fileRef)).rejects.toMatchObject(
      { code: 'network' },
    );

    expect(fileStore.files.size).toBe(0);
  });

  it('deletes them when the membership ends', async () => {
    const { phone, server, fileStore } = await setUpManual();
    await phone.sync();
    server.changeMembership({ status: 'removed' });

    await phone.sync();

    expect(fileStore.files.size).toBe(0);
  });
});

describe('cleanup', () => {
  it('keeps a file that an open form has imported', async () => {
    const { phone, fileStore } = await setUp();
    await importSignature(phone);

    await phone.getEngine().cleanUp();

    expect(fileStore.files.size).toBe(1);
  });

  it('deletes the file of an abandoned form at the next start', async () => {
    const { phone, fileStore } = await setUp();
    await importSignature(phone);

    await restartAndCleanUp(phone);

    expect(fileStore.files.size).toBe(0);
  });

  it("keeps a draft's file", async () => {
    const { phone, fileStore } = await setUp();
    const address = {
      type: { name: 'inspection', version: 1 },
      companyId: TEST_COMPANY_ID,
      id: item.id,
    };
    await phone
      .getEngine()
      .drafts.save(address, { points: [{ photos: [await importSignature(phone)] }] });

    await restartAndCleanUp(phone);

    expect(fileStore.files.size).toBe(1);
  });

  it('keeps the files of rejected work after the membership ends', async () => {
    const { phone, server, fileStore } = await setUp();
    await saveSignedInspection(phone);
    server.changeMembership({ status: 'removed' });
    await phone.sync();

    await restartAndCleanUp(phone);

    expect(fileStore.files.size).toBe(1);
  });

  it('deletes an uploaded file when its retention ends', async () => {
    const { phone, clock, fileStore } = await setUp();
    await saveSignedInspection(phone);
    await phone.sync();
    clock.setTime('2027-02-10T09:00:00Z');

    await restartAndCleanUp(phone);

    expect(fileStore.files.size).toBe(0);
    expect(listUploads(phone)).toEqual([]);
  });

  it('keeps a file that is still not uploaded when its retention ends', async () => {
    const { phone, server, clock, fileStore } = await setUp();
    await saveSignedInspection(phone);
    server.intercept('uploadFile', () => Promise.reject(createApiError(507, 'storageFull')));
    await phone.sync();
    clock.setTime('2027-02-10T09:00:00Z');

    await restartAndCleanUp(phone);

    expect(fileStore.files.size).toBe(1);
  });
});
