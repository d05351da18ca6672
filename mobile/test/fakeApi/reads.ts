import type { HoldfastApi } from '@/api/holdfastApi';
import type { HistoryEvent } from '@/api/types';
import { findTargetByTagUid } from '@/lib/targets';
import { matchesEventFilter } from '@/sync/view/localHistory';

import { getCompany, getRecords, requireMembership, type FakeRequest } from './database';
import { createApiError } from './errors';
import { createHiddenRecordTest } from './scope';

const PAGE_SIZE = 50;

function selectPage<Row>(rows: Row[], cursor: string | undefined) {
  const end = Number(cursor ?? 0) + PAGE_SIZE;
  return {
    rows: rows.slice(end - PAGE_SIZE, end),
    nextCursor: end < rows.length ? String(end) : null,
  };
}

export function createReadHandlers({ database, getUserId }: FakeRequest) {
  const createHiddenTest = (companyId: string) =>
    createHiddenRecordTest(database, requireMembership(database, getUserId(), companyId));

  function assertReadable(companyId: string, recordId: string | undefined): void {
    if (createHiddenTest(companyId)(recordId ?? '')) throw createApiError(403, 'forbidden');
  }

  function findInAnyCompany<Collection extends 'inspectionBatches' | 'workwearStocks'>(
    collection: Collection,
    id: string,
  ) {
    const record = [...database.revisionsByCompanyId.keys()]
      .map((companyId) => getRecords(database, companyId)[collection].get(id))
      .find(Boolean);
    if (!record) throw createApiError(404, 'notFound');
    assertReadable(record.companyId, id);
    return record;
  }

  function addVoidFlag(event: HistoryEvent): HistoryEvent {
    if (!event.inspection || !database.inspections.get(event.inspection.id)?.void) return event;
    return { ...event, inspection: { ...event.inspection, isVoid: true } };
  }

  const listInspections = () => [...database.inspections.values()];

  return {
    async listEvents({ companyId, cursor, ...filter }) {
      assertReadable(companyId, filter.targetId);
      const isHidden = createHiddenTest(companyId);
      const { timeZone } = getCompany(database, companyId);
      const events = database.events
        .filter((event) => event.companyId === companyId && !isHidden(event.targetId))
        .filter((event) => matchesEventFilter(event, filter, timeZone))
        .reverse()
        .sort((left, right) => Date.parse(right.at) - Date.parse(left.at));
      const { rows, nextCursor } = selectPage(events, cursor);
      return { events: rows.map(addVoidFlag), nextCursor };
    },

    async getInspection(inspectionId) {
      const inspection = database.inspections.get(inspectionId);
      if (!inspection) throw createApiError(404, 'notFound');
      assertReadable(inspection.companyId, inspection.targetId);
      return {
        inspection,
        children: listInspections().filter((child) => child.parentInspectionId === inspectionId),
      };
    },

    getInspectionBatch: async (batchId) => ({
      batch: findInAnyCompany('inspectionBatches', batchId),
      inspections: listInspections().filter((inspection) => inspection.batchId === batchId),
    }),

    async listStockMovements(stockId, cursor) {
      findInAnyCompany('workwearStocks', stockId);
      const movements = database.stockMovements
        .filter((movement) => movement.stockId === stockId)
        .reverse();
      const { rows, nextCursor } = selectPage(movements, cursor);
      return { movements: rows, nextCursor };
    },

    async findTag(companyId, tagUid) {
      requireMembership(database, getUserId(), companyId);
      const match = findTargetByTagUid(getRecords(database, companyId), tagUid);
      if (!match) throw createApiError(404, 'notFound');
      assertReadable(companyId, match.record.id);
      return { targetType: match.targetType, targetId: match.record.id };
    },
  } satisfies Partial<HoldfastApi>;
}
