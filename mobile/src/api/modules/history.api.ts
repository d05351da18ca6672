import type { ApiClient } from '../client';
import type { operations } from '../schema.gen';
import type {
  EventPage,
  InspectionBatchDetail,
  InspectionDetail,
  StockMovementPage,
} from '../types';

export type EventQuery = operations['listEvents']['parameters']['query'];

export function createHistoryApi(client: ApiClient) {
  return {
    listEvents: (params: EventQuery) =>
      client.requestJson<EventPage>('events', { url: '/events', params }),
    getInspection: (inspectionId: string) =>
      client.requestJson<InspectionDetail>('inspection', { url: `/inspections/${inspectionId}` }),
    getInspectionBatch: (batchId: string) =>
      client.requestJson<InspectionBatchDetail>('batch', { url: `/inspection-batches/${batchId}` }),
    listStockMovements: (stockId: string, cursor?: string) =>
      client.requestJson<StockMovementPage>('movements', {
        url: `/workwear-stocks/${stockId}/movements`,
        params: { cursor },
      }),
  };
}
