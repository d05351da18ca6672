import type { ApiClient } from '../client';
import type { RefreshedSession, RequestCodeRequest, Session, VerifyCodeRequest } from '../types';

export function createAuthApi(client: ApiClient) {
  return {
    requestCode: (data: RequestCodeRequest) =>
      client.requestNoContent({ method: 'POST', url: '/auth/request-code', data }),
    verifyCode: (data: VerifyCodeRequest) =>
      client.requestJson<Session>('token', { method: 'POST', url: '/auth/verify', data }),
    refreshSession: () =>
      client.requestJson<RefreshedSession>('token', { method: 'POST', url: '/auth/refresh' }),
    signOut: () => client.requestNoContent({ method: 'POST', url: '/auth/sign-out' }),
  };
}
