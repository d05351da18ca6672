import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/feedback/RoleGate';
import {
  ActionBar,
  Button,
  Header,
  Icon,
  ListRow,
  NoMatchState,
  Screen,
  SearchField,
  SectionList,
  Thumbnail,
} from '@/components/ui';
import { useCompanyRecords, useRefresh } from '@/hooks/data';
import { findBuiltInCategory, getCategoryName } from '@/lib/categories';
import { findCompanyChecklist, getChecklistPoints, listCategoryKeys } from '@/lib/checklists';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { groupBy } from '@/lib/groupBy';
import { canEditChecklists } from '@/lib/permissions';
import { filterByQuery } from '@/lib/textSearch';
import type { RootScreenProps } from '@/navigation/types';

const SECTION_KEYS = ['own', 'fallProtection', 'generalProtection', 'fixedSystem'] as const;

export function ChecklistsScreen({ navigation }: RootScreenProps<'Checklists'>) {
  const { t } = useTranslation('compliance');
  const { t: translateCatalog } = useTranslation('catalog');
  const records = useCompanyRecords();
  const { refresh } = useRefresh();
  const [query, setQuery] = useState('');

  const categories = filterByQuery(listCategoryKeys(records), query, (category) => [
    getCategoryName(translateCatalog, category),
  ]);
  const groups = groupBy(categories, (category) => findBuiltInCategory(category)?.group ?? 'own');
  const sections = SECTION_KEYS.map((key) => ({
    key,
    label: key === 'own' ? t('checklists.ownCategories') : translateCatalog(`categoryGroup.${key}`),
    items: groups.get(key) ?? [],
  }));

  function renderCategory(category: string) {
    const isEdited = !!findBuiltInCategory(category) && !!findCompanyChecklist(records, category);
    const count = getChecklistPoints(records, category).length;
    return (
      <ListRow
        title={getCategoryName(translateCatalog, category)}
        subtitle={joinDetails(
          t('checklists.pointCount', { count }),
          isEdited && t('checklists.edited'),
        )}
        leading={<Thumbnail pictogram={category} />}
        trailing={<Icon name="chevron-forward" size={18} />}
        onPress={() => navigation.navigate('ChecklistEditor', { category })}
      />
    );
  }

  return (
    <RoleGate kind="list" title={t('checklists.title')} isAllowed={canEditChecklists}>
      <Screen
        layout="list"
        header={
          <>
            <Header title={t('checklists.title')} helpTopic="compliance" />
            <SearchField
              placeholder={t('checklists.search')}
              value={query}
              onChangeText={setQuery}
            />
          </>
        }
        footer={
          <ActionBar>
            <Button
              label={t('checklists.addCategory')}
              icon="add"
              onPress={() => navigation.navigate('ChecklistEditor')}
            />
          </ActionBar>
        }
      >
        <SectionList
          sections={sections}
          getKey={(category) => category}
          renderItem={renderCategory}
          emptyState={<NoMatchState onReset={() => setQuery('')} />}
          onRefresh={refresh}
          scrollResetKey={query}
        />
      </Screen>
    </RoleGate>
  );
}
