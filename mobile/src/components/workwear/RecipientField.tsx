import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WorkerField } from '@/components/workers/WorkerField';
import { useCompanyRecords } from '@/hooks/data';
import { useGarments } from '@/hooks/workwear/useGarments';
import { suggestStockId } from '@/lib/workwear/issueHistory';
import { findGarment } from '@/lib/workwear/stockList';
import type { IssueForm } from '@/lib/workwear/workwearForms';

/** The worker of an issue. Choosing one suggests their last size, unless the user chose a size. */
export function RecipientField({ form }: { form: UseFormReturn<IssueForm> }) {
  const { t } = useTranslation('workwear');
  const records = useCompanyRecords();
  const garments = useGarments();
  const shownWorkerId = useWatch({ control: form.control, name: 'workerId' });

  function suggestSize(workerId: string): void {
    const { garmentType, stockId } = form.getValues();
    const sizes = findGarment(garments, garmentType)?.stocks ?? [];
    const isSuggestedSize =
      stockId === null || stockId === suggestStockId(records, shownWorkerId, sizes);
    if (isSuggestedSize) form.setValue('stockId', suggestStockId(records, workerId, sizes));
  }

  return (
    <WorkerField
      control={form.control}
      name="workerId"
      label={t('fields.worker')}
      sheetTitle={t('issue.chooseWorker')}
      onSelect={suggestSize}
    />
  );
}
