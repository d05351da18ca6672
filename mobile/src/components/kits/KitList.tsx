import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Kit } from '@/api/types';
import { TargetRow } from '@/components/equipment/TargetRow';
import { EmptyState, List, NoMatchState } from '@/components/ui';
import { useCompanyRecords, useRefresh } from '@/hooks/data';
import { listKits } from '@/lib/kits/kitList';
import { useRootNavigation } from '@/navigation/useRootNavigation';

interface KitListProps {
  query: string;
  /** Defaults to opening the kit. */
  onSelect?: (kit: Kit) => void;
}

export function KitList({ query, onSelect }: KitListProps) {
  const records = useCompanyRecords();
  const { refresh } = useRefresh();
  const kits = useMemo(() => listKits(records, query), [records, query]);
  return (
    <List
      items={kits}
      getKey={(kit) => kit.id}
      visibleRowCount={5}
      scrollResetKey={query}
      onRefresh={refresh}
      renderItem={(record) => (
        <TargetRow
          target={{ targetType: 'kit', record }}
          onPress={onSelect && (() => onSelect(record))}
        />
      )}
      emptyState={records.kits.size > 0 ? <NoMatchState /> : <NoKitState />}
    />
  );
}

function NoKitState() {
  const { t } = useTranslation('kits');
  const navigation = useRootNavigation();
  return (
    <EmptyState
      pictogram="kit"
      helpTopic="kits"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('list.add'), icon: 'add', onPress: () => navigation.navigate('KitForm') }}
    />
  );
}
