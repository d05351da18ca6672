import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionBar,
  Button,
  Icon,
  IconButton,
  ListRow,
  Pictogram,
  RowGroup,
  Screen,
  SectionList,
  SummaryCard,
  SwitchRow,
  Text,
} from '@/components/ui';
import type { BulkRegistration } from '@/hooks/bulk/useBulkRegistration';
import { useCompanyView } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import type { PreviewRow } from '@/lib/bulk/bulkPreview';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { ItemForm } from '@/lib/items/itemForm';
import { getModelName } from '@/lib/targets';
import { getUnitLabel } from '@/lib/unitTree';

import { BulkHeader } from './BulkHeader';

function ProductSummary({ product, itemCount }: { product: ItemForm; itemCount: number }) {
  const { t } = useTranslation('bulk');
  const { formatNumber } = useFormats();
  const unitName = useCompanyView((view) => getUnitLabel(view.records, product.unitId));
  return (
    <SummaryCard>
      <View className="flex-row items-center gap-3">
        <Text variant="verdict">{formatNumber(itemCount)}</Text>
        <Text variant="heading" className="flex-1">
          {t('review.newItems', { count: itemCount })}
        </Text>
        <Pictogram name={product.category ?? ''} size={56} />
      </View>
      <View>
        <Text variant="bodyStrong">{getModelName(product)}</Text>
        <Text variant="secondary">
          {joinDetails(unitName, t('review.interval', { count: product.intervalMonths ?? 0 }))}
        </Text>
      </View>
    </SummaryCard>
  );
}

function SerialRow({ row, onRemove }: { row: PreviewRow; onRemove?: () => void }) {
  const { t } = useTranslation('bulk');
  const { formatDate } = useFormats();
  const { clash, payload } = row;
  const { serial, manufacturedOn, expiresOn } = payload;
  const dates = joinDetails(
    t('review.made', { date: formatDate(manufacturedOn) }),
    expiresOn && t('review.expires', { date: formatDate(expiresOn) }),
  );
  return (
    <ListRow
      title={serial}
      subtitle={clash ? t(`review.clash.${clash}`) : dates}
      leading={clash && <Icon name="warning" color="warning" />}
      trailing={
        onRemove && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            accessibilityLabel={t('review.remove', { serial })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}

export function ReviewStep({ registration }: { registration: BulkRegistration }) {
  const { t } = useTranslation('bulk');
  const { product, preview, serialInput, updateSerialInput } = registration;
  const { newRows = [], skippedRows = [], ownDateCount = 0 } = preview ?? {};
  const count = newRows.length;

  function removeScannedCode({ index }: PreviewRow) {
    updateSerialInput(({ scannedCodes }) => ({
      scannedCodes: scannedCodes.filter((_, codeIndex) => codeIndex !== index),
    }));
  }

  return (
    <Screen
      layout="list"
      header={<BulkHeader registration={registration} />}
      footer={
        <ActionBar
          errorMessage={registration.errorMessage}
          caption={count === 0 ? t('review.nothingNew') : undefined}
        >
          <Button
            label={t('review.save', { count })}
            icon="checkmark"
            disabled={count === 0}
            isLoading={registration.isSaving}
            onPress={registration.save}
          />
        </ActionBar>
      }
    >
      <SectionList
        sections={[
          {
            key: 'skipped',
            label: t('skippedCount', { count: skippedRows.length }),
            color: 'warning',
            items: skippedRows,
          },
          { key: 'new', label: t('newCount', { count }), items: newRows },
        ]}
        getKey={(row) => String(row.index)}
        renderItem={(row) => (
          <SerialRow
            row={row}
            onRemove={serialInput.method === 'scan' ? () => removeScannedCode(row) : undefined}
          />
        )}
        emptyState={null}
        header={
          <>
            {product && <ProductSummary product={product} itemCount={count} />}
            {ownDateCount > 0 && (
              <RowGroup>
                <SwitchRow
                  title={t('review.ownDates.title')}
                  subtitle={t('review.ownDates.message', { count: ownDateCount })}
                  isChecked={registration.usesOwnDates}
                  onChange={registration.setUsesOwnDates}
                />
              </RowGroup>
            )}
          </>
        }
      />
    </Screen>
  );
}
