import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { Row } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function HolderRow({ holder }: { holder: Worker }) {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  return (
    <Row
      icon="person-outline"
      title={holder.fullName}
      value={t('detail.holder')}
      onPress={() => navigation.navigate('WorkerDetail', { workerId: holder.id })}
    />
  );
}
