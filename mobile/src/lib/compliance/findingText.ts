import type { TFunction } from 'i18next';

import type { RuleSet } from '@/api/types';

import { joinDetails } from '../equipment/targetDisplay';
import { getCategoryInterval, type EquipmentTarget, type FindingKind } from './findings';
import { findExceededRule } from './ruleSets';

function getFindingReason(
  t: TFunction<'compliance'>,
  ruleSet: RuleSet,
  kind: FindingKind,
  target: EquipmentTarget,
): string | undefined {
  const { lastInspection, intervalMonths } = target.record;
  if (kind === 'qualification' && lastInspection?.qualificationIssue)
    return t(`reason.${lastInspection.qualificationIssue}`, { name: lastInspection.inspectorName });
  if (kind !== 'longInterval') return undefined;
  const rule = findExceededRule(ruleSet, getCategoryInterval(target));
  return rule && t('reason.longInterval', { intervalMonths, limit: rule.maxIntervalMonths });
}

/** The subtitle of a finding's row; undefined when the usual one already explains the finding. */
export function getFindingSubtitle(
  t: TFunction<'compliance'>,
  ruleSet: RuleSet,
  kind: FindingKind,
  target: EquipmentTarget,
): string | undefined {
  const reason = getFindingReason(t, ruleSet, kind, target);
  return reason && joinDetails(target.targetType === 'item' && target.record.serial, reason);
}
