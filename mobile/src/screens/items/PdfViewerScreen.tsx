import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Header, IconButton, Screen } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import type { RootScreenProps } from '@/navigation/types';

export function PdfViewerScreen({ route }: RootScreenProps<'PdfViewer'>) {
  const { path, name } = route.params;
  const { t } = useTranslation(['items', 'common']);
  const { pdfViewer, sharing } = useDeviceAdapters();
  const showFailure = useFailureDialog();
  const [hasFailed, setHasFailed] = useState(false);

  function shareFile() {
    sharing
      .shareFile({ path, mimeType: 'application/pdf', displayName: `${name}.pdf` })
      .catch((error: unknown) => showFailure(t('documents.shareFailed'), error));
  }

  return (
    <Screen
      layout="list"
      header={
        <Header
          label={t('documents.pdf')}
          title={name}
          actions={
            <IconButton
              icon="share-outline"
              accessibilityLabel={t('common:actions.share')}
              onPress={shareFile}
            />
          }
        />
      }
    >
      {pdfViewer.kind === 'embedded' && !hasFailed ? (
        <pdfViewer.View path={path} onError={() => setHasFailed(true)} />
      ) : (
        <View className="flex-1 px-gutter">
          <EmptyState
            icon="document-text-outline"
            title={t('documents.openFailed')}
            message={t('documents.openElsewhere')}
            action={{
              label: t('documents.shareToOpen'),
              icon: 'share-outline',
              onPress: shareFile,
            }}
          />
        </View>
      )}
    </Screen>
  );
}
