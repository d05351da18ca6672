import { Fragment, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { RoleGate } from '@/components/feedback/RoleGate';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import {
  Button,
  Header,
  RowGroup,
  Screen,
  SectionLabel,
  SelectSheet,
  TextField,
} from '@/components/ui';
import { NoStockState } from '@/components/workwear/NoStockState';
import { QuantityRow } from '@/components/workwear/QuantityRow';
import { useDeliveryForm } from '@/hooks/workwear/useDeliveryForm';
import { useFormats } from '@/i18n/useFormats';
import { canEditStock } from '@/lib/permissions';
import { getGarmentLabel } from '@/lib/workwear';
import type { DeliveryForm } from '@/lib/workwear/workwearForms';
import type { RootScreenProps } from '@/navigation/types';

interface DeliveryRowProps {
  control: Control<DeliveryForm>;
  stock: WorkwearStock;
  lineIndex: number;
}

function DeliveryRow({ control, stock, lineIndex }: DeliveryRowProps) {
  const { t } = useTranslation('workwear');
  const { formatNumber } = useFormats();
  const { field, fieldState } = useController({ control, name: `lines.${lineIndex}.quantity` });
  const { value, onChange } = field;
  const errorKey = fieldState.error?.message;
  return (
    <QuantityRow
      title={t('sizeLabel', { size: stock.size })}
      subtitle={t('inStock', { quantity: formatNumber(stock.quantity) })}
      accessibilityLabel={getGarmentLabel(stock)}
      value={value}
      onChange={onChange}
      errorMessage={errorKey && t(errorKey, { defaultValue: errorKey })}
    />
  );
}

function DeliveryEditor({ garmentType }: { garmentType?: string }) {
  const { t } = useTranslation('workwear');
  const delivery = useDeliveryForm(garmentType);
  const { control, groups, otherGarmentTypes, totalQuantity } = delivery;
  const hasGarment = groups.length > 0;
  const [isChoosing, setIsChoosing] = useState(!hasGarment);
  const header = <Header leading="close" title={t('delivery.title')} />;
  if (!hasGarment && otherGarmentTypes.length === 0) {
    return (
      <Screen header={header}>
        <NoStockState />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitBar
          label={t('delivery.submit')}
          caption={t('delivery.total', { count: totalQuantity })}
          disabled={!hasGarment}
          submission={delivery.submission}
        />
      }
    >
      {groups.map((group) => (
        <Fragment key={group.garmentType}>
          <SectionLabel label={group.garmentType} />
          <RowGroup>
            {group.rows.map((row) => (
              <DeliveryRow key={row.stock.id} control={control} {...row} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {otherGarmentTypes.length > 0 && (
        <Button
          variant="secondary"
          label={t(hasGarment ? 'delivery.addGarment' : 'delivery.chooseGarment')}
          icon="add"
          onPress={() => setIsChoosing(true)}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('delivery.note')}
        placeholder={t('delivery.noteExample')}
        isOptional
      />
      <SelectSheet<string>
        isOpen={isChoosing}
        title={t('delivery.chooseGarment')}
        options={otherGarmentTypes.map((value) => ({ value, label: value }))}
        value={null}
        onSelect={delivery.addGarment}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}

export function ReceiveDeliveryScreen({ route }: RootScreenProps<'ReceiveDelivery'>) {
  const { t } = useTranslation('workwear');
  return (
    <RoleGate kind="form" title={t('delivery.title')} isAllowed={canEditStock}>
      <DeliveryEditor garmentType={route.params?.garmentType} />
    </RoleGate>
  );
}
