import { useTranslation } from 'react-i18next';

import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { getRefusalMessage, type Refusal } from '@/lib/refusal';
import type { MutationInput } from '@/sync/enqueue';

import { useFailureDialog } from './useFailureDialog';

interface SaveTexts {
  successMessage: string;
  failureTitle: string;
}

/** Saves an action that has no form. Neither function rejects. */
export function useSaveAction() {
  const { t } = useTranslation('errors');
  const enqueue = useEnqueue();
  const showMessage = useMessageDialog();
  const showToast = useToast();
  const showFailure = useFailureDialog();

  /** Resolves with whether `mutations` were saved, after a toast or an explanation. */
  async function saveAction(mutations: MutationInput[], texts: SaveTexts): Promise<boolean> {
    try {
      await enqueue(mutations);
    } catch (error) {
      await showFailure(texts.failureTitle, error);
      return false;
    }
    showToast(texts.successMessage);
    return true;
  }

  function showRefusal(title: string, refusal: Refusal): Promise<void> {
    return showMessage(title, getRefusalMessage(t, refusal));
  }

  return { saveAction, showRefusal };
}
