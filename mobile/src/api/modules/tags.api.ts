import type { ApiClient } from '../client';
import type { TagTarget } from '../types';

export function createTagsApi(client: ApiClient) {
  return {
    /** Rejects with `notFound` for an unknown tag and `forbidden` for one outside the branch. */
    findTag: (companyId: string, tagUid: string) =>
      client.requestJson<TagTarget>('targetId', { url: `/tags/${tagUid}`, params: { companyId } }),
  };
}
