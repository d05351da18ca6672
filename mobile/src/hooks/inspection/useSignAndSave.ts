import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useSignature } from '@/components/signature/useSignature';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompany, useCompanyRecords, useEnqueue, useUser } from '@/hooks/data';
import { useLanguage } from '@/i18n/useLanguage';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { SigningContext } from '@/lib/inspection/payload';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { DraftAddress } from '@/sync/drafts';
import type { MutationInput } from '@/sync/enqueue';

/** The screen on which the work was done, and the one on which it is signed. */
const FLOW_SCREEN_COUNT = 2;

interface SignAndSaveOptions {
  completedDrafts: readonly DraftAddress[];
  buildMutations(context: SigningContext, recordId: string): MutationInput[];
  /** Called after the flow's screens have closed. */
  openResult(recordId: string): void;
}

/** Signs an inspection or a batch, and saves it in place of its drafts. */
export function useSignAndSave({
  completedDrafts,
  buildMutations,
  openResult,
}: SignAndSaveOptions) {
  const { t } = useTranslation('inspection');
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { clock, haptics, uuidGenerator } = useDeviceAdapters();
  const user = useUser();
  const company = useCompany();
  const records = useCompanyRecords();
  const enqueue = useEnqueue();
  const signature = useSignature();
  const { runAction, isRunning, errorMessage } = useAction();
  const inspector = { ...user, name: user.name ?? user.email };

  async function saveWork(): Promise<void> {
    const signatureRef = await signature.storeSignature();
    if (!signatureRef) return;
    const context: SigningContext = {
      t,
      records,
      company,
      inspector,
      language,
      signatureRef,
      signedAt: clock.now().toISOString(),
      createUuid: () => uuidGenerator.createUuid(),
    };
    const recordId = context.createUuid();
    await enqueue(buildMutations(context, recordId), { completedDrafts });
    haptics.play('success');
    if (!navigation.isFocused()) return;
    navigation.pop(FLOW_SCREEN_COUNT);
    openResult(recordId);
  }

  return {
    signature,
    signerCaption: joinDetails(inspector.name, inspector.qualification),
    save: () => runAction(saveWork),
    isSaving: isRunning,
    errorMessage,
  };
}
