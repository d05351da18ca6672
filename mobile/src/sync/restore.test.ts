import {
  BUILD_TIMEOUT_MS,
  createCompany,
  startSignedInPhone,
} from '../../test/contract/contractServers';
import { buildInspectionCreate, buildItemCreate } from '../../test/fakeApi/testPhone';
import { SAMPLE_PNG_BASE64 } from '../../test/fakeDevices/sampleFiles';
import { startControlledServer } from '../../test/simulation/controlledServer';

let server;

beforeAll(async () => {
  server = await startControlledServer();
}, BUILD_TIMEOUT_MS);

afterAll(() => server?.stop());

async function saveUnfitInspection(phone, itemId) {
  const { fileRef } = await phone.getEngine().files.importFile({ base64: SAMPLE_PNG_BASE64 });
  const doneOn = new Date().toISOString();
  const inspection = buildInspectionCreate(itemId, {
    verdict: 'unfit',
    doneOn,
    signatureRef: fileRef,
  });
  await phone.enqueue(inspection);
  await phone.sync();
  return inspection;
}

/** Two phones save an inspection each after the backup; the inspector's is of an item that the admin's phone created. */
async function setUpRestoredServer() {
  const { admin, unitId, addMember } = await createCompany(server);
  const inspector = await addMember('inspector');
  const oldItem = buildItemCreate({ unitId });
  await admin.push(oldItem);
  const adminPhone = await startSignedInPhone(server, admin.user.email);
  const inspectorPhone = await startSignedInPhone(server, inspector.user.email);
  const backupDirectory = await server.createBackup();

  const newItem = buildItemCreate({ unitId });
  await adminPhone.enqueue(newItem);
  const inspections = [await saveUnfitInspection(adminPhone, oldItem.recordId)];
  await inspectorPhone.sync();
  inspections.push(await saveUnfitInspection(inspectorPhone, newItem.recordId));
  await server.restoreBackup(backupDirectory);
  return { admin, inspections, phones: [inspectorPhone, adminPhone] };
}

it('replays the inspections and signatures that a restored backup lacks', async () => {
  const { admin, inspections, phones } = await setUpRestoredServer();
  expect((await admin.pull()).records.items).toMatchObject([{ inspectionCount: 0 }]);

  // The rounds find the new epoch, replay, retry the inspection whose item came later, and pull it.
  for (let round = 0; round < 4; round += 1) {
    for (const phone of phones) await phone.sync();
  }

  for (const { recordId, payload } of inspections) {
    expect((await admin.api.getInspection(recordId)).inspection.verdict).toBe('unfit');
    await admin.api.downloadFile(payload.signatureRef, 'signature');
    for (const phone of phones) {
      expect(phone.getItem(payload.targetId)).toMatchObject({
        inspectionCount: 1,
        openDefects: [{ id: recordId }],
      });
    }
  }
  expect(phones.flatMap((phone) => phone.getEntries())).toEqual([]);
});
