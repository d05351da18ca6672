import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { RoleGate } from '@/components/feedback/RoleGate';
import { ActionBar, Button, Header, MenuButton, Screen, useActionMenu } from '@/components/ui';
import { CorrectionSheet } from '@/components/workwear/CorrectionSheet';
import { EditStockSheet } from '@/components/workwear/EditStockSheet';
import { MovementList } from '@/components/workwear/MovementList';
import { useCompanyView, useRole } from '@/hooks/data';
import { useDeleteStock } from '@/hooks/workwear/useDeleteStock';
import { canEditStock, canReadWorkwear } from '@/lib/permissions';
import { getGarmentLabel } from '@/lib/workwear';
import type { RootScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function StockMenuButton({ stock }: { stock: WorkwearStock }) {
  const { t } = useTranslation('workwear');
  const navigation = useRootNavigation();
  const showMenu = useActionMenu();
  const deleteStock = useDeleteStock(stock);
  const [openSheet, setOpenSheet] = useState<'correction' | 'edit'>();
  const closeSheet = () => setOpenSheet(undefined);
  const openMenu = () =>
    showMenu({
      title: getGarmentLabel(stock),
      actions: [
        {
          title: t('correction.title'),
          icon: 'calculator-outline',
          onPress: () => setOpenSheet('correction'),
        },
        { title: t('detail.edit'), icon: 'create-outline', onPress: () => setOpenSheet('edit') },
        {
          title: t('garmentForm.addSizes'),
          icon: 'add-circle-outline',
          onPress: () => navigation.navigate('AddGarment', { garmentType: stock.garmentType }),
        },
        {
          title: t('delete.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteStock,
        },
      ],
    });
  return (
    <>
      <MenuButton onPress={openMenu} />
      {openSheet === 'correction' && <CorrectionSheet stock={stock} onClose={closeSheet} />}
      {openSheet === 'edit' && <EditStockSheet stock={stock} onClose={closeSheet} />}
    </>
  );
}

function StockDetail({ stock }: { stock: WorkwearStock }) {
  const { t } = useTranslation('workwear');
  const navigation = useRootNavigation();
  const canEdit = canEditStock(useRole());
  const { id: stockId, garmentType, size } = stock;
  return (
    <Screen
      layout="list"
      header={
        <Header
          label={t('sizeLabel', { size })}
          title={garmentType}
          actions={canEdit && <StockMenuButton stock={stock} />}
        />
      }
      footer={
        <ActionBar
          secondary={
            canEdit && (
              <Button
                variant="secondary"
                label={t('delivery.action')}
                onPress={() => navigation.navigate('ReceiveDelivery', { garmentType })}
              />
            )
          }
        >
          <Button
            label={t('issue.action')}
            icon="arrow-forward"
            onPress={() => navigation.navigate('IssueWorkwear', { stockId })}
          />
        </ActionBar>
      }
    >
      <MovementList stock={stock} />
    </Screen>
  );
}

export function StockDetailScreen({ route }: RootScreenProps<'StockDetail'>) {
  const { t } = useTranslation('workwear');
  const stock = useCompanyView((view) => view.records.workwearStocks.get(route.params.stockId));
  return (
    <RoleGate title={t('title')} isAllowed={canReadWorkwear}>
      {stock && <StockDetail stock={stock} />}
    </RoleGate>
  );
}
