import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FallSystem } from '@/api/types';
import { TargetRow } from '@/components/equipment/TargetRow';
import { EmptyState, NoMatchState, SectionList } from '@/components/ui';
import { useCompanyRecords, useRefresh } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { summarizeFallSystemStatus } from '@/lib/status';
import { groupSystemsBySite } from '@/lib/systems/fallSystemList';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function FallSystemList({ query }: { query: string }) {
  const { t } = useTranslation(['systems', 'catalog']);
  const { formatDate } = useFormats();
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const statusWindow = useStatusWindow();
  const { refresh } = useRefresh();

  const sections = useMemo(() => {
    const groups = groupSystemsBySite(records, query, ({ kind }) =>
      t(`catalog:systemKind.${kind}`),
    );
    return groups.map(({ site, systems }) => ({
      key: site?.id ?? '',
      label: joinDetails(site?.name, String(systems.length)),
      items: systems,
    }));
  }, [records, query, t]);

  function getSubtitle(system: FallSystem): string {
    const kindName = t(`catalog:systemKind.${system.kind}`);
    const { status } = summarizeFallSystemStatus(records, system, statusWindow);
    // A due date would read as "good until then".
    if (status === 'retired' || status === 'outOfService') return kindName;
    return `${kindName}\n${t('list.nextInspection', { date: formatDate(system.nextDueOn) })}`;
  }

  return (
    <SectionList
      sections={sections}
      getKey={(system) => system.id}
      visibleRowCount={6}
      scrollResetKey={query}
      onRefresh={refresh}
      renderItem={(record) => (
        <TargetRow target={{ targetType: 'fallSystem', record }} subtitle={getSubtitle(record)} />
      )}
      emptyState={
        records.fallSystems.size > 0 ? (
          <NoMatchState />
        ) : (
          <EmptyState
            pictogram="horizontalLifeline"
            helpTopic="systems"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.add'),
              icon: 'add',
              onPress: () => navigation.navigate('FallSystemForm'),
            }}
          />
        )
      }
    />
  );
}
