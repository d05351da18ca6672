import type { ApiClient } from '../client';
import type { Me, UpdateProfileRequest } from '../types';

export function createMeApi(client: ApiClient) {
  return {
    getMe: () => client.requestJson<Me>('user', { url: '/me' }),
    updateMe: (data: UpdateProfileRequest) =>
      client.requestJson<Me>('user', { method: 'PATCH', url: '/me', data }),
    deleteMe: () => client.requestNoContent({ method: 'DELETE', url: '/me' }),
  };
}
