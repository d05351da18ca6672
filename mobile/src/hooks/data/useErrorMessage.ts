import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusalMessage } from '@/lib/refusal';
import { MutationRefusedError } from '@/sync/enqueue';
import { getErrorCode } from '@/sync/errorCode';

/** Turns whatever a data hook rejects with into the user's message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) =>
      error instanceof MutationRefusedError
        ? getRefusalMessage(t, error.refusal)
        : t(getErrorCode(error), { defaultValue: t('unknown') }),
    [t],
  );
}
