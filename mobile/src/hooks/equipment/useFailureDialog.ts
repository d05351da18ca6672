import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useErrorMessage } from '@/hooks/data';
import { getErrorCode } from '@/sync/errorCode';

/** Returns a function that explains `error`, for an action that has no form to show it in. */
export function useFailureDialog() {
  const { t } = useTranslation();
  const { crashReporter } = useDeviceAdapters();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  return async function showFailure(title: string, error: unknown): Promise<void> {
    if (getErrorCode(error) === 'unknown') crashReporter.recordError(error);
    await confirm({
      title,
      message: getErrorMessage(error),
      confirmLabel: t('actions.close'),
      cancelLabel: null,
    });
  };
}
