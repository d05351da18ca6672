import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { TargetRow } from '@/components/equipment/TargetRow';
import { RoleGate } from '@/components/feedback/RoleGate';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { LeaverGarmentCard } from '@/components/handover/LeaverGarmentCard';
import {
  EmptyState,
  Header,
  Screen,
  SectionLabel,
  SwitchField,
  Text,
  TextField,
} from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { useLeaverForm } from '@/hooks/handover/useLeaverForm';
import { canAssignEquipment } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

function Leaver({ worker }: { worker: Worker }) {
  const { t } = useTranslation(['handover', 'common']);
  const leaver = useLeaverForm(worker);
  const { control, equipment, garments, blocker, includedCount, heldCount } = leaver;
  const holdsAnything = heldCount > 0;
  const caption = blocker
    ? t(`leaver.${blocker}`)
    : t('leaver.progress', { includedCount, heldCount });
  return (
    <Screen
      header={<Header leading="close" label={worker.fullName} title={t('leaver.title')} />}
      footer={
        (holdsAnything || worker.active) && (
          <SubmitBar
            label={t(holdsAnything ? 'leaver.submit' : 'common:actions.save')}
            caption={holdsAnything ? caption : undefined}
            disabled={blocker !== undefined}
            submission={leaver.submission}
          />
        )
      }
    >
      {holdsAnything ? (
        <Text variant="secondary">{t('leaver.intro')}</Text>
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('leaver.emptyTitle')}
          message={t('leaver.emptyMessage', { name: worker.fullName })}
        />
      )}
      {equipment.length > 0 && <SectionLabel label={t('equipment')} />}
      {equipment.map((target) => (
        <TargetRow
          key={target.record.id}
          target={target}
          isSelected={leaver.isIncluded(target.record.id)}
          onPress={() => leaver.toggleIncluded(target.record.id)}
        />
      ))}
      {garments.length > 0 && <SectionLabel label={t('workwear')} />}
      {garments.map((garment) => (
        <LeaverGarmentCard
          key={garment.issue.id}
          garment={garment}
          onToggle={() => leaver.toggleIncluded(garment.issue.id)}
          onChangeReturnedQuantity={(quantity) =>
            leaver.setReturnedQuantity(garment.issue.id, quantity)
          }
        />
      ))}
      {leaver.hasDismissal && (
        <TextField control={control} name="dismissReason" label={t('leaver.dismissReason')} />
      )}
      {worker.active && (
        <SwitchField
          control={control}
          name="isDeactivated"
          label={t('leaver.deactivate')}
          hint={t('leaver.deactivateHint')}
        />
      )}
    </Screen>
  );
}

export function LeaverScreen({ route }: RootScreenProps<'Leaver'>) {
  const { t } = useTranslation('handover');
  const worker = useCompanyView((view) => view.records.workers.get(route.params.workerId));
  return (
    <RoleGate kind="form" title={t('leaver.title')} isAllowed={canAssignEquipment}>
      {worker && <Leaver worker={worker} />}
    </RoleGate>
  );
}
