import { useTranslation } from 'react-i18next';

import { Button, useActionMenu } from '@/components/ui';
import { useAssignment } from '@/hooks/assignment/useAssignment';
import { useCompanyView } from '@/hooks/data';
import type { HoldableTarget } from '@/lib/workers/assignable';

/** Assign or Return, for the `secondary` of an `ActionBar`. On a kit's member it offers the whole kit. */
export function AssignmentButton({ target }: { target: HoldableTarget }) {
  const { t } = useTranslation('assignment');
  const showMenu = useActionMenu();
  const { assignEquipment, returnEquipment } = useAssignment();
  const kitId = target.targetType === 'item' ? target.record.kitId : null;
  const kit = useCompanyView((view) => view.records.kits.get(kitId));
  const isHeld = target.record.holderWorkerId !== null;
  const action = isHeld ? 'return' : 'assign';
  const applyAction = isHeld ? returnEquipment : assignEquipment;

  function startAction() {
    if (!kit) return applyAction([target]);
    return showMenu({
      title: t('kitMember.title', { name: kit.name }),
      actions: [
        {
          title: t(`kitMember.${action}Kit`),
          icon: 'briefcase-outline',
          onPress: () => applyAction([{ targetType: 'kit', record: kit }]),
        },
        isHeld && {
          title: t('kitMember.returnItem'),
          subtitle: t('kitMember.returnItemHint'),
          icon: 'cube-outline',
          onPress: () => returnEquipment([target]),
        },
      ],
    });
  }

  return <Button variant="secondary" label={t(`${action}.action`)} onPress={startAction} />;
}
