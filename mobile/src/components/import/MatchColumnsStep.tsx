import { useTranslation } from 'react-i18next';

import type { ImportOptions } from '@/api/types';
import { ActionBar, Button, Header, Screen } from '@/components/ui';
import type { UploadedSpreadsheet } from '@/hooks/import/useImportPreview';
import { useFormats } from '@/i18n/useFormats';
import { getNextQuestion } from '@/lib/import/importOptions';
import { useAndroidBack } from '@/navigation/useAndroidBack';

import { ColumnList } from './ColumnList';
import { FileSettings } from './FileSettings';
import { ImportQuestions } from './ImportQuestions';

interface MatchColumnsStepProps {
  upload: UploadedSpreadsheet;
  isLoading: boolean;
  errorMessage: string | null;
  onChangeOptions: (options: ImportOptions) => void;
  onContinue: () => void;
  onBack: () => void;
}

export function MatchColumnsStep(props: MatchColumnsStepProps) {
  const { upload, isLoading, errorMessage, onChangeOptions, onContinue, onBack } = props;
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormats();
  useAndroidBack(onBack);
  const { preview, options, fileName } = upload;
  const optionsProps = { preview, options, disabled: isLoading, onChange: onChangeOptions };
  const nextQuestion = getNextQuestion(preview);
  const caption = nextQuestion
    ? t(`import.columns.next.${nextQuestion}`)
    : t('import.columns.rowCount', {
        count: preview.rowCount,
        number: formatNumber(preview.rowCount),
      });

  return (
    <Screen
      header={<Header label={fileName} title={t('import.columns.title')} onLeadingPress={onBack} />}
      footer={
        <ActionBar caption={caption} errorMessage={errorMessage}>
          <Button
            label={t('import.columns.action')}
            icon="arrow-forward"
            isLoading={isLoading}
            disabled={!preview.isReady}
            onPress={onContinue}
          />
        </ActionBar>
      }
    >
      <ImportQuestions {...optionsProps} />
      <FileSettings {...optionsProps} />
      <ColumnList {...optionsProps} />
    </Screen>
  );
}
