import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '@/api/ApiError';
import type { ImportKind, ImportProgress } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { useApi, useCompanyId, useDraft, useSyncEngine } from '@/hooks/data';
import type { DraftType } from '@/sync/drafts';
import { getCompanyQueryKey } from '@/sync/queryCache';

const POLL_INTERVAL_MS = 700;

/** An import that the user has confirmed. It stays on the phone until they have seen its end. */
export interface ConfirmedImport {
  id: string;
  kind: ImportKind;
  fileName: string;
}

const IMPORT_DRAFT: DraftType<ConfirmedImport> = { name: 'import', version: 1 };

export function useConfirmedImport() {
  return useDraft(IMPORT_DRAFT, 'current');
}

/** Runs or resumes the commit, and follows its progress. */
export function useImportCommit(importId: string, shouldStartOnMount: boolean) {
  const api = useApi();
  const companyId = useCompanyId();
  const engine = useSyncEngine();
  const { runAction, isRunning, errorMessage } = useAction();
  const [result, setResult] = useState<ImportProgress>();
  const progressQuery = useQuery({
    queryKey: getCompanyQueryKey(companyId, 'import', importId),
    queryFn: () => api.getImport(importId),
    refetchInterval: isRunning && POLL_INTERVAL_MS,
    enabled: !result,
  });

  function commit(): Promise<void> {
    return runAction(async () => {
      // The chunks before a failure are stored too.
      setResult(await api.commitImport(importId).finally(() => void engine.syncRecords()));
    });
  }

  const startCommit = useEffectEvent(commit);
  useEffect(() => {
    if (shouldStartOnMount) void startCommit();
  }, [shouldStartOnMount]);

  const progress = result ?? progressQuery.data;
  const { error } = progressQuery;
  return {
    progress,
    isComplete: !!progress && progress.processedRowCount === progress.rowCount,
    isExpired: error instanceof ApiError && error.code === 'notFound',
    isRunning,
    errorMessage,
    commit,
  };
}
