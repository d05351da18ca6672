import { createContext, useState } from 'react';

import type { Company } from '@/api/types';
import { isSignedIn, type SessionState } from '@/store/session.store';

/** The company that was current until the user's membership of it ended. */
export const LostCompanyContext = createContext<Company | undefined>(undefined);

/** Returns the value of `LostCompanyContext`, which lasts until the current company changes again. */
export function useLostCompany(session: SessionState): Company | undefined {
  const signedInSession = isSignedIn(session) ? session : undefined;
  const findCompany = (companyId: string | null | undefined) =>
    signedInSession?.memberships.find(({ company }) => company.id === companyId)?.company;
  const currentCompany = findCompany(signedInSession?.companyId);
  const [previousCompany, setPreviousCompany] = useState(currentCompany);
  const [lostCompany, setLostCompany] = useState<Company>();
  if (currentCompany?.id !== previousCompany?.id) {
    const isLost = !!signedInSession && !findCompany(previousCompany?.id);
    setLostCompany(isLost ? previousCompany : undefined);
    setPreviousCompany(currentCompany);
  }
  return lostCompany;
}
