import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/feedback/RoleGate';
import { HandoverDraftNotices } from '@/components/handover/HandoverDraftNotices';
import {
  ActionBar,
  Button,
  FilterChips,
  Header,
  IconButton,
  NoMatchState,
  Screen,
  SearchField,
  SectionList,
  useActionMenu,
} from '@/components/ui';
import { NoStockState } from '@/components/workwear/NoStockState';
import { RejectedWorkwearNotices } from '@/components/workwear/RejectedWorkwearNotices';
import { STOCK_LEVEL_APPEARANCE } from '@/components/workwear/stockAppearance';
import { StockRow } from '@/components/workwear/StockRow';
import { useCompany, useRefresh, useRole } from '@/hooks/data';
import { useGarments } from '@/hooks/workwear/useGarments';
import { canEditStock, canReadWorkwear } from '@/lib/permissions';
import { buildStockList, type StockFilter } from '@/lib/workwear/stockList';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function AddStockButton() {
  const { t } = useTranslation(['workwear', 'common']);
  const navigation = useRootNavigation();
  const showMenu = useActionMenu();
  const openMenu = () =>
    showMenu({
      title: t('add.title'),
      actions: [
        {
          title: t('delivery.title'),
          subtitle: t('add.delivery'),
          icon: 'cube-outline',
          onPress: () => navigation.navigate('ReceiveDelivery'),
        },
        {
          title: t('garmentForm.title'),
          subtitle: t('add.garment'),
          icon: 'shirt-outline',
          onPress: () => navigation.navigate('AddGarment'),
        },
      ],
    });
  return (
    <IconButton
      icon="add"
      variant="primary"
      accessibilityLabel={t('add.title')}
      onPress={openMenu}
    />
  );
}

function StockList() {
  const { t } = useTranslation(['workwear', 'handover', 'common']);
  const navigation = useRootNavigation();
  const { refresh } = useRefresh();
  const company = useCompany();
  const role = useRole();
  const garments = useGarments();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StockFilter>('all');
  const { sections, counts } = useMemo(
    () => buildStockList(garments, query, filter),
    [garments, query, filter],
  );
  const hasStock = garments.length > 0;

  function resetFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          <Header
            label={company.name}
            title={t('title')}
            helpTopic="workwear"
            actions={hasStock && canEditStock(role) && <AddStockButton />}
          />
          {hasStock && (
            <SearchField
              placeholder={t('searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
          )}
          {hasStock && (
            <FilterChips<StockFilter>
              accessibilityLabel={t('common:actions.filter')}
              options={[
                { value: 'all', label: t('common:all'), count: counts.all },
                ...(['low', 'empty'] as const).map((value) => ({
                  value,
                  label: t(`level.${value}`),
                  count: counts[value],
                  ...STOCK_LEVEL_APPEARANCE[value],
                })),
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      footer={
        hasStock && (
          <ActionBar
            secondary={
              <Button
                variant="secondary"
                label={t('handover:title')}
                onPress={() => navigation.navigate('Handover')}
              />
            }
          >
            <Button
              label={t('issue.action')}
              icon="arrow-forward"
              onPress={() => navigation.navigate('IssueWorkwear')}
            />
          </ActionBar>
        )
      }
    >
      <SectionList
        sections={sections}
        getKey={({ stock }) => stock.id}
        scrollResetKey={`${filter}/${query}`}
        renderItem={(row) => <StockRow {...row} />}
        header={
          <>
            <RejectedWorkwearNotices />
            <HandoverDraftNotices />
          </>
        }
        emptyState={hasStock ? <NoMatchState onReset={resetFilters} /> : <NoStockState />}
        onRefresh={refresh}
      />
    </Screen>
  );
}

export function WorkwearScreen() {
  const { t } = useTranslation('workwear');
  return (
    <RoleGate kind="list" title={t('title')} isAllowed={canReadWorkwear}>
      <StockList />
    </RoleGate>
  );
}
