import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { ActionBar, Button } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useOpenPdf } from '@/hooks/equipment/useOpenPdf';
import { useGeneratedPdf, type GeneratedPdf } from '@/hooks/pdf/useGeneratedPdf';

interface PdfActionsProps {
  pdf: GeneratedPdf;
  /** The file name, without an extension. */
  name: string;
  openLabel: string;
  /** Prints the PDF on mount, without asking the server for its copy. */
  isJustSigned?: boolean;
}

/** The action bar of a signed record. After a failure, either button tries again. */
export function PdfActions({ pdf, name, openLabel, isJustSigned = false }: PdfActionsProps) {
  const { t } = useTranslation(['inspection', 'common']);
  const { sharing } = useDeviceAdapters();
  const providePdf = useGeneratedPdf();
  const openPdf = useOpenPdf();
  const { runAction, isRunning, errorMessage } = useAction();

  const preparePdf = useEffectEvent(() =>
    runAction(() => providePdf({ ...pdf, isJustSigned: true })),
  );
  useEffect(() => {
    if (isJustSigned) void preparePdf();
  }, [isJustSigned]);

  async function openDocument(): Promise<void> {
    const { fileRef } = await providePdf(pdf);
    await openPdf({ fileRef, name });
  }

  async function shareDocument(): Promise<void> {
    const { path, mimeType } = await providePdf(pdf);
    await sharing.shareFile({ path, mimeType, displayName: `${name}.pdf` });
  }

  return (
    <ActionBar
      errorMessage={errorMessage && `${t('pdf.failed')}. ${errorMessage}`}
      secondary={
        <Button
          variant="secondary"
          label={t('common:actions.share')}
          disabled={isRunning}
          onPress={() => runAction(shareDocument)}
        />
      }
    >
      <Button
        label={openLabel}
        icon="document-text-outline"
        isLoading={isRunning}
        onPress={() => runAction(openDocument)}
      />
    </ActionBar>
  );
}
