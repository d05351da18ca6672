import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useErrorMessage } from '@/hooks/data';
import { getErrorCode } from '@/sync/errorCode';

/** Returns a function that explains `error`, for an action that has no form to show it in. */
export function useFailureDialog() {
  const { crashReporter } = useDeviceAdapters();
  const showMessage = useMessageDialog();
  const getErrorMessage = useErrorMessage();
  return async function showFailure(title: string, error: unknown): Promise<void> {
    if (getErrorCode(error) === 'unknown') crashReporter.recordError(error);
    await showMessage(title, getErrorMessage(error));
  };
}
