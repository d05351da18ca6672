import { randomUUID } from 'node:crypto';

import { createCompany } from '../../../test/contract/contractServers';
import { describeContract } from '../../../test/contract/describeContract';
import { buildInspection, setUpItem } from '../../../test/contract/scenarios';
import { SAMPLE_PNG_BASE64 } from '../../../test/fakeDevices/sampleFiles';

describeContract((server) => {
  describe('files', () => {
    async function uploadFile({ api, fileStore }, companyId, base64) {
      const fileRef = randomUUID();
      await fileStore.writeBase64('signature.png', base64);
      const upload = () =>
        api.uploadFile({ companyId, fileRef, path: 'signature.png', mimeType: 'image/png' });
      await upload();
      return upload();
    }

    it('gives a colleague the bytes of a file that was uploaded twice', async () => {
      const { admin, companyId, addMember, item } = await setUpItem(server);
      const inspector = await addMember('inspector');
      const { fileRef } = await uploadFile(admin, companyId, SAMPLE_PNG_BASE64);
      await admin.push(buildInspection(item.id, { signatureRef: fileRef }));

      await inspector.api.downloadFile(fileRef, 'download');

      expect(await inspector.fileStore.readBase64('download')).toBe(SAMPLE_PNG_BASE64);
    });

    it('answers notFound for a report that is named but not uploaded', async () => {
      const { admin, item } = await setUpItem(server);
      const inspection = buildInspection(item.id);
      await admin.push(inspection);

      await expect(
        admin.api.downloadFile(inspection.payload.reportRef, 'download'),
      ).rejects.toMatchObject({ code: 'notFound' });
    });

    it('refuses content that is no JPEG, PNG or PDF', async () => {
      const { admin, companyId } = await createCompany(server);

      await expect(uploadFile(admin, companyId, btoa('Plain text'))).rejects.toMatchObject({
        kind: 'refused',
        code: 'unsupportedFileType',
      });
    });
  });
});
