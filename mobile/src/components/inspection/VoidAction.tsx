import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/api/types';
import { Notice, Row, RowGroup } from '@/components/ui';
import { useEnqueue, useRole, useSyncStatus, useUser, useWaitingEntries } from '@/hooks/data';
import { canVoidInspection } from '@/lib/permissions';

import { ReasonSheet } from './ReasonSheet';

/** Offers voiding to those who may void `inspection`. Only the server can work out its effect. */
export function VoidAction({
  inspection,
  isSynced,
}: {
  inspection: Inspection;
  isSynced: boolean;
}) {
  const { t } = useTranslation('inspection');
  const role = useRole();
  const user = useUser();
  const enqueue = useEnqueue();
  const { isOffline } = useSyncStatus();
  const isVoidWaiting = useWaitingEntries().some(
    ({ mutation }) => mutation.type === 'inspection.void' && mutation.recordId === inspection.id,
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!canVoidInspection(role, user.id, { ...inspection, isVoid: inspection.void !== null }))
    return null;
  if (isVoidWaiting && !isOpen) return <Notice tone="warning" message={t('void.waiting')} />;

  const isAvailable = isSynced && !isOffline;
  return (
    <>
      <RowGroup>
        <Row
          icon="remove-circle-outline"
          isDestructive
          title={t('void.action')}
          subtitle={t(isAvailable ? 'void.hint' : 'void.needsConnection')}
          disabled={!isAvailable}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <ReasonSheet
          title={t('void.title')}
          message={t('void.message')}
          confirmLabel={t('void.confirm')}
          onSubmit={(reason) =>
            enqueue({ type: 'inspection.void', recordId: inspection.id, payload: { reason } })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
