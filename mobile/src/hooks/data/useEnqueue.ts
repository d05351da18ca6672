import { useCallback } from 'react';

import type { Refusal } from '@/lib/refusal';
import type { EnqueueOptions, MutationInput } from '@/sync/enqueue';

import { useCompanyId, useCompanyRecords } from './useCompany';
import { useSyncEngine } from './useSession';

/**
 * The one write path, online or offline. The returned function saves all of its mutations or none, and
 * resolves when they are on disk: only then may a screen say "Saved".
 */
export function useEnqueue() {
  const companyId = useCompanyId();
  const { writer } = useSyncEngine();
  return useCallback(
    (inputs: MutationInput | readonly MutationInput[], options?: EnqueueOptions) =>
      writer.enqueueMutations(companyId, [inputs].flat(), options),
    [writer, companyId],
  );
}

/** Why saving `input` would be refused now, if it would. */
export function useRefusal(input: MutationInput | undefined): Refusal | undefined {
  const companyId = useCompanyId();
  const { writer } = useSyncEngine();
  useCompanyRecords();
  return input && writer.findRefusal(companyId, input);
}
