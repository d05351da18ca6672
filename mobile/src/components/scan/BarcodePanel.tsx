import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, IconButton, SurfaceContext, Text } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { Barcode } from '@/device/types';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';

import { RESULT_PULSE_SIZE, ScanMessage } from './ScanMessage';

const FRAME_CORNERS = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

function AimingFrame() {
  return (
    <View aria-hidden className="flex-1 items-center justify-center">
      <View className="h-full max-h-48 w-48">
        {FRAME_CORNERS.map((corner) => (
          <View key={corner} className={`absolute h-11 w-11 border-surface ${corner}`} />
        ))}
      </View>
    </View>
  );
}

interface CameraProblemProps {
  problem: 'denied' | 'failed';
  actionLabel: string;
  onAction: () => void;
}

function CameraProblem({ problem, actionLabel, onAction }: CameraProblemProps) {
  const { t } = useTranslation('scan');
  return (
    <ScrollView contentContainerClassName="grow">
      <ScanMessage
        isActive={false}
        icon="camera-outline"
        tone="warning"
        size={RESULT_PULSE_SIZE}
        title={t(`camera.${problem}.title`)}
        message={t(`camera.${problem}.message`)}
      >
        <Button label={actionLabel} icon="arrow-forward" onPress={onAction} />
      </ScanMessage>
    </ScrollView>
  );
}

interface BarcodePanelProps {
  onBarcode: (barcode: Barcode) => void;
  /** Leaves out the hint, which would cover the preview of a panel that shares its screen. */
  isCompact?: boolean;
}

/** A code reader that fills the remaining height. Mount it only while its screen has focus. */
export function BarcodePanel({ onBarcode, isCompact = false }: BarcodePanelProps) {
  const { t } = useTranslation(['scan', 'items', 'common']);
  const { camera, appSettings } = useDeviceAdapters();
  const { status, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (status === 'blocked' || status === 'requestable') {
    const isBlocked = status === 'blocked';
    return (
      <CameraProblem
        problem="denied"
        actionLabel={t(isBlocked ? 'common:actions.openSettings' : 'camera.allow')}
        onAction={() => void (isBlocked ? appSettings.open() : requestPermission())}
      />
    );
  }
  if (hasFailed) {
    const actionLabel = t('common:actions.retry');
    return (
      <CameraProblem
        problem="failed"
        actionLabel={actionLabel}
        onAction={() => setHasFailed(false)}
      />
    );
  }
  const torchButton = (
    <IconButton
      variant={isTorchOn ? 'primary' : 'secondary'}
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      accessibilityLabel={t(isTorchOn ? 'items:photo.torchOff' : 'items:photo.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <SurfaceContext value="inverse">
      <View className="flex-1 overflow-hidden rounded-sheet bg-surfaceInverseRaised">
        {status === 'granted' && (
          <camera.BarcodePreview
            isTorchOn={isTorchOn}
            onBarcode={onBarcode}
            onError={() => setHasFailed(true)}
          />
        )}
        <View className="flex-1 gap-3 p-3">
          <AimingFrame />
          {isCompact ? (
            <View className="absolute bottom-3 right-3 rounded-control bg-surfaceInverse">
              {torchButton}
            </View>
          ) : (
            <View className="flex-row items-center gap-3 rounded-card bg-surfaceInverse p-3 pl-4">
              <View className="flex-1">
                <Text variant="secondaryStrong">{t('camera.title')}</Text>
                <Text variant="caption">{t('camera.message')}</Text>
              </View>
              {torchButton}
            </View>
          )}
        </View>
      </View>
    </SurfaceContext>
  );
}
