import { useEffect, useEffectEvent, useState } from 'react';

import { useApi, useCompanyId, useRefresh, useSyncStatus } from '@/hooks/data';
import { getErrorCode } from '@/sync/errorCode';

type TagCheck = 'checking' | 'unbound' | 'otherUnit' | 'unchecked';

/**
 * Asks the server about a tag that the phone does not know, and again on reconnection. If the user
 * may read its record, the phone is behind, and syncs.
 */
export function useServerTagCheck(tagUid: string): TagCheck {
  const api = useApi();
  const companyId = useCompanyId();
  const { refresh } = useRefresh();
  const { isOffline } = useSyncStatus();
  const [answer, setAnswer] = useState<TagCheck>('checking');

  const checkTag = useEffectEvent(async (): Promise<TagCheck> => {
    try {
      await api.findTag(companyId, tagUid);
      await refresh();
      return 'unchecked';
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'notFound') return 'unbound';
      return code === 'forbidden' ? 'otherUnit' : 'unchecked';
    }
  });

  useEffect(() => {
    if (!isOffline) void checkTag().then(setAnswer);
  }, [isOffline]);

  return isOffline && answer === 'checking' ? 'unchecked' : answer;
}
