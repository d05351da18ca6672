import { useTranslation } from 'react-i18next';

import { CameraSheet } from '@/components/photo/CameraSheet';
import { PhotoSourceSheet, type PhotoSource } from '@/components/photo/PhotoSourceSheet';
import { showDialog, useOverlayStore } from '@/components/ui/overlay/overlay.store';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { TemporaryFile } from '@/device/types';
import { useFiles } from '@/hooks/data';

import { useFailureDialog } from './useFailureDialog';

/**
 * Returns a function that gets a photo from the camera or the gallery and resolves with its `fileRef`,
 * or with null when there is none. It explains a denied permission or a failure, and never rejects.
 */
export function useAddPhoto() {
  const { t } = useTranslation('items');
  const { camera, imagePicker } = useDeviceAdapters();
  const { importPhoto } = useFiles();
  const overlayStore = useOverlayStore();
  const showFailure = useFailureDialog();

  async function getPhoto(isCameraDenied: boolean): Promise<TemporaryFile | null> {
    const source = await showDialog<PhotoSource | null>(overlayStore, null, (close) => (
      <PhotoSourceSheet isCameraDenied={isCameraDenied} onClose={close} />
    ));
    if (source === null) return null;
    if (source === 'gallery') return imagePicker.pickImage();
    if ((await camera.requestPermission()) !== 'granted') return getPhoto(true);
    return showDialog<TemporaryFile | null>(overlayStore, null, (close) => (
      <CameraSheet onClose={close} />
    ));
  }

  return async function addPhoto(): Promise<string | null> {
    try {
      const photo = await getPhoto((await camera.getPermission()) === 'blocked');
      return photo && (await importPhoto(photo)).fileRef;
    } catch (error) {
      await showFailure(t('photo.addFailed'), error);
      return null;
    }
  };
}
