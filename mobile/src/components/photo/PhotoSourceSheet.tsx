import { useTranslation } from 'react-i18next';

import { Notice, Row, RowGroup } from '@/components/ui';
import { SheetModal } from '@/components/ui/overlay/SheetModal';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

export type PhotoSource = 'camera' | 'gallery';

interface PhotoSourceSheetProps {
  isCameraDenied: boolean;
  onClose: (source: PhotoSource | null) => void;
}

export function PhotoSourceSheet({ isCameraDenied, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation(['items', 'common']);
  const { appSettings } = useDeviceAdapters();

  function openSettings() {
    onClose(null);
    void appSettings.open();
  }

  return (
    <SheetModal title={t('photo.add')} onClose={() => onClose(null)}>
      {isCameraDenied && (
        <Notice
          tone="warning"
          title={t('photo.deniedTitle')}
          message={t('photo.deniedMessage')}
          action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
        />
      )}
      <RowGroup>
        {!isCameraDenied && (
          <Row icon="camera-outline" title={t('photo.camera')} onPress={() => onClose('camera')} />
        )}
        <Row icon="images-outline" title={t('photo.gallery')} onPress={() => onClose('gallery')} />
      </RowGroup>
    </SheetModal>
  );
}
