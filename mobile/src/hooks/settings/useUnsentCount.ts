import { useWaitingEntries, useWaitingUploads } from '@/hooks/data';

/** Counts the mutations and files that the server does not have, of `companyId` or of all companies. */
export function useUnsentCount(companyId?: string): number {
  const unsentWork = [...useWaitingEntries(), ...useWaitingUploads()];
  return unsentWork.filter((work) => !companyId || work.companyId === companyId).length;
}
