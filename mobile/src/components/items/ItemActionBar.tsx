import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { AssignmentButton } from '@/components/assignment/AssignmentButton';
import { ActionBar, Button } from '@/components/ui';
import { useRole, useToday } from '@/hooks/data';
import { canAssignEquipment } from '@/lib/permissions';
import { findServiceLifeEnd } from '@/lib/status';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The main actions on an item that is not retired. No inspection can save one past its service life, so Retire leads. */
export function ItemActionBar({ item }: { item: Item }) {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  const today = useToday();
  const canAssign = canAssignEquipment(useRole()) && !item.systemId;
  const targetParams = { targetType: 'item', targetId: item.id } as const;
  return (
    <ActionBar
      secondary={canAssign && <AssignmentButton target={{ targetType: 'item', record: item }} />}
    >
      {findServiceLifeEnd(item, today) ? (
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
