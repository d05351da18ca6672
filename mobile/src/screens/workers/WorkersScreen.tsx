import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { Header, IconButton, ListSkeleton, Screen, SearchField } from '@/components/ui';
import { WorkerList } from '@/components/workers/WorkerList';
import { useCompanyView, useRole } from '@/hooks/data';
import { useImportLink } from '@/hooks/import/useImportLink';
import { canEditWorkers } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function WorkersScreen({ route, navigation }: RootScreenProps<'Workers'>) {
  const { t } = useTranslation('workers');
  const unitId = route.params?.unitId;
  const role = useRole();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const scopeName = useCompanyView(
    ({ records, scope, company }) => (records.units.get(unitId ?? scope.unitId) ?? company).name,
  );
  const [query, setQuery] = useState('');
  const importLink = useImportLink('workers');
  const openForm = () => navigation.navigate('WorkerForm', { unitId });

  const addButton = canEditWorkers(role) && (
    <IconButton
      variant="primary"
      icon="add"
      accessibilityLabel={t('actions.add')}
      onPress={openForm}
    />
  );

  const importButton = canEditWorkers(role) && (
    <IconButton
      icon="document-attach-outline"
      accessibilityLabel={importLink.label}
      onPress={importLink.onPress}
    />
  );

  return (
    <Screen
      layout={isReady ? 'list' : 'scroll'}
      header={
        <>
          <Header label={scopeName} title={t('title')} helpTopic="workers" actions={addButton} />
          <SearchField
            placeholder={t('search')}
            value={query}
            onChangeText={setQuery}
            action={importButton}
          />
        </>
      }
    >
      {isReady ? (
        <WorkerList
          query={query}
          unitId={unitId}
          onClearQuery={() => setQuery('')}
          onAdd={openForm}
        />
      ) : (
        <RecordsPendingState skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}
