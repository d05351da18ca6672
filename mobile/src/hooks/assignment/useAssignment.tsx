import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { RefusalSheet } from '@/components/assignment/RefusalSheet';
import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useConfirm } from '@/components/ui';
import { showDialog, useOverlayStore } from '@/components/ui/overlay/overlay.store';
import { WorkerSelectSheet } from '@/components/workers/WorkerSelectSheet';
import { useCompanyRecords, useRole, useToday } from '@/hooks/data';
import { useSaveAction } from '@/hooks/equipment/useSaveAction';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { canAssignEquipment } from '@/lib/permissions';
import type { Target } from '@/lib/targets';
import { isHoldable, partitionAssignable, type HoldableTarget } from '@/lib/workers/assignable';

import { listAssignMutations, listReturnMutations } from './assignmentMutations';

/**
 * Assigns and returns items and kits. Each function asks what it needs, explains a refusal or a
 * failure, never rejects, and resolves with whether it saved.
 */
export function useAssignment() {
  const { t } = useTranslation('assignment');
  const records = useCompanyRecords();
  const role = useRole();
  const today = useToday();
  const overlayStore = useOverlayStore();
  const confirm = useConfirm();
  const showMessage = useMessageDialog();
  const { saveAction } = useSaveAction();

  function describeTargets(targets: readonly Target[]): string {
    const [first] = targets;
    return first && targets.length === 1
      ? getTargetShortLabel(first)
      : t('selectionCount', { count: targets.length });
  }

  /** Resolves with the targets to go on with: none when the user stops at the refusals. */
  async function filterAssignable(targets: readonly Target[]): Promise<HoldableTarget[]> {
    const { assignable, refused } = partitionAssignable(records, targets.filter(isHoldable), today);
    if (refused.length === 0) return assignable;
    const shouldContinue = await showDialog(overlayStore, false, (close) => (
      <RefusalSheet refused={refused} assignableCount={assignable.length} onAnswer={close} />
    ));
    return shouldContinue ? assignable : [];
  }

  async function selectWorkerId(targets: readonly Target[]): Promise<string | undefined> {
    const worker = await showDialog<Worker | null>(overlayStore, null, (close) => (
      <WorkerSelectSheet
        isOpen
        label={describeTargets(targets)}
        title={t('assign.chooseWorker')}
        onSelect={close}
        onClose={() => close(null)}
      />
    ));
    return worker?.id;
  }

  /** Without `workerId` it asks for the worker. */
  async function assignEquipment(targets: readonly Target[], workerId?: string): Promise<boolean> {
    const assignable = await filterAssignable(targets);
    if (assignable.length === 0) return false;
    const recipientId = workerId ?? (await selectWorkerId(assignable));
    if (!recipientId) return false;
    const name = records.workers.get(recipientId)?.fullName;
    return saveAction(listAssignMutations(assignable, recipientId), {
      successMessage: t('assign.done', { name }),
      failureTitle: t('assign.failed'),
    });
  }

  /** Targets that nobody holds are left out. */
  async function returnEquipment(targets: readonly Target[]): Promise<boolean> {
    const held = targets.filter(isHoldable).filter(({ record }) => record.holderWorkerId);
    if (held.length === 0) {
      await showMessage(t('return.nothingTitle'), t('return.nothingMessage'));
      return false;
    }
    const hasKitMember = held.some(
      ({ targetType, record }) => targetType === 'item' && record.kitId,
    );
    const isConfirmed = await confirm({
      title: t('return.confirmTitle', { name: describeTargets(held) }),
      message: t(hasKitMember ? 'return.leavesKit' : 'return.confirmMessage'),
      confirmLabel: t('return.confirm'),
    });
    if (!isConfirmed) return false;
    return saveAction(listReturnMutations(held), {
      successMessage: t('return.done'),
      failureTitle: t('return.failed'),
    });
  }

  return { canAssign: canAssignEquipment(role), assignEquipment, returnEquipment };
}
