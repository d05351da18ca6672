import { useTranslation } from 'react-i18next';

import { SheetModal } from '@/components/ui/overlay/SheetModal';
import { useTagScanner } from '@/hooks/scan/useTagScanner';

import { NfcPanel } from './NfcPanel';

interface ReadTagSheetProps {
  /** Names the record that will get the tag. */
  label: string | undefined;
  /** Receives null when no tag was read. */
  onClose: (tagUid: string | null) => void;
}

export function ReadTagSheet({ label, onClose }: ReadTagSheetProps) {
  const { t } = useTranslation('scan');
  const scanner = useTagScanner({ isActive: true, onTag: onClose });
  return (
    <SheetModal label={label} title={t('bind.action')} onClose={() => onClose(null)}>
      <NfcPanel scanner={scanner} size={220} message={t('bind.instructions')} />
    </SheetModal>
  );
}
