import { ApiError } from '@/api/ApiError';

/** Whether the failure would hit any other request too. */
function affectsAllRequests(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.kind === 'network' || error.kind === 'unauthorized' || error.status === 429;
}

/** Runs `task` for each value in turn. A failure of one does not stop the others, and is thrown at the end. */
export async function runIndependently<Value>(
  values: Iterable<Value>,
  task: (value: Value) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const value of values) {
    try {
      await task(value);
    } catch (error) {
      if (affectsAllRequests(error)) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
