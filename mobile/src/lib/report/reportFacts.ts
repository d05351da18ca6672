import type { TFunction } from 'i18next';

import type { Inspection, InspectionDetail, InspectionSnapshot } from '@/api/types';
import { i18n } from '@/i18n';
import { createFormats, type Formats } from '@/i18n/formats';
import { getCalendarDateInZone } from '@/lib/calendarDate';
import { getCategoryName } from '@/lib/categories';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { PdfFact } from '@/lib/pdf/page';

/** The language and time zone in which an inspection is shown. */
export interface ReportLocale {
  t: TFunction<'report'>;
  translateCatalog: TFunction<'catalog'>;
  formats: Formats;
}

/** A signed document keeps the language and zone of its signing, whoever prints it. */
export function getSnapshotLocale({ snapshot, doneOn }: Inspection): ReportLocale {
  const { language } = snapshot;
  const { timeZone } = snapshot.company;
  return {
    t: i18n.getFixedT(language, 'report'),
    translateCatalog: i18n.getFixedT(language, 'catalog'),
    formats: createFormats({ language, timeZone, today: getCalendarDateInZone(doneOn, timeZone) }),
  };
}

export function getInspectedLabel({ snapshot: { target } }: Inspection): string {
  return joinDetails(target.name, target.serial);
}

export function sortFailuresFirst(inspections: readonly Inspection[]): Inspection[] {
  return [
    ...inspections.filter(({ verdict }) => verdict === 'unfit'),
    ...inspections.filter(({ verdict }) => verdict === 'fit'),
  ];
}

/** Null unless the inspection lets the equipment be used. A kit is due with its earliest member. */
export function getNextDueOn({ inspection, children }: InspectionDetail): string | null {
  if (inspection.verdict === 'unfit' || inspection.void) return null;
  const dates = [inspection, ...children].flatMap(({ snapshot }) => snapshot.nextDueOn ?? []);
  return dates.sort()[0] ?? null;
}

export function listTargetFacts(
  { t, translateCatalog, formats }: ReportLocale,
  { targetType, snapshot: { target, previousInspectedOn } }: Inspection,
): PdfFact[] {
  const formatDate = (date: string | null) => date && formats.formatDate(date);
  const { category, intervalMonths } = target;
  return [
    { label: t('fact.category'), value: category && getCategoryName(translateCatalog, category) },
    { label: t('fact.manufacturer'), value: target.manufacturer },
    { label: t('fact.model'), value: target.model },
    { label: t(targetType === 'kit' ? 'fact.code' : 'fact.serial'), value: target.serial },
    { label: t('fact.batchNumber'), value: target.batchNumber },
    { label: t('fact.manufacturedOn'), value: formatDate(target.manufacturedOn) },
    { label: t('fact.purchasedOn'), value: formatDate(target.purchasedOn) },
    { label: t('fact.firstUseOn'), value: formatDate(target.firstUseOn) },
    { label: t('fact.installedOn'), value: formatDate(target.installedOn) },
    { label: t('fact.expiresOn'), value: formatDate(target.expiresOn) },
    { label: t('fact.unit'), value: target.unitName },
    { label: t('fact.holder'), value: target.holderName },
    { label: t('fact.tagUid'), value: target.tagUid },
    {
      label: t('fact.interval'),
      value: intervalMonths ? t('months', { count: intervalMonths }) : null,
    },
    {
      label: t('fact.previousInspection'),
      value: formatDate(previousInspectedOn) ?? t('noneRecorded'),
    },
    { label: t('fact.location'), value: target.locationNote, isWide: true },
  ];
}

export function listInspectorDetails(
  { t, formats }: Pick<ReportLocale, 't' | 'formats'>,
  { inspector: { firm, qualification, qualificationExpiresOn } }: InspectionSnapshot,
): string[] {
  const validity =
    qualificationExpiresOn &&
    t('qualificationValidUntil', { date: formats.formatDate(qualificationExpiresOn) });
  return [joinDetails(qualification, validity), firm ?? ''].filter(Boolean);
}
