import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@/components/feedback/useAction';
import { ActionBar, Button, IconButton } from '@/components/ui';
import { SheetModal } from '@/components/ui/overlay/SheetModal';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { PhotoPreviewHandle, TemporaryFile } from '@/device/types';

/** Mount it only with the camera permission. `onClose` receives null when no photo was taken. */
export function CameraSheet({ onClose }: { onClose: (photo: TemporaryFile | null) => void }) {
  const { t } = useTranslation('items');
  const { camera } = useDeviceAdapters();
  const previewRef = useRef<PhotoPreviewHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { runAction, isRunning, errorMessage } = useAction();

  async function takePhoto() {
    if (previewRef.current) onClose(await previewRef.current.takePhoto());
  }

  return (
    <SheetModal
      title={t('photo.camera')}
      layout="list"
      onClose={() => onClose(null)}
      footer={
        <ActionBar errorMessage={cameraState === 'failed' ? t('photo.cameraFailed') : errorMessage}>
          <Button
            label={t('photo.capture')}
            icon="camera"
            disabled={cameraState !== 'ready'}
            isLoading={isRunning}
            onPress={() => runAction(takePhoto)}
          />
        </ActionBar>
      }
    >
      <View className="mx-gutter mb-3 flex-1 items-end overflow-hidden rounded-card bg-surfaceInverse">
        <camera.PhotoPreview
          ref={previewRef}
          isTorchOn={isTorchOn}
          onReady={() => setCameraState('ready')}
          onError={() => setCameraState('failed')}
        />
        <View className="p-3">
          <IconButton
            variant="primary"
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            accessibilityLabel={t(isTorchOn ? 'photo.torchOff' : 'photo.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </SheetModal>
  );
}
