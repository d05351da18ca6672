import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { ApiError } from '@/api/ApiError';
import type { ApiFactory, HoldfastApi } from '@/api/holdfastApi';

export const NETWORK_FAULTS = [
  'lostRequest',
  'lateRequest',
  'duplicateRequest',
  'lostResponse',
  'lateResponse',
  'unavailable',
  'badGateway',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

export interface PendingRequest {
  /** Reaches the real server on every call. */
  send(): Promise<unknown>;
  /** Reaches the real server on the first call only. */
  getResponse(): Promise<unknown>;
  resolve(body: unknown): void;
  reject(error: unknown): void;
}

const MAX_DELIVERY_COUNT = 1000;

const SYNC_OPERATIONS: readonly (keyof HoldfastApi)[] = [
  'pushMutations',
  'pullChanges',
  'uploadFile',
  'getMe',
  'refreshSession',
];

/** `direct` requests go straight to the server, and `down` ones fail at once. */
type LinkState = 'held' | 'direct' | 'down';

export type Network = ReturnType<typeof createNetwork>;

/** Holds the phones' sync requests until `deliverRequest`, so that the seed decides their order and outcome. */
export function createNetwork(createHttpApi: ApiFactory) {
  const pendingRequests: PendingRequest[] = [];

  function holdRequest(send: () => Promise<unknown>): Promise<unknown> {
    let response: Promise<unknown> | undefined;
    return new Promise((resolve, reject) => {
      pendingRequests.push({ send, getResponse: () => (response ??= send()), resolve, reject });
    });
  }

  function createApiFactory(getLinkState: () => LinkState): ApiFactory {
    return (credentials, fileStore) => {
      const heldOperations = SYNC_OPERATIONS.map((name) => [
        name,
        async (...args: unknown[]) => {
          if (getLinkState() === 'down') throw ApiError.fromNetworkFailure();
          // A request keeps the token that it was sent with, however late it arrives.
          const token = credentials.getToken();
          const api = createHttpApi({ ...credentials, getToken: () => token }, fileStore);
          const send = () => Reflect.apply(api[name], api, args);
          return getLinkState() === 'held' ? holdRequest(send) : send();
        },
      ]);
      return { ...createHttpApi(credentials, fileStore), ...Object.fromEntries(heldOperations) };
    };
  }

  async function applyFault(request: PendingRequest, fault: NetworkFault): Promise<void> {
    if (fault === 'duplicateRequest') {
      await request.send().catch(() => undefined);
      return request.getResponse().then(request.resolve, request.reject);
    }
    const isServed = fault === 'lostResponse' || fault === 'lateResponse' || fault === 'badGateway';
    if (isServed) await request.getResponse().catch(() => undefined);
    if (fault === 'lateRequest' || fault === 'lateResponse') pendingRequests.push(request);

    if (fault === 'unavailable') {
      request.reject(ApiError.fromResponse(500, { error: { code: 'internal' } }));
    } else if (fault === 'badGateway') {
      request.reject(ApiError.fromResponse(502, '<html></html>'));
    } else if (fault !== 'lateResponse') {
      request.reject(ApiError.fromNetworkFailure());
    }
  }

  /** Resolves once the phone has handled the outcome. */
  async function deliverRequest(request: PendingRequest, fault?: NetworkFault): Promise<void> {
    pendingRequests.splice(pendingRequests.indexOf(request), 1);
    if (fault) await applyFault(request, fault);
    else await request.getResponse().then(request.resolve, request.reject);
    await waitForMicrotasks();
  }

  return {
    createApiFactory,
    deliverRequest,
    listRequests: (): readonly PendingRequest[] => pendingRequests,
    /** Delivers requests in order and without faults until none is left. */
    async deliverAllRequests(): Promise<void> {
      await waitForMicrotasks();
      for (let count = 0; pendingRequests[0]; count += 1) {
        if (count === MAX_DELIVERY_COUNT) throw new Error(`Sync exceeds ${count} requests`);
        await deliverRequest(pendingRequests[0]);
      }
    },
  };
}
