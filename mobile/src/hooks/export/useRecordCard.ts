import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import {
  useCompany,
  useCompanyRecords,
  useEvents,
  useFiles,
  useInspectionLoader,
  useSyncStatus,
} from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useTemporaryPath } from '@/hooks/files/useTemporaryPath';
import { useShowPdf } from '@/hooks/pdf/useShowPdf';
import { useFormats } from '@/i18n/useFormats';
import { useLanguage } from '@/i18n/useLanguage';
import { renderRecordCard } from '@/lib/export/recordCard';
import {
  hasEveryInspection,
  selectCardEvents,
  type RecordCardEntry,
} from '@/lib/export/recordCardEntries';

/** Reads every page of the item's history. */
function useCardEvents(item: Item) {
  const { isOffline } = useSyncStatus();
  const history = useEvents({ targetId: item.id });
  const shouldLoadMore = history.hasMore && !history.isFetching && !history.error;
  const loadMore = useEffectEvent(history.loadMore);
  useEffect(() => {
    if (shouldLoadMore) loadMore();
  }, [shouldLoadMore, history.events]);

  const events = selectCardEvents(history.events);
  const isCurrent = history.hasServerEvents && !history.error && !isOffline;
  return {
    events,
    isLoading: !isOffline && (history.isFetching || shouldLoadMore),
    hasAllEvents: isCurrent && !history.hasMore && hasEveryInspection(item, events),
    retry: history.retry,
  };
}

/** The card is printed anew each time and never uploaded, because the item keeps changing. */
export function useRecordCard(item: Item) {
  const { t } = useTranslation('export');
  const language = useLanguage();
  const { fileStore, pdfPrinter, sharing } = useDeviceAdapters();
  const { fetchFile } = useFiles();
  const company = useCompany();
  const records = useCompanyRecords();
  const formats = useFormats();
  const window = useStatusWindow();
  const loadInspection = useInspectionLoader();
  const createTemporaryPath = useTemporaryPath();
  const showPdf = useShowPdf();
  const history = useCardEvents(item);
  const name = t('card.fileName', { label: `${item.serial} ${item.model}` });

  async function loadSignature(fileRef: string): Promise<string> {
    const { path, mimeType } = await fetchFile(fileRef);
    return `data:${mimeType};base64,${await fileStore.readBase64(path)}`;
  }

  async function loadEntry(event: RecordCardEntry['event']): Promise<RecordCardEntry> {
    const detail = event.inspection && (await loadInspection(event.inspection.id));
    if (!detail) return { event };
    const { inspection } = detail;
    // The card says which signatures it lacks.
    const signatureDataUri = await loadSignature(inspection.signatureRef).catch(() => undefined);
    return { event, inspection, signatureDataUri };
  }

  async function printCard(): Promise<string> {
    const markup = renderRecordCard({
      language,
      formats,
      company,
      records,
      window,
      item,
      entries: await Promise.all(history.events.map(loadEntry)),
      hasAllEvents: history.hasAllEvents,
    });
    const path = createTemporaryPath('pdf');
    await fileStore.importFile((await pdfPrinter.printToPdf(markup)).uri, path);
    return path;
  }

  return {
    history,
    openCard: async () => showPdf(await printCard(), name),
    shareCard: async () =>
      sharing.shareFile({
        path: await printCard(),
        mimeType: 'application/pdf',
        displayName: `${name}.pdf`,
      }),
  };
}
