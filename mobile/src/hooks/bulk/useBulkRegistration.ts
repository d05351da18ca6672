import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useIntervalRule } from '@/hooks/compliance/useIntervalRule';
import { useCompanyRecords, useEnqueue, useToday } from '@/hooks/data';
import { useSuggestedExpiry } from '@/hooks/items/useSuggestedExpiry';
import { buildBulkPreview } from '@/lib/bulk/bulkPreview';
import { createProductResolver } from '@/lib/bulk/productForm';
import { EMPTY_SERIAL_INPUT, listSerialCodes, type SerialInput } from '@/lib/bulk/serialInput';
import type { ItemForm } from '@/lib/items/itemForm';
import { findItemsByModel } from '@/lib/lookups';
import type { MutationInput } from '@/sync/enqueue';

export const BULK_STEPS = ['product', 'serials', 'review'] as const;
type BulkStep = (typeof BULK_STEPS)[number];

export type BulkRegistration = ReturnType<typeof useBulkRegistration>;

export function useBulkRegistration(defaultValues: ItemForm, onSaved: (itemIds: string[]) => void) {
  const { t } = useTranslation('bulk');
  const { uuidGenerator } = useDeviceAdapters();
  const records = useCompanyRecords();
  const today = useToday();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const { confirmInterval } = useIntervalRule();
  const { runAction, isRunning, errorMessage } = useAction();
  const form = useForm({ defaultValues, resolver: createProductResolver(today) });
  const [step, setStep] = useState<BulkStep>('product');
  // The form's values as they last passed validation.
  const [product, setProduct] = useState<ItemForm | null>(null);
  const [serialInput, setSerialInput] = useState(EMPTY_SERIAL_INPUT);
  const [usesOwnDates, setUsesOwnDates] = useState(true);
  // Keeps the new items from showing as clashes between their save and the next screen.
  const [recordsAtSave, setRecordsAtSave] = useState<typeof records | null>(null);
  const releaseGuard = useDiscardGuard(form.formState.isDirty || product !== null);
  useSuggestedExpiry(form);

  const previewRecords = recordsAtSave ?? records;
  const modelItems = useMemo(
    () => (product ? findItemsByModel(previewRecords, product) : []),
    [previewRecords, product],
  );
  const serials = useMemo(
    () => listSerialCodes(serialInput, modelItems),
    [serialInput, modelItems],
  );
  const preview = useMemo(() => {
    if (!product || 'error' in serials) return undefined;
    return buildBulkPreview({
      form: product,
      codes: serials.codes,
      modelItems,
      usesOwnDates,
      today,
    });
  }, [product, serials, modelItems, usesOwnDates, today]);

  async function saveItems() {
    const mutations = (preview?.newRows ?? []).map(({ payload }): MutationInput => ({
      type: 'item.create',
      recordId: uuidGenerator.createUuid(),
      payload,
    }));
    setRecordsAtSave(records);
    try {
      await enqueue(mutations);
    } catch (error) {
      setRecordsAtSave(null);
      throw error;
    }
    releaseGuard();
    showToast(t('review.saved', { count: mutations.length }));
    onSaved(mutations.map(({ recordId }) => recordId));
  }

  return {
    step,
    setStep,
    form,
    product,
    submitProduct: form.handleSubmit(async (values) => {
      if (!(await confirmInterval(values, product ?? undefined))) return;
      setProduct(values);
      setStep('serials');
    }),
    modelItems,
    serialInput,
    /** A function of the latest input, since a camera can report several codes before a render. */
    updateSerialInput: (getChanges: (input: SerialInput) => Partial<SerialInput>) =>
      setSerialInput((input) => ({ ...input, ...getChanges(input) })),
    serialError: 'error' in serials ? serials.error : undefined,
    preview,
    usesOwnDates,
    setUsesOwnDates,
    save: () => runAction(saveItems),
    isSaving: isRunning,
    errorMessage,
  };
}
