import type { TFunction } from 'i18next';

import type { EventChange, HistoryEvent } from '@/api/types';
import type { Formats } from '@/i18n/formats';
import { isCalendarDate } from '@/lib/calendarDate';

export type HistoryTranslator = TFunction<['history', 'catalog']>;

/** The title of an event, and the lines that list what it changed. */
interface EventText {
  title: string;
  changeLines: string[];
}

/** The sections of the catalog that translate a field's values, in the order in which they are tried. */
const VALUE_SECTIONS: Record<string, readonly string[]> = {
  type: ['catalog:itemType'],
  category: ['catalog:category'],
  kind: ['catalog:unitKind', 'catalog:systemKind'],
  role: ['catalog:role'],
  active: ['history:boolean'],
  status: ['history:membershipStatus'],
};

const LINK_FIELDS = ['tagUid', 'kitId', 'systemId', 'memberIds', 'componentIds'] as const;

/** Shows a field's stored value in the reader's language. */
export function formatFieldValue(
  t: HistoryTranslator,
  formats: Formats,
  field: string,
  value: string,
): string {
  if (field.endsWith('On') && isCalendarDate(value)) return formats.formatDate(value);
  const sections = VALUE_SECTIONS[field];
  // A company's own category is free text, and must not be read as a key path.
  if (!sections || !/^\w+$/.test(value)) return value;
  return t(
    sections.map((section) => `${section}.${value}`),
    { defaultValue: value },
  );
}

function describeChange(t: HistoryTranslator, formats: Formats, change: EventChange): string {
  const { field, oldValue, newValue } = change;
  if (field === 'photoRef') return t(newValue ? 'change.photoSet' : 'change.photoRemoved');
  // A newer server may report a field that this release has no name for.
  const name = t(`field.${field}`, { defaultValue: field });
  const from = oldValue && formatFieldValue(t, formats, field, oldValue);
  const to = newValue && formatFieldValue(t, formats, field, newValue);
  if (from && to && from !== to) return t('change.replaced', { name, from, to });
  if (from && !to) return t('change.cleared', { name, from });
  return from || !to ? t('change.changed', { name }) : t('change.set', { name, to });
}

/** The title of an event whose only change binds a tag, or joins or leaves a kit or system. */
function getLinkTitle(t: HistoryTranslator, changes: readonly EventChange[]): string | undefined {
  const [change, ...otherChanges] = changes;
  const field = LINK_FIELDS.find((name) => name === change?.field);
  if (!change || !field || otherChanges.length > 0) return undefined;
  const { oldValue: from, newValue: to } = change;
  if (from && to) return t(`link.${field}.replaced`, { from, to });
  return to ? t(`link.${field}.added`, { to }) : t(`link.${field}.removed`, { from });
}

/** The title of an event that creates, accepts or revokes an invite. */
function getInviteTitle(t: HistoryTranslator, event: HistoryEvent): string | undefined {
  const status = event.changes.find(({ field }) => field === 'status');
  if (event.targetType !== 'membership' || !status) return undefined;
  if (status.newValue === 'invited') return t('invite.created');
  if (status.oldValue !== 'invited') return undefined;
  return t(status.newValue === 'active' ? 'invite.accepted' : 'invite.revoked');
}

function getTitle(t: HistoryTranslator, event: HistoryEvent): string {
  const { kind, targetType, inspection, quantity, workerName } = event;
  const name = workerName ?? t('unknownWorker');
  const reason = event.reason && t(`reason.${event.reason}`, { defaultValue: event.reason });
  switch (kind) {
    case 'created':
    case 'deleted':
      return t(`${kind}.${targetType}`, { name });
    case 'inspected':
      if (!inspection) return t('kind.inspected');
      return t(`${inspection.isVoid ? 'inspectedVoid' : 'inspected'}.${inspection.verdict}`);
    case 'assigned':
      return t('assignedTo', { name });
    case 'returned':
      return quantity === null
        ? t('returnedBy', { name })
        : t('quantity.returned', { quantity, name });
    case 'issued':
    case 'dismissed':
      return t(`quantity.${kind}`, { quantity, name });
    case 'retired':
    case 'quarantined':
      return reason ? t(`withReason.${kind}`, { reason }) : t(`kind.${kind}`);
    case 'serviced':
      return reason || t('kind.serviced');
    case 'edited':
      if (!reason || quantity === null) return t('kind.edited');
      return t('quantity.adjusted', { reason, quantity: quantity > 0 ? `+${quantity}` : quantity });
    default:
      return t(`kind.${kind}`, { defaultValue: kind });
  }
}

/** Describes `event` in the reader's language. */
export function describeEvent(
  t: HistoryTranslator,
  formats: Formats,
  event: HistoryEvent,
): EventText {
  const [firstChange] = event.changes;
  if (firstChange?.field === 'excludedFromRecall')
    return { title: t('excludedFromRecall', { name: firstChange.newValue }), changeLines: [] };
  const linkTitle = getLinkTitle(t, event.changes);
  if (linkTitle) return { title: linkTitle, changeLines: [] };
  return {
    title: getInviteTitle(t, event) ?? getTitle(t, event),
    changeLines: event.changes.map((change) => describeChange(t, formats, change)),
  };
}

/** The name of the event's record. A checklist is named by its category key. */
export function getEventTargetLabel(
  t: HistoryTranslator,
  formats: Formats,
  event: HistoryEvent,
): string {
  const { targetType, targetLabel } = event;
  return targetType === 'checklist'
    ? formatFieldValue(t, formats, 'category', targetLabel)
    : targetLabel;
}
