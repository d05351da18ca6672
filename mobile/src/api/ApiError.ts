import type { ErrorCode, PushErrorDetail, PushErrorResponse } from './types';

/**
 * - `network`: no answer, or one that is not the server's (a proxy, a Wi-Fi sign-in page)
 * - `unavailable`: 408, 429 or 5xx
 * - `unauthorized`: 401
 * - `tooLarge`: 413
 * - `conflict`: 409
 * - `refused`: any other 4xx
 */
type ApiErrorKind =
  'network' | 'unavailable' | 'unauthorized' | 'tooLarge' | 'conflict' | 'refused';

/** What the server said about a failure. */
export type ServerFailure = Omit<PushErrorDetail, 'message'>;

function isErrorResponse(body: unknown): body is PushErrorResponse {
  if (typeof body !== 'object' || body === null || !('error' in body)) return false;
  const { error } = body;
  return (
    typeof error === 'object' && error !== null && 'code' in error && typeof error.code === 'string'
  );
}

function getKindOfStatus(status: number): ApiErrorKind {
  if (status === 401) return 'unauthorized';
  if (status === 409) return 'conflict';
  if (status === 413) return 'tooLarge';
  return status === 408 || status === 429 || status >= 500 ? 'unavailable' : 'refused';
}

/** Every failure of a request. The message holds no record contents, so it is safe to report. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** Undefined for the kind `network`. */
  readonly failure: ServerFailure | undefined;
  /** The mutations of a failed push that were applied before it stopped. */
  readonly appliedMutationIds: readonly string[];

  private constructor(
    kind: ApiErrorKind,
    status: number | null,
    failure?: ServerFailure,
    appliedMutationIds: readonly string[] = [],
  ) {
    super(`Request failed with status ${status ?? 'none'} and code ${failure?.code ?? 'none'}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.failure = failure;
    this.appliedMutationIds = appliedMutationIds;
  }

  static fromNetworkFailure(status: number | null = null): ApiError {
    return new ApiError('network', status);
  }

  static fromResponse(status: number, body: unknown): ApiError {
    if (status >= 400 && isErrorResponse(body)) {
      const { message: _message, ...failure } = body.error;
      return new ApiError(getKindOfStatus(status), status, failure, body.appliedMutationIds);
    }
    // A proxy enforces its own body limit, and answers in its own format.
    if (status === 413) return new ApiError('tooLarge', status, { code: 'payloadTooLarge' });
    return ApiError.fromNetworkFailure(status);
  }

  /** A key of the `errors` translations. */
  get code(): ErrorCode | 'network' {
    return this.failure?.code ?? 'network';
  }

  get fields(): ServerFailure['fields'] {
    return this.failure?.fields;
  }

  /** Whether the server has judged the request itself, so that repeating it gives the same answer. */
  get isPermanent(): boolean {
    return this.kind === 'refused' || this.kind === 'conflict' || this.kind === 'tooLarge';
  }
}
