import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { Notice, Row, RowGroup } from '@/components/ui';
import { RejectedWorkwearSheet } from '@/components/workwear/RejectedWorkwearSheet';
import { useCompanyId } from '@/hooks/data';
import type { ChangeActions } from '@/hooks/sync/useChangeActions';
import { isRejectedWorkwear } from '@/lib/workwear/rejectedWorkwear';
import { useSwitchCompany } from '@/navigation/companySwitch';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { listEditableFields } from '@/sync/changes/changeForm';
import type { OutboxEntry } from '@/sync/outbox/types';

interface RejectionRemediesProps {
  /** Of a company that the user belongs to. */
  entry: OutboxEntry;
  actions: ChangeActions;
}

/** The ways to correct a rejected change, if it has any. */
export function RejectionRemedies({ entry, actions }: RejectionRemediesProps) {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useRootNavigation();
  const switchCompany = useSwitchCompany();
  const isCurrentCompany = useCompanyId() === entry.companyId;
  const { runAction, errorMessage } = useAction();
  const [isWorkwearSheetOpen, setIsWorkwearSheetOpen] = useState(false);
  const { adoptExistingItem, rebindTag } = actions;
  const params = { mutationId: entry.mutation.id };
  const isEditable = isRejectedWorkwear(entry) || listEditableFields(entry.mutation).length > 0;

  function editChange() {
    if (!isCurrentCompany) {
      void runAction(() =>
        switchCompany(entry.companyId, (navigator) => navigator.navigate('SyncChange', params)),
      );
    } else if (isRejectedWorkwear(entry)) setIsWorkwearSheetOpen(true);
    else navigation.replace('EditChange', params);
  }

  if (!isEditable && !rebindTag) return null;
  return (
    <>
      <RowGroup>
        {adoptExistingItem && (
          <Row
            icon="git-merge-outline"
            title={t('decision.adopt.label')}
            subtitle={t('decision.adopt.hint')}
            onPress={adoptExistingItem}
          />
        )}
        {rebindTag && <Row icon="nfc" title={t('decision.rebind.label')} onPress={rebindTag} />}
        {isEditable && (
          <Row
            icon="create-outline"
            title={t('common:actions.edit')}
            subtitle={
              isCurrentCompany ? t('edit.hint') : t('edit.switchHint', { name: entry.companyName })
            }
            onPress={editChange}
          />
        )}
      </RowGroup>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isWorkwearSheetOpen && isRejectedWorkwear(entry) && (
        <RejectedWorkwearSheet entry={entry} onClose={() => setIsWorkwearSheetOpen(false)} />
      )}
    </>
  );
}
