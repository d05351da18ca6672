import { getCategoryName } from '@/lib/categories';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getModelName } from '@/lib/targets';

import type { OutboxEntry } from '../outbox/types';
import { listChangeFields, type ChangeTextContext } from './changeFields';

/** The fields whose values tell one action on a record from another. */
const SUMMARY_FIELDS = ['verdict', 'reason', 'workerId', 'itemId', 'quantity', 'quantityDelta'];

export interface ChangeText {
  /** What was done, such as "Item edited". */
  title: string;
  /** The record that it was done to. */
  subject: string;
  /** The edited fields, the reason or the other party. May be empty. */
  summary: string;
}

function getSubject(
  { t, translateCatalog, records }: ChangeTextContext,
  { mutation, recordLabel, companyName }: OutboxEntry,
): string {
  if (recordLabel) return recordLabel;
  switch (mutation.type) {
    case 'recall.create':
      return getModelName(mutation.payload);
    case 'checklist.create':
      return getCategoryName(translateCatalog, mutation.payload.category);
    case 'inspectionBatch.create':
      return t('inspectionCount', { count: mutation.payload.inspectionIds.length });
    default: {
      const checklist = records.checklists.get(mutation.recordId);
      return checklist ? getCategoryName(translateCatalog, checklist.category) : companyName;
    }
  }
}

function getSummary(context: ChangeTextContext, { mutation }: OutboxEntry): string {
  // A handover's subject is already its worker.
  if (mutation.type === 'handover.create') return '';
  const fields = listChangeFields(context, mutation);
  if (mutation.type.endsWith('.update')) return fields.map(({ label }) => label).join(', ');
  return joinDetails(
    ...fields.filter(({ name }) => SUMMARY_FIELDS.includes(name)).map(({ text }) => text),
  );
}

export function describeChange(context: ChangeTextContext, entry: OutboxEntry): ChangeText {
  return {
    title: context.t(`mutation.${entry.mutation.type}`),
    subject: getSubject(context, entry),
    summary: getSummary(context, entry),
  };
}
