import { useMemo } from 'react';

import { useCompanyRecords } from '@/hooks/data';
import { isOutstanding } from '@/lib/workwear';
import { listWorkerIssues } from '@/lib/workwear/issueHistory';

/** All that the worker was ever issued, and the issues with garments outstanding, newest first. */
export function useWorkerIssues(workerId: string) {
  const records = useCompanyRecords();
  return useMemo(() => {
    const allIssues = listWorkerIssues(records, workerId);
    return { allIssues, currentIssues: allIssues.filter(isOutstanding) };
  }, [records, workerId]);
}
