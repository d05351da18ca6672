import { useTranslation } from 'react-i18next';

import { CheckboxRow, RowGroup } from '@/components/ui';
import { QuantityRow } from '@/components/workwear/QuantityRow';
import { useFormats } from '@/i18n/useFormats';
import type { LeaverGarment } from '@/lib/handover/leaver';
import { getGarmentLabel } from '@/lib/workwear';

interface LeaverGarmentCardProps {
  garment: LeaverGarment;
  onToggle: () => void;
  onChangeReturnedQuantity: (quantity: number) => void;
}

export function LeaverGarmentCard(props: LeaverGarmentCardProps) {
  const { t } = useTranslation(['handover', 'workwear']);
  const { formatDate } = useFormats();
  const { issue, isIncluded, isValid, outstandingQuantity, returnedQuantity, dismissedQuantity } =
    props.garment;
  const name = getGarmentLabel(issue);
  return (
    <RowGroup>
      <CheckboxRow
        icon="shirt-outline"
        title={`${outstandingQuantity} × ${name}`}
        subtitle={t('workwear:history.since', { date: formatDate(issue.issuedOn) })}
        isChecked={isIncluded}
        onChange={props.onToggle}
      />
      {isIncluded && (
        <QuantityRow
          title={t('leaver.backInStock')}
          subtitle={
            dismissedQuantity > 0
              ? t('workwear:history.dismissed', { count: dismissedQuantity })
              : undefined
          }
          accessibilityLabel={t('leaver.returnedQuantity', { name })}
          value={returnedQuantity}
          maximum={outstandingQuantity}
          onChange={props.onChangeReturnedQuantity}
          errorMessage={
            isValid ? undefined : t('leaver.quantityRange', { maximum: outstandingQuantity })
          }
        />
      )}
    </RowGroup>
  );
}
