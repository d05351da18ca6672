import { useTranslation } from 'react-i18next';

import { Header, Notice, Screen, SectionLabel } from '@/components/ui';
import { useCompanyViews } from '@/hooks/data';
import { useChangeActions } from '@/hooks/sync/useChangeActions';
import { useChangeTextContext } from '@/hooks/sync/useChangeTextContext';
import { listChangeFields } from '@/sync/changes/changeFields';
import {
  isSafetyRestriction,
  isUnsafeAssignment,
  type WaitingChange,
} from '@/sync/changes/waitingChanges';
import { isFailedEntry } from '@/sync/outbox/types';

import { ChangeActionBar } from './ChangeActionBar';
import { ChangeFieldList } from './ChangeFieldList';
import { ChangeRow } from './ChangeRow';
import { ConflictComparison } from './ConflictComparison';
import { RejectionNotice } from './RejectionNotice';
import { RejectionRemedies } from './RejectionRemedies';
import { SignedDocumentRow } from './SignedDocumentRow';

export function ChangeDetail({ change }: { change: WaitingChange }) {
  const { entry, state } = change;
  const { companyId, companyName, mutation, failure } = entry;
  const { t } = useTranslation('sync');
  const actions = useChangeActions(entry);
  const fields = listChangeFields(useChangeTextContext(companyId), mutation);
  const isMember = useCompanyViews().some((view) => view.companyId === companyId);
  const serverRecord = state === 'conflict' ? failure?.serverRecord : undefined;
  return (
    <Screen
      header={<Header label={companyName} title={t(`detailTitle.${state}`)} />}
      footer={
        isFailedEntry(entry) && <ChangeActionBar isConflict={!!serverRecord} actions={actions} />
      }
    >
      <ChangeRow change={change} />
      {serverRecord ? (
        <ConflictComparison entry={entry} serverRecord={serverRecord} />
      ) : (
        <>
          {failure ? (
            <RejectionNotice companyId={companyId} failure={failure} />
          ) : (
            <Notice message={t(state === 'blocked' ? 'blockedMessage' : 'pendingMessage')} />
          )}
          {state !== 'pending' && isSafetyRestriction(mutation) && (
            <Notice
              tone="warning"
              title={t('unsentRestriction.title')}
              message={t('unsentRestriction.message')}
            />
          )}
          {isUnsafeAssignment(entry) && (
            <Notice
              tone="warning"
              title={t('unsafeAssignment.title')}
              message={t('unsafeAssignment.message')}
            />
          )}
          {failure && isMember && <RejectionRemedies entry={entry} actions={actions} />}
          <SignedDocumentRow entry={entry} />
          {fields.length > 0 && (
            <>
              <SectionLabel label={t('savedValues')} />
              <ChangeFieldList fields={fields} />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
