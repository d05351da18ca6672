import type { TFunction } from 'i18next';

import type { Item } from '@/api/types';
import type { Formats } from '@/i18n/formats';
import type { CompanyRecords } from '@/lib/companyRecords';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getUnitPath } from '@/lib/unitTree';

interface ItemFact {
  label: string;
  value: string;
}

/** The facts that the summary card and the header leave out. A fact without a value is omitted. */
export function listItemFacts(
  t: TFunction<['items', 'catalog']>,
  formats: Formats,
  records: CompanyRecords,
  item: Item,
): ItemFact[] {
  const { lastInspection, serviceLifeYears } = item;
  const formatDate = (date: string | null) => date && formats.formatDate(date);
  const unitNames = getUnitPath(records, item.unitId).map(({ name }) => name);
  const facts = [
    ['unitId', unitNames.join(' › ')],
    ['type', t(`catalog:itemType.${item.type}`)],
    ['serial', item.serial],
    ['batchNumber', item.batchNumber],
    ['manufacturedOn', formatDate(item.manufacturedOn)],
    ['purchasedOn', formatDate(item.purchasedOn)],
    ['firstUseOn', formatDate(item.firstUseOn)],
    ['serviceLife', serviceLifeYears && t('yearCount', { count: serviceLifeYears })],
    ['interval', t('monthCount', { count: item.intervalMonths })],
    [
      'lastVerdict',
      lastInspection &&
        joinDetails(t(`catalog:verdict.${lastInspection.verdict}`), lastInspection.inspectorName),
    ],
    ['priorInspectedOn', formatDate(item.priorInspectedOn)],
    ['tagUid', item.tagUid],
  ] as const;
  return facts.flatMap(([name, value]) => (value ? { label: t(`fields.${name}`), value } : []));
}
