import { useMemo } from 'react';

import type { RuleSet } from '@/api/types';
import { useCompanyRecords, useCompanyView, useToday } from '@/hooks/data';
import type { ComplianceScope } from '@/lib/compliance/findings';
import { findPendingRuleSet, getAppliedRuleSet } from '@/lib/compliance/ruleSets';

export function useRuleSet(): RuleSet {
  return useCompanyView((view) => getAppliedRuleSet(view.company));
}

export function usePendingRuleSet(): RuleSet | undefined {
  return useCompanyView((view) => findPendingRuleSet(view.company));
}

export function useComplianceScope(unitId?: string): ComplianceScope {
  const records = useCompanyRecords();
  const ruleSet = useRuleSet();
  const today = useToday();
  return useMemo(() => ({ records, ruleSet, today, unitId }), [records, ruleSet, today, unitId]);
}
