import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/feedback/RoleGate';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, Screen, useDiscardGuard, useToast } from '@/components/ui';
import { GarmentFields } from '@/components/workwear/GarmentFields';
import { NoStockState } from '@/components/workwear/NoStockState';
import { RecipientField } from '@/components/workwear/RecipientField';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompanyRecords, useEnqueue, useToday } from '@/hooks/data';
import { useIssueForm, type IssueChoice } from '@/hooks/workwear/useIssueForm';
import { canIssueWorkwear } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function IssueEditor({ initialChoice }: { initialChoice: Partial<IssueChoice> }) {
  const { t } = useTranslation('workwear');
  const navigation = useRootNavigation();
  const { uuidGenerator } = useDeviceAdapters();
  const { workers, workwearStocks } = useCompanyRecords();
  const issuedOn = useToday();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const [recordId] = useState(() => uuidGenerator.createUuid());
  const { form, submission } = useIssueForm({ initialChoice, save: saveIssue });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const hasStock = workwearStocks.size > 0;

  async function saveIssue(choice: IssueChoice): Promise<void> {
    await enqueue({ type: 'workwearIssue.create', recordId, payload: { ...choice, issuedOn } });
    releaseGuard();
    showToast(
      t('issue.done', { count: choice.quantity, name: workers.get(choice.workerId)?.fullName }),
    );
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header leading="close" title={t('issue.title')} />}
      footer={hasStock && <SubmitBar label={t('issue.action')} submission={submission} />}
    >
      {hasStock ? (
        <>
          <RecipientField form={form} />
          <GarmentFields form={form} />
        </>
      ) : (
        <NoStockState />
      )}
    </Screen>
  );
}

export function IssueWorkwearScreen({ route }: RootScreenProps<'IssueWorkwear'>) {
  const { t } = useTranslation('workwear');
  return (
    <RoleGate kind="form" title={t('issue.title')} isAllowed={canIssueWorkwear}>
      <IssueEditor initialChoice={route.params ?? {}} />
    </RoleGate>
  );
}
