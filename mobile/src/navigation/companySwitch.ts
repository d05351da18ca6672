import { createContext, useCallback, useContext, type RefObject } from 'react';

import { useCompanyId, useSessionActions } from '@/hooks/data';

import { navigationRef } from './navigationRef';

type Navigate = (navigation: typeof navigationRef) => void;

export interface PendingNavigation {
  companyId: string;
  navigate: Navigate;
}

/** Holds a navigation until the navigator of its company has mounted. */
export const PendingNavigationContext = createContext<RefObject<PendingNavigation | null>>({
  current: null,
});

/**
 * Returns a function that makes a company the current one. A switch closes every open screen, so
 * a screen of the new company must be opened through `navigate`.
 */
export function useSwitchCompany() {
  const currentCompanyId = useCompanyId();
  const { switchCompany } = useSessionActions();
  const pendingNavigationRef = useContext(PendingNavigationContext);
  return useCallback(
    async (companyId: string, navigate?: Navigate): Promise<void> => {
      if (companyId === currentCompanyId) return navigate?.(navigationRef);
      pendingNavigationRef.current = navigate ? { companyId, navigate } : null;
      await switchCompany(companyId);
    },
    [currentCompanyId, switchCompany, pendingNavigationRef],
  );
}
