import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { NoUnitsState } from '@/components/organization/NoUnitsState';
import { UnitTree } from '@/components/organization/UnitTree';
import { Header, IconButton, ListSkeleton, Screen, SearchField } from '@/components/ui';
import { useCompany, useCompanyView, useRole } from '@/hooks/data';
import { canEditUnits } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function OrganizationScreen({ navigation }: RootScreenProps<'Organization'>) {
  const { t } = useTranslation('organization');
  const company = useCompany();
  const role = useRole();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const hasUnits = useCompanyView((view) => view.records.units.size > 0);
  const [query, setQuery] = useState('');

  const addButton = canEditUnits(role) && (
    <IconButton
      variant="primary"
      icon="add"
      accessibilityLabel={t('actions.addUnit')}
      onPress={() => navigation.navigate('UnitForm')}
    />
  );
  // With large text, the one-word title leaves room for only one button beside it.
  const titleProps = { label: company.name, title: t('title') };

  if (!isReady || !hasUnits) {
    return (
      <Screen header={<Header {...titleProps} actions={addButton} />}>
        {isReady ? <NoUnitsState /> : <RecordsPendingState skeleton={<ListSkeleton />} />}
      </Screen>
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          <Header {...titleProps} helpTopic="organization" />
          <SearchField
            placeholder={t('tree.search')}
            value={query}
            onChangeText={setQuery}
            action={addButton}
          />
        </>
      }
    >
      <UnitTree query={query} onReset={() => setQuery('')} />
    </Screen>
  );
}
