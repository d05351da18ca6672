import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { Notice } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { listUncheckedRecalls } from '@/lib/recalls/recallSummary';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Warns of each recall whose serial range cannot be compared with the item's serial. */
export function RecallCheckNotices({ item }: { item: Item }) {
  const { t } = useTranslation('safety');
  const navigation = useRootNavigation();
  const recalls = useCompanyView((view) => view.records.recalls);
  return listUncheckedRecalls(recalls.toArray(), item).map(({ id, serialFrom, serialTo }) => (
    <Notice
      key={id}
      tone="warning"
      icon="megaphone"
      title={t('recall.check.title')}
      message={t('recall.check.message', { from: serialFrom, to: serialTo })}
      onPress={() => navigation.navigate('RecallDetail', { recallId: id })}
    />
  ));
}
