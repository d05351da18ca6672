import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

/** Binds an API instance to one sign-in, so that one user's work is never sent with another's token. */
export interface Credentials {
  getToken(): string | null;
  /** Called when the server answers 401 to a request that carried `token`. */
  onUnauthorized(token: string): void;
}

/** Every request rejects with an `ApiError`. */
export interface ApiClient {
  /** `requiredKey` tells the server's answer from that of a proxy or a Wi-Fi sign-in page. */
  requestJson<Body extends object>(
    requiredKey: keyof Body,
    config: AxiosRequestConfig,
  ): Promise<Body>;
  requestNoContent(config: AxiosRequestConfig): Promise<void>;
  /** For a transfer that the platform performs itself. */
  describeRequest(path: string): { url: string; headers: Record<string, string> };
}

function buildHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient(baseUrl: string, credentials: Credentials): ApiClient {
  // No default Content-Type: with one, axios sends FormData as JSON.
  const instance = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function sendRequest<Body>(config: AxiosRequestConfig) {
    const token = credentials.getToken();
    const response = await instance
      .request<Body>({ ...config, headers: { ...config.headers, ...buildHeaders(token) } })
      .catch(() => Promise.reject(ApiError.fromNetworkFailure()));
    if (response.status >= 200 && response.status < 300) return response;

    const error = ApiError.fromResponse(response.status, response.data);
    if (error.kind === 'unauthorized' && token) credentials.onUnauthorized(token);
    throw error;
  }

  return {
    async requestJson<Body extends object>(requiredKey: keyof Body, config: AxiosRequestConfig) {
      const { data, status } = await sendRequest<Body | string | null>(config);
      if (typeof data === 'object' && data !== null && requiredKey in data) return data;
      throw ApiError.fromNetworkFailure(status);
    },
    async requestNoContent(config) {
      const { status } = await sendRequest(config);
      if (status !== 204) throw ApiError.fromNetworkFailure(status);
    },
    describeRequest: (path) => ({
      url: instance.getUri({ url: path }),
      headers: buildHeaders(credentials.getToken()),
    }),
  };
}
