import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Kit } from '@/api/types';
import { AssignmentButton } from '@/components/assignment/AssignmentButton';
import { DuePartNotice } from '@/components/equipment/DuePartNotice';
import { MissingTargetScreen } from '@/components/equipment/MissingTargetScreen';
import { ParentHeader } from '@/components/equipment/ParentHeader';
import { PartPickerSheet } from '@/components/equipment/PartPickerSheet';
import { PartSection } from '@/components/equipment/PartSection';
import { TargetSummaryCard } from '@/components/equipment/TargetSummaryCard';
import { TargetWarnings } from '@/components/equipment/TargetWarnings';
import { HistorySection } from '@/components/history/HistorySection';
import { KitLinks } from '@/components/kits/KitLinks';
import { FailedChangeNotices } from '@/components/sync/FailedChangeNotices';
import { ActionBar, Button, Screen } from '@/components/ui';
import { useReadyRecord, useRefresh, useRole } from '@/hooks/data';
import { canAssignEquipment } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function KitDetail({ kit }: { kit: Kit }) {
  const { t } = useTranslation(['kits', 'items']);
  const navigation = useRootNavigation();
  const role = useRole();
  const { refresh } = useRefresh();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const target = { targetType: 'kit', record: kit } as const;
  const hasMembers = kit.memberIds.length > 0;
  const addButtonProps = { label: t('parts.add'), onPress: () => setIsPickerOpen(true) };

  const footer = hasMembers ? (
    <ActionBar secondary={canAssignEquipment(role) && <AssignmentButton target={target} />}>
      <Button
        label={t('items:actions.inspect')}
        icon="arrow-forward"
        onPress={() => navigation.navigate('Inspection', { targetType: 'kit', targetId: kit.id })}
      />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button icon="add" {...addButtonProps} />
    </ActionBar>
  );

  return (
    <Screen
      header={
        <ParentHeader
          parent={target}
          onEdit={() => navigation.navigate('KitForm', { kitId: kit.id })}
        />
      }
      footer={footer}
      onRefresh={refresh}
    >
      <TargetSummaryCard target={target} />
      <TargetWarnings target={target} />
      <DuePartNotice parent={target} />
      <FailedChangeNotices recordId={kit.id} />
      <KitLinks kit={kit} />
      <PartSection parent={target} />
      {hasMembers && <Button variant="secondary" icon="add" {...addButtonProps} />}
      <HistorySection targetId={kit.id} />
      <PartPickerSheet
        parent={target}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

export function KitDetailScreen({ route }: RootScreenProps<'KitDetail'>) {
  const kit = useReadyRecord((records) => records.kits.get(route.params.kitId));
  return kit ? <KitDetail key={kit.id} kit={kit} /> : <MissingTargetScreen targetType="kit" />;
}
