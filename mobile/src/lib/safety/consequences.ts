import type { TFunction } from 'i18next';

import type { CompanyRecords } from '@/lib/companyRecords';
import type { Target } from '@/lib/targets';

import type { SafetyAction } from './safetyForm';

/** The sentences that tell the user what `action` will do to `target` and to related records. */
export function listConsequences(
  t: TFunction<'safety'>,
  records: CompanyRecords,
  action: SafetyAction,
  { targetType, record }: Target,
): string[] {
  if (action === 'service') {
    const hasDefects = targetType !== 'kit' && record.openDefects.length > 0;
    return [t(hasDefects ? 'consequence.staysOutOfService' : 'consequence.historyOnly')];
  }

  const holder = targetType !== 'fallSystem' && records.workers.get(record.holderWorkerId);
  const kit = targetType === 'item' && records.kits.get(record.kitId);
  const system = targetType === 'item' && records.fallSystems.get(record.systemId);
  const sentences =
    action === 'quarantine'
      ? [
          t(targetType === 'kit' ? 'consequence.kitOutOfService' : 'consequence.outOfService'),
          holder && t('consequence.collect', { name: holder.fullName }),
        ]
      : [
          t('consequence.final'),
          holder && t('consequence.collect', { name: holder.fullName }),
          kit && t('consequence.leavesKit', { name: kit.name }),
        ];
  const systemSentence = system && t('consequence.stopsSystem', { name: system.name });
  return [...sentences, systemSentence].filter((sentence) => typeof sentence === 'string');
}
