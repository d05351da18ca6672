import type { TFunction } from 'i18next';

import type { FallSystem, Item } from '@/api/types';
import type { Formats } from '@/i18n/formats';
import { countDaysBetween } from '@/lib/calendarDate';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findSystemComponents } from '@/lib/lookups';
import type { StatusLabel, StatusSummary } from '@/lib/status';
import type { Target } from '@/lib/targets';
import { getUnitLabel } from '@/lib/unitTree';

/** Joins the parts that have a value with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getTargetPictogram({ targetType, record }: Target): string {
  if (targetType === 'kit') return 'kit';
  return targetType === 'item' ? record.category : record.kind;
}

/** The title of a row or card: an item's model, or else the record's name. */
export function getTargetName({ targetType, record }: Target): string {
  return targetType === 'item' ? record.model : record.name;
}

/** Identifies one record in few words: an item's model and serial, or else the record's name. */
export function getTargetShortLabel({ targetType, record }: Target): string {
  return targetType === 'item' ? `${record.model} ${record.serial}` : record.name;
}

/** The line under a row's title: which record this is, and where to find it. */
export function getTargetSubtitle(
  t: TFunction<'items'>,
  records: CompanyRecords,
  { targetType, record }: Target,
): string {
  const unitName = getUnitLabel(records, record.unitId);
  if (targetType === 'fallSystem') {
    const count = findSystemComponents(records, record.id).length;
    return joinDetails(unitName, count > 0 && t('componentCount', { count }));
  }
  const holderName = records.workers.get(record.holderWorkerId)?.fullName;
  if (targetType === 'kit') {
    const count = record.memberIds.length;
    return joinDetails(record.code, count > 0 && t('itemCount', { count }), holderName ?? unitName);
  }
  const parent = records.kits.get(record.kitId) ?? records.fallSystems.get(record.systemId);
  return joinDetails(record.serial, holderName ?? parent?.name ?? unitName);
}

function getStatusDateText(
  t: TFunction<'items'>,
  formats: Formats,
  record: Item | FallSystem,
  label: StatusLabel,
): string | undefined {
  const { nextDueOn, retiredOn, openDefects } = record;
  const defect = openDefects.at(-1);
  if (retiredOn) return t('row.since', { date: formats.formatShortDate(retiredOn) });
  if (defect) {
    const date = formats.formatShortDate(formats.getInstantDate(defect.at));
    return t(`row.defect.${defect.kind}`, { date });
  }
  if (label === 'expired' && 'expiresOn' in record && record.expiresOn)
    return t('row.since', { date: formats.formatShortDate(record.expiresOn) });
  if (label === 'washLimitExceeded' && 'washCount' in record)
    return t('row.washes', { washCount: record.washCount, washLimit: record.washLimit });
  if (label === 'overdue')
    return t('row.overdueBy', { count: countDaysBetween(nextDueOn, formats.today) });
  if (label === 'due') return formats.formatRelativeDay(nextDueOn);
  return t('row.until', { date: formats.formatShortDate(nextDueOn) });
}

/** The text beside a status chip: the related record that causes the status, or else its date. */
export function getStatusDetail(
  t: TFunction<'items'>,
  formats: Formats,
  target: Target,
  { label, cause, isNeverInspected }: StatusSummary,
): string {
  if (cause) return cause.targetType === 'item' ? getTargetShortLabel(cause) : t('row.withSystem');
  return joinDetails(
    target.targetType !== 'kit' && getStatusDateText(t, formats, target.record, label),
    isNeverInspected && label !== 'retired' && t('row.neverInspected'),
  );
}
