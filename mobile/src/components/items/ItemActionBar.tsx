import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { ActionBar, Button } from '@/components/ui';
import { useToday } from '@/hooks/data';
import { isExpired } from '@/lib/status';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The main actions on an item that is not retired. No inspection can save an expired one, so Retire leads there. */
export function ItemActionBar({ item }: { item: Item }) {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  const today = useToday();
  const targetParams = { targetType: 'item', targetId: item.id } as const;
  return (
    <ActionBar>
      {isExpired(item, today) ? (
        <Button
          label={t('actions.retire')}
          icon="archive-outline"
          onPress={() => navigation.navigate('Retire', targetParams)}
        />
      ) : (
        <Button
          label={t('actions.inspect')}
          icon="arrow-forward"
          onPress={() => navigation.navigate('Inspection', targetParams)}
        />
      )}
    </ActionBar>
  );
}
