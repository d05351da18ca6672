import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { MissingTargetScreen } from '@/components/equipment/MissingTargetScreen';
import { TargetSummaryCard } from '@/components/equipment/TargetSummaryCard';
import { useAction } from '@/components/feedback/useAction';
import {
  ActionBar,
  Button,
  Header,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
  Text,
} from '@/components/ui';
import { useReadyRecord } from '@/hooks/data';
import { useRecordCard } from '@/hooks/export/useRecordCard';
import { countInspections } from '@/lib/export/recordCardEntries';
import type { RootScreenProps } from '@/navigation/types';

function RecordCard({ item }: { item: Item }) {
  const { t } = useTranslation(['export', 'common']);
  const { history, openCard, shareCard } = useRecordCard(item);
  const { runAction, isRunning, errorMessage } = useAction();
  const inspectionCount = countInspections(history.events);
  const formatCount = (count: number) => (history.hasAllEvents ? String(count) : '–');
  return (
    <Screen
      header={<Header label={t('card.title')} title={item.serial} />}
      footer={
        <ActionBar
          caption={history.isLoading ? t('card.loading') : undefined}
          errorMessage={errorMessage}
          secondary={
            <Button
              variant="secondary"
              label={t('common:actions.share')}
              disabled={history.isLoading || isRunning}
              onPress={() => runAction(shareCard)}
            />
          }
        >
          <Button
            label={t('card.open')}
            icon="document-text-outline"
            disabled={history.isLoading}
            isLoading={isRunning}
            onPress={() => runAction(openCard)}
          />
        </ActionBar>
      }
    >
      <TargetSummaryCard target={{ targetType: 'item', record: item }} />
      {!history.isLoading && !history.hasAllEvents && (
        <Notice
          tone="warning"
          title={t('card.incompleteTitle')}
          message={t('card.incompleteNotice')}
          action={{ label: t('common:actions.retry'), onPress: history.retry }}
        />
      )}
      <SectionLabel label={t('card.contents')} />
      <RowGroup>
        <Row
          icon="clipboard-outline"
          title={t('card.inspections')}
          value={formatCount(inspectionCount)}
        />
        <Row
          icon="build-outline"
          title={t('card.otherEntries')}
          value={formatCount(history.events.length - inspectionCount)}
        />
      </RowGroup>
      <Text variant="secondary">{t('card.description')}</Text>
    </Screen>
  );
}

export function RecordCardScreen({ route }: RootScreenProps<'RecordCard'>) {
  const item = useReadyRecord((records) => records.items.get(route.params.itemId));
  return item ? <RecordCard item={item} /> : <MissingTargetScreen targetType="item" />;
}
