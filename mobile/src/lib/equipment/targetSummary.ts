import type { TFunction } from 'i18next';

import type { RuleSet } from '@/api/types';
import type { Formats } from '@/i18n/formats';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findProductStandard } from '@/lib/compliance/ruleSets';
import { getLatestInspectedOn } from '@/lib/dueDate';
import { findKitMembers, findSystemComponents } from '@/lib/lookups';
import type { StatusWindow } from '@/lib/status';
import type { Target } from '@/lib/targets';
import { compareStrings } from '@/lib/text';

import { joinDetails } from './targetDisplay';

interface SummaryFact {
  label: string;
  value: string;
  color?: 'warning' | 'danger';
}

/** What the record is. The screen's header already shows its serial or name. */
export function getSummaryTitle(
  t: TFunction<'items'>,
  translateCatalog: TFunction<'catalog'>,
  { targetType, record }: Target,
): string {
  if (targetType === 'kit') return t('itemCount', { count: record.memberIds.length });
  return targetType === 'item' ? record.model : translateCatalog(`systemKind.${record.kind}`);
}

export function getSummaryDescription(
  t: TFunction<'items'>,
  records: CompanyRecords,
  ruleSet: RuleSet,
  { targetType, record }: Target,
): string {
  const tagText = t(record.tagUid ? 'summary.tagBound' : 'summary.noTag');
  if (targetType === 'kit') return joinDetails(record.code, tagText);
  if (targetType === 'fallSystem') {
    const count = findSystemComponents(records, record.id).length;
    return joinDetails(t('componentCount', { count }), tagText);
  }
  return joinDetails(record.manufacturer, findProductStandard(ruleSet, record.category), tagText);
}

function getDeadlineColor(date: string, window: StatusWindow): SummaryFact['color'] {
  if (date < window.today) return 'danger';
  return date <= window.dueThroughOn ? 'warning' : undefined;
}

/** When the record was inspected and is due next, then its expiry or installation date. A kit takes its members' earliest deadlines. */
export function listSummaryFacts(
  t: TFunction<'items'>,
  formats: Formats,
  records: CompanyRecords,
  { targetType, record }: Target,
  window: StatusWindow,
): SummaryFact[] {
  const describeDate = (label: string, date: string | null | undefined): SummaryFact => ({
    label,
    value: date ? formats.formatDate(date) : t('summary.noDate'),
  });
  const describeDeadline = (label: string, date: string | null | undefined): SummaryFact => ({
    ...describeDate(label, date),
    color: date ? getDeadlineColor(date, window) : undefined,
  });

  if (targetType === 'kit') {
    const members = findKitMembers(records, record);
    const dueDates = members.map(({ nextDueOn }) => nextDueOn);
    const expiryDates = members.flatMap(({ expiresOn }) => expiresOn ?? []);
    const inspectedOn =
      record.lastInspection && formats.getInstantDate(record.lastInspection.doneOn);
    return [
      describeDate(t('summary.inspected'), inspectedOn),
      describeDeadline(t('summary.nextDue'), dueDates.sort(compareStrings)[0]),
      describeDeadline(t('summary.expires'), expiryDates.sort(compareStrings)[0]),
    ];
  }
  return [
    describeDate(t('summary.inspected'), getLatestInspectedOn(record)),
    record.retiredOn
      ? describeDate(t('summary.retired'), record.retiredOn)
      : describeDeadline(t('summary.nextDue'), record.nextDueOn),
    targetType === 'item'
      ? describeDeadline(t('summary.expires'), record.expiresOn)
      : describeDate(t('summary.installed'), record.installedOn),
  ];
}
