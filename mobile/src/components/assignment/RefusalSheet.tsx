import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Row, RowGroup, Text } from '@/components/ui';
import { SheetModal } from '@/components/ui/overlay/SheetModal';
import { useCompanyView } from '@/hooks/data';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { getRefusalMessage } from '@/lib/refusal';
import type { RefusedTarget } from '@/lib/workers/assignable';

const MAX_LISTED_COUNT = 20;

interface RefusalSheetProps {
  refused: readonly RefusedTarget[];
  /** How many of the chosen targets were not refused. */
  assignableCount: number;
  onAnswer: (shouldContinue: boolean) => void;
}

/** Gives the reason for each refused assignment, and offers to go on with the rest. */
export function RefusalSheet({ refused, assignableCount, onAnswer }: RefusalSheetProps) {
  const { t } = useTranslation('assignment');
  const { t: translateErrors } = useTranslation('errors');
  const workers = useCompanyView((view) => view.records.workers);
  const close = () => onAnswer(false);

  function getReason({ target, refusal }: RefusedTarget): string {
    const holder = workers.get(target.record.holderWorkerId);
    if (holder && refusal.code === 'alreadyAssigned')
      return t('refusal.heldBy', { name: holder.fullName });
    // The row's title names the target; only a kit's member at fault needs naming again.
    const namesTarget = refusal.relatedRecord?.id === target.record.id;
    return getRefusalMessage(translateErrors, namesTarget ? { code: refusal.code } : refusal);
  }

  return (
    <SheetModal
      title={t('refusal.title', { count: refused.length })}
      onClose={close}
      footer={
        <ActionBar>
          {assignableCount > 0 ? (
            <Button
              label={t('refusal.assignRest', { count: assignableCount })}
              icon="arrow-forward"
              onPress={() => onAnswer(true)}
            />
          ) : (
            <Button label={t('refusal.dismiss')} onPress={close} />
          )}
        </ActionBar>
      }
    >
      <RowGroup>
        {refused.slice(0, MAX_LISTED_COUNT).map((entry) => (
          <Row
            key={entry.target.record.id}
            icon="close-circle"
            iconColor="danger"
            title={getTargetShortLabel(entry.target)}
            subtitle={getReason(entry)}
          />
        ))}
      </RowGroup>
      {refused.length > MAX_LISTED_COUNT && (
        <Text variant="secondary">
          {t('refusal.more', { count: refused.length - MAX_LISTED_COUNT })}
        </Text>
      )}
    </SheetModal>
  );
}
