import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentBatches } from '@/components/batch/RecentBatches';
import { UnitSelectSheet } from '@/components/equipment/UnitSelectSheet';
import { useAction } from '@/components/feedback/useAction';
import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import {
  ActionBar,
  Button,
  Header,
  Notice,
  RadioRow,
  RowGroup,
  Screen,
  SectionLabel,
  Text,
  type IconName,
} from '@/components/ui';
import { WorkerSelectSheet } from '@/components/workers/WorkerSelectSheet';
import { BATCH_DRAFT, BATCH_DRAFT_ID, BATCH_ENTRY_DRAFT } from '@/hooks/batch/batchDrafts';
import { useCompanyRecords, useCompanyView, useDraft, useDrafts } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import {
  findExpectedItems,
  getScopeLabel,
  MAX_BATCH_ITEM_COUNT,
  type BatchScope,
} from '@/lib/batch/batchScope';
import type { RootParamList, RootScreenProps } from '@/navigation/types';

const SCOPE_KINDS = ['items', 'due', 'unit', 'worker', 'none'] as const;

const SCOPE_ICONS: Record<BatchScope['kind'], IconName> = {
  items: 'checkbox-outline',
  due: 'time-outline',
  unit: 'business-outline',
  worker: 'person-outline',
  none: 'nfc',
};

function getRequestedScope({ itemIds, workerId, unitId }: RootParamList['BatchSetup'] = {}):
  BatchScope | undefined {
  if (itemIds) return { kind: 'items', itemIds };
  if (workerId) return { kind: 'worker', workerId };
  return unitId ? { kind: 'unit', unitId } : undefined;
}

export function BatchSetupScreen({ route, navigation }: RootScreenProps<'BatchSetup'>) {
  const { t } = useTranslation('batch');
  const records = useCompanyRecords();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const window = useStatusWindow();
  const { value: draft, saveDraft } = useDraft(BATCH_DRAFT, BATCH_DRAFT_ID);
  const entryCount = useDrafts(BATCH_ENTRY_DRAFT).length;
  const { runAction, isRunning, errorMessage } = useAction();
  const [initialScope] = useState<BatchScope>(
    getRequestedScope(route.params) ?? draft?.scope ?? { kind: 'due' },
  );
  const [scope, setScope] = useState(initialScope);
  const [openSheet, setOpenSheet] = useState<'unit' | 'worker'>();

  const expectedCount = useMemo(
    () => findExpectedItems(records, scope, window).length,
    [records, scope, window],
  );
  const scopeKinds = SCOPE_KINDS.filter((kind) => kind !== 'items' || initialScope.kind === kind);
  const isSelectionTooLarge = scope.kind === 'items' && expectedCount > MAX_BATCH_ITEM_COUNT;

  function getCaption(): string | undefined {
    if (isSelectionTooLarge) return t('setup.tooMany', { limit: MAX_BATCH_ITEM_COUNT });
    return scope.kind !== 'none' ? t('setup.expected', { count: expectedCount }) : undefined;
  }

  async function startBatch(): Promise<void> {
    await saveDraft({ scope });
    navigation.replace('Batch');
  }

  function selectScope(kind: BatchScope['kind']): void {
    if (kind === 'unit' || kind === 'worker') setOpenSheet(kind);
    else setScope(kind === 'items' ? initialScope : { kind });
  }

  function renderScopeRow(kind: BatchScope['kind']) {
    const isChecked = scope.kind === kind;
    const showsChoice = isChecked && (kind === 'unit' || kind === 'worker');
    return (
      <RadioRow
        key={kind}
        icon={SCOPE_ICONS[kind]}
        title={t(`scope.${kind}.title`)}
        subtitle={showsChoice ? getScopeLabel(t, records, scope) : t(`scope.${kind}.description`)}
        isChecked={isChecked}
        onSelect={() => selectScope(kind)}
      />
    );
  }

  if (!isReady) return <FallbackScreen kind="form" title={t('title')} />;
  return (
    <Screen
      header={<Header leading="close" title={t('title')} helpTopic="batch" />}
      footer={
        <ActionBar caption={getCaption()} errorMessage={errorMessage}>
          <Button
            label={t(entryCount > 0 ? 'setup.continue' : 'setup.start')}
            icon="nfc"
            disabled={isSelectionTooLarge}
            isLoading={isRunning}
            onPress={() => runAction(startBatch)}
          />
        </ActionBar>
      }
    >
      {entryCount > 0 ? (
        <Notice
          tone="warning"
          icon="layers"
          title={t('resume.title')}
          message={t('setup.running', { count: entryCount })}
        />
      ) : (
        <Text color="secondary">{t('setup.intro')}</Text>
      )}
      <SectionLabel label={t('setup.question')} />
      <RowGroup>{scopeKinds.map(renderScopeRow)}</RowGroup>
      <RecentBatches />
      <UnitSelectSheet
        isOpen={openSheet === 'unit'}
        title={t('scope.unit.title')}
        value={scope.kind === 'unit' ? scope.unitId : null}
        onSelect={(unitId) => setScope({ kind: 'unit', unitId })}
        onClose={() => setOpenSheet(undefined)}
      />
      <WorkerSelectSheet
        includesInactive
        isOpen={openSheet === 'worker'}
        title={t('scope.worker.title')}
        onSelect={({ id }) => setScope({ kind: 'worker', workerId: id })}
        onClose={() => setOpenSheet(undefined)}
      />
    </Screen>
  );
}
