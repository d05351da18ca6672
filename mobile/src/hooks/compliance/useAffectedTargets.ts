import { useMemo } from 'react';

import type { RuleSet } from '@/api/types';
import { listNewlyNonCompliant } from '@/lib/compliance/ruleSetChanges';

import { useComplianceScope } from './useRuleSet';

/** The equipment that `pending` would put past its rule. */
export function useAffectedTargets(pending: RuleSet) {
  const { records, ruleSet, today } = useComplianceScope();
  return useMemo(
    () => listNewlyNonCompliant(records, ruleSet, pending, today),
    [records, ruleSet, pending, today],
  );
}
