import { ApiError } from '@/api/ApiError';
import type { ErrorCode, PushErrorDetail } from '@/api/types';

/** The error that the HTTP client makes of such a response. */
export function createApiError(
  status: number,
  code: ErrorCode,
  detail: Partial<PushErrorDetail> = {},
  appliedMutationIds?: string[],
): ApiError {
  return ApiError.fromResponse(status, {
    appliedMutationIds,
    error: { message: code, ...detail, code },
  });
}
