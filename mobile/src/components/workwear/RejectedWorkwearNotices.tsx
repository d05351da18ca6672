import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCompanyId, useCompanyRecords, useWaitingEntries } from '@/hooks/data';
import { getRefusalMessage } from '@/lib/refusal';
import { isRejectedWorkwear } from '@/lib/workwear/rejectedWorkwear';

import { RejectedWorkwearSheet, type RejectedWorkwearEntry } from './RejectedWorkwearSheet';

/** The issues and handovers that the server refused: all of them, or those for `workerId`. */
export function RejectedWorkwearNotices({ workerId }: { workerId?: string }) {
  const { t } = useTranslation('workwear');
  const { t: translateErrors } = useTranslation('errors');
  const { workers } = useCompanyRecords();
  const companyId = useCompanyId();
  const [openEntry, setOpenEntry] = useState<RejectedWorkwearEntry>();
  const entries = useWaitingEntries()
    .filter(isRejectedWorkwear)
    .filter((entry) => entry.companyId === companyId)
    .filter((entry) => !workerId || entry.mutation.payload.workerId === workerId);
  return (
    <>
      {entries.map((entry) => {
        const { id, type, payload } = entry.mutation;
        const name = workers.get(payload.workerId)?.fullName ?? t('rejected.unknownWorker');
        return (
          <Notice
            key={id}
            tone="danger"
            title={t(type === 'handover.create' ? 'rejected.handover' : 'rejected.issue', { name })}
            message={entry.failure && getRefusalMessage(translateErrors, entry.failure)}
            onPress={() => setOpenEntry(entry)}
          />
        );
      })}
      {openEntry && (
        <RejectedWorkwearSheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />
      )}
    </>
  );
}
