import type { TFunction } from 'i18next';

import type { AttachedDocument, ChecklistPoint, Mutation, VersionedRecord } from '@/api/types';
import type { Formats } from '@/i18n/formats';
import { getPointText } from '@/lib/checklists';
import type { CompanyRecords } from '@/lib/companyRecords';
import { formatFieldValue, type HistoryTranslator } from '@/lib/history/eventText';
import { getItemLabel } from '@/lib/targets';
import { getGarmentLabel } from '@/lib/workwear';

import { pickChangedFields } from '../reducers/recordWrites';

/** What is needed to put a change into the user's words. */
export interface ChangeTextContext {
  t: TFunction<['sync', 'history']>;
  translateHistory: HistoryTranslator;
  translateCatalog: TFunction<'catalog'>;
  formats: Formats;
  /** Of the change's company. Empty once the membership has ended. */
  records: CompanyRecords;
}

export type FieldValues = Record<string, unknown>;

export interface FieldText {
  text: string;
  /** Set when the value is a photo. */
  photoRef?: string;
}

export interface ChangeField extends FieldText {
  name: string;
  label: string;
}

export interface ComparedField {
  name: string;
  label: string;
  mine: FieldText;
  theirs: FieldText;
  isDifferent: boolean;
}

/** By field, how the name of the record that it refers to is found. */
const REFERENCE_LOOKUPS: Record<
  string,
  (records: CompanyRecords, id: string) => string | undefined
> = {
  unitId: (records, id) => records.units.get(id)?.name,
  parentId: (records, id) => records.units.get(id)?.name,
  workerId: (records, id) => records.workers.get(id)?.fullName,
  itemId(records, id) {
    const item = records.items.get(id);
    return item && getItemLabel(item);
  },
  stockId(records, id) {
    const stock = records.workwearStocks.get(id);
    return stock && getGarmentLabel(stock);
  },
};

/** Empty for a field that means nothing to the user, such as an id or a signature's reference. */
export function getFieldLabel({ t }: ChangeTextContext, name: string): string {
  return t([`field.${name}`, `history:field.${name}`], { defaultValue: '' });
}

function formatList(
  { translateCatalog }: ChangeTextContext,
  entries: readonly (AttachedDocument | ChecklistPoint)[],
  category: unknown,
): string {
  return entries
    .map((entry) =>
      'name' in entry ? entry.name : getPointText(translateCatalog, String(category), entry),
    )
    .join('\n');
}

function formatScalar(context: ChangeTextContext, name: string, value: string): string {
  const { t, translateHistory, translateCatalog, formats, records } = context;
  const findName = REFERENCE_LOOKUPS[name];
  if (findName) return findName(records, value) ?? t('value.unknownRecord');
  if (name === 'doneOn') return formats.formatDateTime(value);
  if (name === 'verdict') return translateCatalog(`verdict.${value}`, { defaultValue: value });
  // Some reasons are free text, which must not be read as a key path.
  if (name === 'reason' && /^\w+$/.test(value))
    return t(`history:reason.${value}`, { defaultValue: value });
  if (name === 'manufacturedFrom' || name === 'manufacturedTo') return formats.formatDate(value);
  return formatFieldValue(translateHistory, formats, name, value);
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === undefined || (Array.isArray(value) && value.length === 0);
}

function formatField(context: ChangeTextContext, values: FieldValues, name: string): FieldText {
  const value = values[name];
  if (isEmptyValue(value)) return { text: context.t('value.empty') };
  if (Array.isArray(value)) return { text: formatList(context, value, values.category) };
  if (name === 'photoRef') return { text: context.t('field.photoRef'), photoRef: String(value) };
  return { text: formatScalar(context, name, String(value)) };
}

/** The payload's fields that the user can read. An empty one is listed only when an edit clears it. */
export function listChangeFields(context: ChangeTextContext, mutation: Mutation): ChangeField[] {
  const payload: FieldValues = { ...mutation.payload };
  const isUpdate = mutation.type.endsWith('.update');
  const category = context.records.checklists.get(mutation.recordId)?.category;
  return Object.keys(payload)
    .filter((name) => getFieldLabel(context, name) && (isUpdate || !isEmptyValue(payload[name])))
    .map((name) => ({
      name,
      label: getFieldLabel(context, name),
      ...formatField(context, { category, ...payload }, name),
    }));
}

/**
 * Both copies of a record in conflict, differing fields first. An edit sends only the fields that the
 * user changed, so every other field has the server's value whichever copy is kept.
 */
export function compareCopies(
  context: ChangeTextContext,
  mutation: Mutation,
  serverRecord: VersionedRecord,
): ComparedField[] {
  const theirs: FieldValues = { ...serverRecord };
  const edits: FieldValues = { ...mutation.payload };
  const differences = pickChangedFields(theirs, edits);
  const fields = Object.keys(theirs)
    .filter((name) => getFieldLabel(context, name))
    .filter((name) => name in edits || !isEmptyValue(theirs[name]))
    .map((name) => ({
      name,
      label: getFieldLabel(context, name),
      mine: formatField(context, { ...theirs, ...edits }, name),
      theirs: formatField(context, theirs, name),
      isDifferent: name in differences,
    }));
  return [
    ...fields.filter((field) => field.isDifferent),
    ...fields.filter((field) => !field.isDifferent),
  ];
}
