import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useCompanyRecords } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import type { GarmentChoice } from '@/lib/handover/handoverDraft';
import { getRefusalMessage } from '@/lib/refusal';
import { findGarment } from '@/lib/workwear/stockList';
import { IssueForm } from '@/lib/workwear/workwearForms';

import { useGarments } from './useGarments';

export interface IssueChoice extends GarmentChoice {
  workerId: string;
}

interface IssueFormOptions {
  initialChoice: Partial<IssueChoice>;
  /** What other lines of the same handover already take from the stock. */
  reservations?: readonly GarmentChoice[];
  /** Receives a valid choice that the stock covers. */
  save(choice: IssueChoice): Promise<unknown>;
}

/** The choice of worker, garment, size and quantity, for an issue or a line of a handover. */
export function useIssueForm({ initialChoice, reservations = [], save }: IssueFormOptions) {
  const { t } = useTranslation('errors');
  const { workwearStocks } = useCompanyRecords();
  const initialStock = workwearStocks.get(initialChoice.stockId);
  const initialGarment = findGarment(useGarments(), initialStock?.garmentType);
  const form = useForm<IssueForm>({
    defaultValues: {
      workerId: initialChoice.workerId ?? null,
      garmentType: initialGarment?.garmentType ?? null,
      stockId: initialStock?.id ?? null,
      quantity: initialChoice.quantity ?? 1,
    },
    resolver: createFormResolver(IssueForm),
  });

  const submission = useFormSubmit(form, async ({ workerId, stockId, quantity }) => {
    const stock = workwearStocks.get(stockId);
    if (!workerId || !stock) {
      return form.setError('stockId', { message: 'workwear:errors.chooseSize' });
    }
    const reservedQuantity = reservations.find((line) => line.stockId === stock.id)?.quantity ?? 0;
    const availableQuantity = Math.max(0, stock.quantity - reservedQuantity);
    if (quantity > availableQuantity) {
      const message = getRefusalMessage(t, { code: 'insufficientStock', availableQuantity });
      return form.setError('quantity', { message });
    }
    await save({ workerId, stockId: stock.id, quantity });
  });

  return { form, submission };
}
