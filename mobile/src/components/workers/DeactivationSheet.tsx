import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { IncrementalRows } from '@/components/organization/IncrementalRows';
import { ActionBar, Button, Row, RowGroup, SectionLabel, Text } from '@/components/ui';
import { SheetModal } from '@/components/ui/overlay/SheetModal';
import { useCompanyRecords } from '@/hooks/data';
import { useHeldEquipment } from '@/hooks/workers/useHoldings';
import { findIssuesByWorker } from '@/lib/lookups';
import { getGarmentLabel, getOutstandingQuantity, isOutstanding } from '@/lib/workwear';

import { HeldEquipmentRow } from './HeldEquipmentRow';

export type DeactivationAnswer = 'deactivate' | 'openLeaver' | 'cancel';

interface DeactivationSheetProps {
  worker: Worker;
  /** False over a form, whose edit a detour to the Leaver screen would make stale. */
  offersLeaver: boolean;
  onAnswer: (answer: DeactivationAnswer) => void;
}

/** Asks before a deactivation, and lists the equipment and workwear to collect. */
export function DeactivationSheet({ worker, offersLeaver, onAnswer }: DeactivationSheetProps) {
  const { t } = useTranslation(['workers', 'common']);
  const equipment = useHeldEquipment(worker.id);
  const issues = findIssuesByWorker(useCompanyRecords(), worker.id).filter(isOutstanding);
  const holdsAnything = equipment.length + issues.length > 0;
  const cancel = () => onAnswer('cancel');
  const leaverAction = { label: t('deactivate.takeBack'), onPress: () => onAnswer('openLeaver') };
  return (
    <SheetModal
      title={t('deactivate.title', { name: worker.fullName })}
      onClose={cancel}
      footer={
        <ActionBar
          secondary={
            <Button variant="secondary" label={t('common:actions.cancel')} onPress={cancel} />
          }
        >
          <Button label={t('deactivate.confirm')} onPress={() => onAnswer('deactivate')} />
        </ActionBar>
      }
    >
      <Text color="secondary">
        {t(holdsAnything ? 'deactivate.collectMessage' : 'deactivate.message')}
      </Text>
      {holdsAnything && (
        <SectionLabel label={t('toCollect')} action={offersLeaver ? leaverAction : undefined} />
      )}
      <IncrementalRows
        values={equipment}
        renderRows={(targets) =>
          targets.map((target) => (
            <HeldEquipmentRow key={target.record.id} target={target} onPress={null} />
          ))
        }
      />
      {issues.length > 0 && (
        <RowGroup>
          {issues.map((issue) => (
            <Row
              key={issue.id}
              icon="shirt-outline"
              title={getGarmentLabel(issue)}
              value={`× ${getOutstandingQuantity(issue)}`}
            />
          ))}
        </RowGroup>
      )}
    </SheetModal>
  );
}
