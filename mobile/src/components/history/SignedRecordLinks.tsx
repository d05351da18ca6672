import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryEvent } from '@/api/types';
import { Button } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { ReportButton } from './ReportButton';

function useSignedRecordLink({ inspection, targetType, targetId }: HistoryEvent) {
  const { t } = useTranslation('history');
  const navigation = useRootNavigation();
  if (inspection) {
    const onPress = () => navigation.navigate('InspectionDetail', { inspectionId: inspection.id });
    return { label: t('viewInspection'), onPress };
  }
  if (targetType === 'inspectionBatch') {
    const onPress = () => navigation.navigate('BatchDetail', { batchId: targetId });
    return { label: t('viewBatch'), onPress };
  }
  if (targetType === 'handover') {
    const onPress = () => navigation.navigate('HandoverDetail', { handoverId: targetId });
    return { label: t('viewHandover'), onPress };
  }
  return undefined;
}

/** Links to the signed record that `event` is about. Renders nothing for other events. */
export function SignedRecordLinks({ event }: { event: HistoryEvent }) {
  const link = useSignedRecordLink(event);
  if (!link) return null;
  const { kind, inspection } = event;
  // A void inspection opens only on its own screen, which says that it is void.
  const hasReport = kind === 'inspected' && inspection !== null && !inspection.isVoid;
  return (
    <View className="mt-1.5 flex-row flex-wrap items-center gap-x-3">
      {hasReport && <ReportButton inspectionId={inspection.id} />}
      <Button variant={hasReport ? 'plain' : 'secondary'} size="small" {...link} />
    </View>
  );
}
