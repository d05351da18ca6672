import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, Sheet } from '@/components/ui';
import type { Barcode } from '@/device/types';
import { useScanFeedback } from '@/hooks/scan/useScanFeedback';
import type { ItemForm } from '@/lib/items/itemForm';
import { parseEquipmentCode } from '@/lib/scan/equipmentCode';

import { BarcodePanel } from './BarcodePanel';

/** The expiry date comes first, so that one from the service life does not replace it. */
const CODE_FIELDS = ['serial', 'batchNumber', 'expiresOn', 'manufacturedOn'] as const;

/** Fills in the item form from the code on the product's label. */
export function ScanLabelButton({ form }: { form: UseFormReturn<ItemForm> }) {
  const { t } = useTranslation('scan');
  const { feedback, showFeedback, clearFeedback } = useScanFeedback();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet() {
    setIsOpen(false);
    clearFeedback();
  }

  function applyBarcode(barcode: Barcode) {
    const code = parseEquipmentCode(barcode);
    if (!code) return void showFeedback('danger', t('code.unreadable.message'));
    for (const name of CODE_FIELDS) {
      const value = code[name];
      if (value) form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
    closeSheet();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('scanLabel')}
        icon="scan-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        layout="list"
        title={t('title.camera')}
        header={feedback && <Notice {...feedback} />}
        onClose={closeSheet}
      >
        <View className="flex-1 px-gutter pb-4">
          <BarcodePanel onBarcode={applyBarcode} />
        </View>
      </Sheet>
    </>
  );
}
