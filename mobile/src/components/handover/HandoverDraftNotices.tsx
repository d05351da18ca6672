import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCompanyView, useDrafts, useRole } from '@/hooks/data';
import { HANDOVER_DRAFT } from '@/hooks/handover/useHandoverDraft';
import { canAssignEquipment } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Links to the unsigned handovers: all of them, or that of `workerId`. */
export function HandoverDraftNotices({ workerId }: { workerId?: string }) {
  const { t } = useTranslation('handover');
  const navigation = useRootNavigation();
  const workers = useCompanyView((view) => view.records.workers);
  const drafts = useDrafts(HANDOVER_DRAFT).filter(({ id }) => !workerId || id === workerId);
  if (!canAssignEquipment(useRole())) return null;
  return drafts
    .flatMap(({ id }) => workers.get(id) ?? [])
    .map((worker) => (
      <Notice
        key={worker.id}
        tone="warning"
        icon="create"
        title={t('resume')}
        message={worker.fullName}
        onPress={() => navigation.navigate('Handover', { workerId: worker.id })}
      />
    ));
}
