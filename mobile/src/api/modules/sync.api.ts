import type { ApiClient } from '../client';
import type { PullResponse, PushRequest, PushResponse } from '../types';

/** A full page or batch takes longer than other requests on a weak connection. */
const SYNC_TIMEOUT_MS = 90_000;

export function createSyncApi(client: ApiClient) {
  return {
    pullChanges: (companyId: string, since?: string) =>
      client.requestJson<PullResponse>('epoch', {
        url: '/sync',
        params: { companyId, since },
        timeout: SYNC_TIMEOUT_MS,
      }),
    pushMutations: (data: PushRequest) =>
      client.requestJson<PushResponse>('appliedMutationIds', {
        method: 'POST',
        url: '/sync/push',
        data,
        timeout: SYNC_TIMEOUT_MS,
      }),
  };
}
