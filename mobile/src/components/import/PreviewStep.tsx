import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportRow, ImportRowError } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { ActionBar, Button, FilterChips, Header, List, Screen } from '@/components/ui';
import type { UploadedSpreadsheet } from '@/hooks/import/useImportPreview';
import { useFormats } from '@/i18n/useFormats';
import { useAndroidBack } from '@/navigation/useAndroidBack';

import { ErrorRow, RecordRow } from './PreviewRows';
import { OmittedCount, PreviewSummary } from './PreviewSummary';
import { FailedRowsDownload } from './WorkbookRow';

const FILTERS = ['failedCount', 'newCount', 'existingCount'] as const;

interface PreviewStepProps {
  upload: UploadedSpreadsheet;
  onConfirm: () => Promise<void>;
  onBack: () => void;
}

export function PreviewStep({ upload, onConfirm, onBack }: PreviewStepProps) {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormats();
  useAndroidBack(onBack);
  const { runAction, isRunning, errorMessage } = useAction();
  const { kind, fileName, preview } = upload;
  const { counts } = preview;
  const filters = FILTERS.filter((key) => counts[key] > 0);
  const [filter, setFilter] = useState(filters[0] ?? 'newCount');
  const rows = {
    failedCount: preview.errors,
    newCount: preview.newRows,
    existingCount: preview.existingRows,
  }[filter];

  return (
    <Screen
      layout="list"
      header={<Header label={fileName} title={t('import.preview.title')} onLeadingPress={onBack} />}
      footer={
        <ActionBar
          caption={counts.failedCount > 0 ? t('import.preview.skipsErrors') : undefined}
          errorMessage={errorMessage}
        >
          <Button
            label={
              counts.newCount > 0
                ? t('import.preview.action', {
                    count: counts.newCount,
                    number: formatNumber(counts.newCount),
                  })
                : t('import.preview.nothingNew')
            }
            icon="checkmark"
            isLoading={isRunning}
            disabled={counts.newCount === 0}
            onPress={() => runAction(onConfirm)}
          />
        </ActionBar>
      }
    >
      <List<ImportRow | ImportRowError>
        items={rows}
        getKey={({ line }) => String(line)}
        renderItem={(row) => ('code' in row ? <ErrorRow error={row} /> : <RecordRow row={row} />)}
        header={
          <View className="gap-3">
            <PreviewSummary kind={kind} preview={preview} />
            {counts.failedCount > 0 && <FailedRowsDownload importId={preview.id} />}
            <FilterChips
              accessibilityLabel={t('import.preview.filterLabel')}
              options={filters.map((value) => ({
                value,
                label: t(`import.counts.${value}`),
                count: counts[value],
              }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        footer={<OmittedCount count={counts[filter] - rows.length} />}
        emptyState={null}
      />
    </Screen>
  );
}
