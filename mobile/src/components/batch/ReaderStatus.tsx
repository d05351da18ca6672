import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text, useAnnouncement } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { TagScanner } from '@/hooks/scan/useTagScanner';

function getReaderState({ status, isScanning }: TagScanner) {
  if (status === 'disabled' || status === 'unsupported') return status;
  if (!isScanning) return 'idle';
  return status === 'readFailed' || status === 'randomUid' ? 'readFailed' : 'scanning';
}

/** One line that says whether the NFC reader is listening, with the action that makes it listen. */
export function ReaderStatus({
  scanner,
  onRestart,
}: {
  scanner: TagScanner;
  onRestart: () => void;
}) {
  const { t } = useTranslation('batch');
  const { nfcReader } = useDeviceAdapters();
  const state = getReaderState(scanner);
  const color = state === 'readFailed' || state === 'disabled' ? 'warning' : 'primary';
  // The reader also stops and starts around each checklist, which needs no announcement.
  useAnnouncement(color === 'warning' && t(`reader.${state}`));
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={state === 'unsupported' ? 'search-outline' : 'nfc'} color={color} />
      <Text variant="secondaryStrong" color={color} className="flex-1">
        {t(`reader.${state}`)}
      </Text>
      {state === 'idle' && <Button size="small" label={t('reader.start')} onPress={onRestart} />}
      {state === 'disabled' && (
        <Button
          size="small"
          label={t('reader.turnOn')}
          onPress={() => void nfcReader.openSettings()}
        />
      )}
    </View>
  );
}
