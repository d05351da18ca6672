import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/equipment/PhotoField';
import { TargetRow } from '@/components/equipment/TargetRow';
import {
  ActionBar,
  Button,
  Header,
  Notice,
  Screen,
  SectionLabel,
  TextField,
  type IconName,
} from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useSafetyForm } from '@/hooks/safety/useSafetyForm';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { findKitMembers } from '@/lib/lookups';
import { listConsequences } from '@/lib/safety/consequences';
import { listReasons, type SafetyAction } from '@/lib/safety/safetyForm';
import type { Target } from '@/lib/targets';

import { FallEquipmentFields } from './FallEquipmentFields';
import { ReasonField } from './ReasonField';

const ACTION_ICONS: Record<SafetyAction, IconName> = {
  quarantine: 'ban-outline',
  retire: 'archive-outline',
  service: 'checkmark',
};

export function SafetyEditor({ action, target }: { action: SafetyAction; target: Target }) {
  const { t } = useTranslation('safety');
  const records = useCompanyRecords();
  const { form, selection, involvedCount, submission } = useSafetyForm(action, target);
  const { submit, isSubmitting, errorMessage } = submission;
  const { control, formState } = form;
  const members = target.targetType === 'kit' ? findKitMembers(records, target.record) : [];
  const isService = action === 'service';
  const isFall = selection.reason === 'fallArrest';
  const hasAnchor =
    target.targetType === 'fallSystem' ||
    selection.anchorId !== null ||
    selection.addedIds.length > 0;
  const caption = joinDetails(
    involvedCount > 0 && t('fall.summary', { count: involvedCount }),
    isFall && !hasAnchor && t('fall.anchorReminder'),
  );
  return (
    <Screen
      header={<Header leading="close" title={t(`${action}.title`)} />}
      footer={
        <ActionBar
          errorMessage={formState.errors.reason ? t('errors.reasonRequired') : errorMessage}
          caption={caption}
        >
          <Button
            variant={isService ? 'primary' : 'danger'}
            label={t(`${action}.submit`)}
            icon={ACTION_ICONS[action]}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
      }
    >
      <TargetRow target={target} onPress={null} />
      <Notice
        tone={isService ? 'neutral' : 'warning'}
        message={listConsequences(t, records, action, target).join(' ')}
      />
      <ReasonField
        control={control}
        label={t(`${action}.reasonLabel`)}
        reasons={listReasons(action, target)}
      />
      {isFall && <FallEquipmentFields form={form} target={target} selection={selection} />}
      <TextField
        control={control}
        name="note"
        label={t('note')}
        placeholder={t(`${action}.notePlaceholder`)}
        isOptional={selection.reason !== 'other'}
        multiline
      />
      {action === 'quarantine' && <PhotoField control={control} name="photoRef" />}
      {members.length > 0 && <SectionLabel label={t('kitMembers', { count: members.length })} />}
      {members.map((record) => (
        <TargetRow key={record.id} target={{ targetType: 'item', record }} onPress={null} />
      ))}
    </Screen>
  );
}
