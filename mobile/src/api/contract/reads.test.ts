import { randomUUID } from 'node:crypto';

import { createCompany } from '../../../test/contract/contractServers';
import { describeContract } from '../../../test/contract/describeContract';
import { buildInspection, setUpItem, setUpManager } from '../../../test/contract/scenarios';

describeContract((server) => {
  describe('history', () => {
    it('lists the events of a target newest first, each with its mutation id', async () => {
      const { admin, companyId, item } = await setUpItem(server);
      const { appliedMutationIds } = await admin.push(buildInspection(item.id));

      expect(await admin.api.listEvents({ companyId, targetId: item.id })).toMatchObject({
        events: [
          { kind: 'inspected', mutationId: appliedMutationIds[0], actorName: 'Sam Rivera' },
          { kind: 'created' },
        ],
        nextCursor: null,
      });
    });

    it('continues after 50 events at the cursor', async () => {
      const { admin, companyId, item } = await setUpItem(server);
      await admin.push(...Array.from({ length: 50 }, () => buildInspection(item.id)));
      const { nextCursor } = await admin.api.listEvents({ companyId, targetId: item.id });

      const { events } = await admin.api.listEvents({
        companyId,
        targetId: item.id,
        cursor: nextCursor,
      });

      expect(events).toMatchObject([{ kind: 'created' }]);
    });

    it('marks a voided inspection and takes its date off the item', async () => {
      const { admin, item } = await setUpItem(server);
      const inspection = buildInspection(item.id);

      await admin.push(inspection, {
        type: 'inspection.void',
        recordId: inspection.recordId,
        payload: { reason: 'Wrong item' },
      });

      expect(await admin.api.getInspection(inspection.recordId)).toMatchObject({
        inspection: { void: { reason: 'Wrong item' } },
        children: [],
      });
      expect((await admin.pull()).records.items).toMatchObject([
        { lastInspectedOn: null, lastInspection: null },
      ]);
    });

    it('returns a batch with its inspections', async () => {
      const { admin, item } = await setUpItem(server);
      const batchId = randomUUID();
      const inspection = buildInspection(item.id, { batchId });
      const { doneOn, signatureRef } = inspection.payload;

      await admin.push(inspection, {
        type: 'inspectionBatch.create',
        recordId: batchId,
        payload: {
          doneOn,
          signatureRef,
          certificateRef: randomUUID(),
          inspectionIds: [inspection.recordId],
        },
      });

      expect(await admin.api.getInspectionBatch(batchId)).toMatchObject({
        batch: { fitCount: 1, unfitCount: 0 },
        inspections: [{ id: inspection.recordId }],
      });
    });

    it('lists stock movements newest first', async () => {
      const { admin } = await createCompany(server);
      const recordId = randomUUID();

      await admin.push(
        {
          type: 'workwearStock.create',
          recordId,
          payload: { garmentType: 'Shirt', size: 'M', quantity: 5 },
        },
        {
          type: 'workwearStock.adjust',
          recordId,
          payload: { quantityDelta: -2, reason: 'correct', note: 'Count' },
        },
      );

      expect((await admin.api.listStockMovements(recordId)).movements).toMatchObject([
        { kind: 'correct', quantityDelta: -2, quantityAfter: 3, note: 'Count' },
        { kind: 'receive', quantityDelta: 5, quantityAfter: 5 },
      ]);
    });
  });

  describe('tags', () => {
    const tagUid = '04A1B2C3';

    async function setUpTag() {
      const context = await setUpManager(server);
      await context.admin.push({
        type: 'tag.bind',
        recordId: context.item.id,
        payload: { targetType: 'item', tagUid },
      });
      return context;
    }

    it('resolves a bound tag to its record', async () => {
      const { admin, companyId, item } = await setUpTag();

      expect(await admin.api.findTag(companyId, tagUid)).toEqual({
        targetType: 'item',
        targetId: item.id,
      });
    });

    it('answers 404 for an unknown tag', async () => {
      const { admin, companyId } = await setUpTag();

      await expect(admin.api.findTag(companyId, '04FFFFFF')).rejects.toMatchObject({ status: 404 });
    });

    it("answers 403 for a tag outside a manager's branch", async () => {
      const { manager, companyId } = await setUpTag();

      await expect(manager.api.findTag(companyId, tagUid)).rejects.toMatchObject({ status: 403 });
    });
  });
});
