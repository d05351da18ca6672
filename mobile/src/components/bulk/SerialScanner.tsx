import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BarcodePanel } from '@/components/scan/BarcodePanel';
import { Notice } from '@/components/ui';
import type { Barcode } from '@/device/types';
import type { BulkRegistration } from '@/hooks/bulk/useBulkRegistration';
import { useScanFeedback } from '@/hooks/scan/useScanFeedback';
import { MAX_SERIAL_COUNT } from '@/lib/bulk/serialList';
import { parseEquipmentCode } from '@/lib/scan/equipmentCode';
import { compactSerial } from '@/lib/serial';

/** Adds the serial of each code that the camera sees. */
export function SerialScanner({ registration }: { registration: BulkRegistration }) {
  const { t } = useTranslation(['bulk', 'scan']);
  const isFocused = useIsFocused();
  const { serialInput, modelItems, updateSerialInput } = registration;
  const { feedback, showFeedback } = useScanFeedback();

  function addBarcode(barcode: Barcode) {
    const code = parseEquipmentCode(barcode);
    if (!code) return showFeedback('danger', t('scan:code.unreadable.message'));
    const { serial } = code;
    if (!serial) return showFeedback('warning', t('serials.scan.batchOnly'));

    const hasSerial = (other: { serial: string }) =>
      compactSerial(other.serial) === compactSerial(serial);
    if (modelItems.some(hasSerial))
      return showFeedback('warning', t('serials.scan.registered', { serial }));
    if (serialInput.scannedCodes.some(hasSerial))
      return showFeedback('neutral', t('serials.scan.repeated', { serial }));
    if (serialInput.scannedCodes.length >= MAX_SERIAL_COUNT)
      return showFeedback('danger', t('serials.errors.tooMany'));

    updateSerialInput(({ scannedCodes }) => ({
      scannedCodes: [...scannedCodes, { ...code, serial }],
    }));
    return showFeedback('success', t('serials.scan.added', { serial }));
  }

  return (
    <>
      {isFocused && <BarcodePanel isCompact onBarcode={addBarcode} />}
      <Notice {...(feedback ?? { message: t('serials.scan.hint') })} />
    </>
  );
}
