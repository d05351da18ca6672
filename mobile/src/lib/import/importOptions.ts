import type { ImportField, ImportOptions, ImportPreview } from '@/api/types';

/** Gives the column to `field`, or with null to no field. The field that had the column loses it. */
export function mapColumn(
  options: ImportOptions,
  preview: Pick<ImportPreview, 'columns'>,
  columnIndex: number,
  field: ImportField | null,
): ImportOptions {
  const columnMapping = { ...options.columnMapping };
  const previousField = preview.columns[columnIndex]?.field;
  if (previousField) columnMapping[previousField] = null;
  if (field) columnMapping[field] = columnIndex;
  return { ...options, columnMapping };
}

/** Drops the answers that were about another sheet's columns. */
export function selectSheet(options: ImportOptions, sheetName: string): ImportOptions {
  const { columnMapping: _columnMapping, dateOrder: _dateOrder, ...keptOptions } = options;
  return { ...keptOptions, sheetName };
}

/** The required fields that can take one value for the whole file. */
const DEFAULTED_FIELDS = ['unit', 'category'] as const;

/** The required fields that only a column can fill. */
export function listFieldsWithoutColumn({
  questions,
}: Pick<ImportPreview, 'questions'>): ImportField[] {
  return questions.missingFields.filter(
    (field) => !DEFAULTED_FIELDS.some((name) => name === field),
  );
}

/** The headers of the columns whose values the import leaves out. */
export function listIgnoredHeaders({ columns }: ImportPreview): string[] {
  return columns
    .filter(({ field, sample }) => !field && sample)
    .map(({ header, sample }) => header || sample);
}

/** Whether nothing in the file can put an item out of service. */
export function lacksResultColumn({ fields, columns }: ImportPreview): boolean {
  return (
    fields.includes('result') &&
    !columns.some(({ field }) => field === 'result' || field === 'status')
  );
}

/** The first unanswered question in the order of the screen, or undefined when there is none. */
export function getNextQuestion({ questions }: Pick<ImportPreview, 'questions'>) {
  const { encoding, dateOrder, missingFields, ambiguousFields } = questions;
  if (encoding) return 'encoding';
  if (dateOrder) return 'dateOrder';
  if (ambiguousFields.length > 0 || listFieldsWithoutColumn({ questions }).length > 0)
    return 'columns';
  return DEFAULTED_FIELDS.find((field) => missingFields.includes(field));
}
