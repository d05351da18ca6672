import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { TagScanner, TagScannerStatus } from '@/hooks/scan/useTagScanner';

import { RESULT_PULSE_SIZE, ScanMessage } from './ScanMessage';

/** Leaves a short window room for the instructions and the last scanned record. */
const MAX_PULSE_HEIGHT_FRACTION = 0.33;

const APPEARANCES: Record<TagScannerStatus, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'nfc', tone: 'success' },
  tag: { icon: 'checkmark', tone: 'success' },
  cancelled: { icon: 'nfc', tone: 'neutral' },
  timeout: { icon: 'time-outline', tone: 'warning' },
  busy: { icon: 'hourglass-outline', tone: 'warning' },
  readFailed: { icon: 'alert', tone: 'danger' },
  randomUid: { icon: 'card-outline', tone: 'danger' },
  disabled: { icon: 'power', tone: 'warning' },
  unsupported: { icon: 'phone-portrait-outline', tone: 'neutral' },
};

interface NfcPanelProps {
  scanner: TagScanner;
  /** Replace the default instructions while the reader waits for a tag. */
  title?: string;
  message?: string;
  size?: number;
  /** Offers the serial search when the reader has stopped. */
  onSearch?: () => void;
}

/** Shows what the NFC reader is doing, and how to go on when it has stopped. */
export function NfcPanel({ scanner, title, message, size = 300, onSearch }: NfcPanelProps) {
  const maximumSize = useWindowDimensions().height * MAX_PULSE_HEIGHT_FRACTION;
  const { t } = useTranslation(['scan', 'common']);
  const { nfcReader } = useDeviceAdapters();
  const { isScanning, restart } = scanner;
  const status = isScanning && scanner.status === 'tag' ? 'waiting' : scanner.status;
  const isWaiting = status === 'waiting';
  const isStopped = !isScanning && !isWaiting;
  const canRestart = isStopped && status !== 'disabled' && status !== 'unsupported';
  return (
    <ScanMessage
      {...APPEARANCES[status]}
      isActive={isScanning}
      size={Math.min(size, isStopped ? RESULT_PULSE_SIZE : maximumSize)}
      title={(isWaiting && title) || t(`nfc.${status}.title`)}
      message={(isWaiting && message) || t(`nfc.${status}.message`)}
    >
      {canRestart && <Button label={t('scanAgain')} icon="nfc" onPress={restart} />}
      {status === 'disabled' && (
        <Button
          label={t('common:actions.openSettings')}
          icon="settings-outline"
          onPress={() => void nfcReader.openSettings()}
        />
      )}
      {isStopped && onSearch && (
        <Button variant="secondary" label={t('searchBySerial')} onPress={onSearch} />
      )}
    </ScanMessage>
  );
}
