import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useWaitingEntries } from '@/hooks/data';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { isChangeOfRecord } from '@/sync/changes/waitingChanges';
import { isFailedEntry } from '@/sync/outbox/types';

import { STATE_APPEARANCES } from './changeAppearance';

/** Marks a record that is in conflict or has a rejected change, and links to the decision. */
export function FailedChangeNotices({ recordId }: { recordId: string }) {
  const { t } = useTranslation('sync');
  const navigation = useRootNavigation();
  return useWaitingEntries()
    .filter(isFailedEntry)
    .filter(({ mutation }) => isChangeOfRecord(mutation, recordId))
    .map(({ mutation, state }) => (
      <Notice
        key={mutation.id}
        tone="warning"
        icon={STATE_APPEARANCES[state].icon}
        title={t(`recordNotice.${state}.title`)}
        message={t(`recordNotice.${state}.message`, { change: t(`mutation.${mutation.type}`) })}
        onPress={() => navigation.navigate('SyncChange', { mutationId: mutation.id })}
      />
    ));
}
