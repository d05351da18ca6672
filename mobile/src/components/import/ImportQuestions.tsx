import { useTranslation } from 'react-i18next';

import type { ImportField, ImportOptions, ImportPreview } from '@/api/types';
import { Card, Notice, Row, RowGroup, Text } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { listFieldsWithoutColumn } from '@/lib/import/importOptions';

export interface ImportOptionsProps {
  preview: ImportPreview;
  options: ImportOptions;
  /** True while a change is on its way to the server. */
  disabled: boolean;
  onChange: (options: ImportOptions) => void;
}

interface QuestionProps {
  title: string;
  message: string;
  disabled: boolean;
  answers: { title: string; subtitle: string; onPress: () => void }[];
}

function Question({ title, message, disabled, answers }: QuestionProps) {
  return (
    <Card outline="selected">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text variant="secondary">{message}</Text>
      <RowGroup>
        {answers.map((answer) => (
          <Row key={answer.subtitle} {...answer} disabled={disabled} />
        ))}
      </RowGroup>
    </Card>
  );
}

/** What the file leaves open. No answer is preselected: a wrong one changes dates or names. */
export function ImportQuestions({ preview, options, disabled, onChange }: ImportOptionsProps) {
  const { t } = useTranslation('transfer');
  const { formatDate } = useFormats();
  const { encoding, dateOrder, ambiguousFields } = preview.questions;
  const missingFields = listFieldsWithoutColumn(preview);
  const joinFieldNames = (fields: ImportField[]) =>
    fields.map((field) => t(`import.fields.${field}`)).join(', ');

  return (
    <>
      {encoding && (
        <Question
          title={t('import.encoding.question')}
          message={t('import.encoding.message', { line: encoding.line })}
          disabled={disabled}
          answers={(
            [
              ['windows-1252', encoding.western],
              ['windows-1250', encoding.centralEuropean],
            ] as const
          ).map(([value, text]) => ({
            title: text,
            subtitle: t(`import.encoding.${value}`),
            onPress: () => onChange({ ...options, encoding: value }),
          }))}
        />
      )}
      {dateOrder && (
        <Question
          title={t('import.dateOrder.question', { value: dateOrder.value })}
          message={t('import.dateOrder.message', {
            line: dateOrder.line,
            header: dateOrder.header,
          })}
          disabled={disabled}
          answers={(['dayFirst', 'monthFirst'] as const).map((value) => ({
            title: formatDate(dateOrder[`${value}On`], 'long'),
            subtitle: t(`import.dateOrder.${value}`),
            onPress: () => onChange({ ...options, dateOrder: value }),
          }))}
        />
      )}
      {missingFields.length > 0 && (
        <Notice
          tone="warning"
          title={t('import.columns.missingTitle', { fields: joinFieldNames(missingFields) })}
          message={t('import.columns.missingMessage')}
        />
      )}
      {ambiguousFields.length > 0 && (
        <Notice
          tone="warning"
          title={t('import.columns.ambiguousTitle', { fields: joinFieldNames(ambiguousFields) })}
          message={t('import.columns.ambiguousMessage')}
        />
      )}
    </>
  );
}
