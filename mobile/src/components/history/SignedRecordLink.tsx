import { useTranslation } from 'react-i18next';

import type { HistoryEvent } from '@/api/types';
import { Button } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Links to the signed record that `event` is about. Renders nothing for other events. */
export function SignedRecordLink({ event }: { event: HistoryEvent }) {
  const { t } = useTranslation('history');
  const navigation = useRootNavigation();
  const { inspection, targetType, targetId } = event;

  function renderLink(label: string, onPress: () => void) {
    return (
      <Button
        variant="plain"
        size="small"
        icon="chevron-forward"
        className="-mb-3 -mt-2 self-start"
        label={label}
        onPress={onPress}
      />
    );
  }

  if (inspection) {
    return renderLink(t('viewInspection'), () =>
      navigation.navigate('InspectionDetail', { inspectionId: inspection.id }),
    );
  }
  if (targetType === 'inspectionBatch')
    return renderLink(t('viewBatch'), () =>
      navigation.navigate('BatchDetail', { batchId: targetId }),
    );
  if (targetType === 'handover') {
    return renderLink(t('viewHandover'), () =>
      navigation.navigate('HandoverDetail', { handoverId: targetId }),
    );
  }
  return null;
}
