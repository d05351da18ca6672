import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useDraft } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { hasFailure } from '@/lib/inspection/findings';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { INSPECTION_DRAFT } from './useInspectionDraft';

/** Returns a function that confirms, removes the target's draft and leaves; undefined without a draft. */
export function useDiscardInspection(targetId: string) {
  const { t } = useTranslation('inspection');
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const showFailure = useFailureDialog();
  const { value: draft, removeDraft } = useDraft(INSPECTION_DRAFT, targetId);
  if (!draft) return undefined;

  return async function discardInspection(): Promise<void> {
    const losesFailure = Object.values(draft.findingsById).some(hasFailure);
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t(losesFailure ? 'discard.failureMessage' : 'discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving with the draft still stored would quarantine what it failed.
    const removal = removeDraft();
    navigation.goBack();
    await removal.catch((error) => showFailure(t('discard.action'), error));
  };
}
