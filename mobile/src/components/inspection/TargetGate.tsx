import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { ActionBar, Button, EmptyState, Header, NotFoundState, Screen } from '@/components/ui';
import { useCompanyRecords, useCompanyView } from '@/hooks/data';
import { findTargetById, type Target } from '@/lib/targets';

interface TargetGateProps {
  targetId: string;
  /** Offered when the target cannot be inspected, for a draft that would otherwise stay for ever. */
  onDiscardDraft?: () => void;
  children: (target: Target) => ReactNode;
}

/** Renders `children` for a target that can be inspected, or else a screen that says why it cannot. */
export function TargetGate({ targetId, onDiscardDraft, children }: TargetGateProps) {
  const { t } = useTranslation('inspection');
  const records = useCompanyRecords();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const target = useMemo(() => findTargetById(records, targetId), [records, targetId]);
  const isEmptyKit = target?.targetType === 'kit' && target.record.memberIds.length === 0;
  const isRetired = target && target.targetType !== 'kit' && target.record.retiredOn !== null;
  if (target && !isEmptyKit && !isRetired) return children(target);
  if (!target && !isReady) return <FallbackScreen kind="form" title={t('title')} />;

  const refusal = isRetired ? 'retired' : 'emptyKit';
  return (
    <Screen
      header={<Header leading="close" title={t('title')} />}
      footer={
        isReady &&
        onDiscardDraft && (
          <ActionBar>
            <Button variant="secondary" label={t('discard.action')} onPress={onDiscardDraft} />
          </ActionBar>
        )
      }
    >
      {!target && <NotFoundState />}
      {target && (
        <EmptyState
          icon={isRetired ? 'archive-outline' : 'briefcase-outline'}
          title={t(`refusal.${refusal}.title`)}
          message={t(`refusal.${refusal}.message`)}
        />
      )}
    </Screen>
  );
}
