import { useTranslation } from 'react-i18next';

import type { HandoverLine } from '@/api/types';
import { Pictogram, Row, RowGroup } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';

function getPictogram({ type, category }: HandoverLine): string {
  return category ?? (type === 'kit' ? 'kit' : 'garment');
}

export function ReceiptLines({ lines }: { lines: readonly HandoverLine[] }) {
  const { t } = useTranslation(['handover', 'workwear', 'catalog']);
  const { formatNumber } = useFormats();
  return (
    <RowGroup>
      {lines.map((line, index) => (
        <Row
          key={index}
          leading={<Pictogram name={getPictogram(line)} size={28} />}
          title={line.name}
          subtitle={joinDetails(
            line.serial,
            line.size && t('workwear:sizeLabel', { size: line.size }),
            line.kitName && t('inKit', { name: line.kitName }),
          )}
          value={
            line.type === 'kit' ? t('catalog:targetType.kit') : `× ${formatNumber(line.quantity)}`
          }
        />
      ))}
    </RowGroup>
  );
}
