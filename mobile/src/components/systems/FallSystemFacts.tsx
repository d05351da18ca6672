import { useTranslation } from 'react-i18next';

import type { FallSystem } from '@/api/types';
import { FactsCard } from '@/components/equipment/FactsCard';
import { SectionLabel } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';

/** The facts that the summary card and the location leave out. A fact without a value is omitted. */
export function FallSystemFacts({ system }: { system: FallSystem }) {
  const { t } = useTranslation(['items', 'catalog']);
  const { formatDate } = useFormats();
  const { lastInspection, priorInspectedOn } = system;
  const values = [
    ['interval', t('monthCount', { count: system.intervalMonths })],
    [
      'lastVerdict',
      lastInspection &&
        joinDetails(t(`catalog:verdict.${lastInspection.verdict}`), lastInspection.inspectorName),
    ],
    ['priorInspectedOn', priorInspectedOn && formatDate(priorInspectedOn)],
    ['tagUid', system.tagUid],
  ] as const;
  const facts = values.flatMap(([name, value]) =>
    value ? { label: t(`fields.${name}`), value } : [],
  );
  return (
    <>
      <SectionLabel label={t('detail.facts')} />
      <FactsCard facts={facts} />
    </>
  );
}
