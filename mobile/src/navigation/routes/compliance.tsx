import type { FindingKind } from '@/lib/compliance/findings';
import { ChecklistEditorScreen } from '@/screens/checklists/ChecklistEditorScreen';
import { ChecklistsScreen } from '@/screens/checklists/ChecklistsScreen';
import { ComplianceFindingScreen } from '@/screens/compliance/ComplianceFindingScreen';
import { ComplianceScreen } from '@/screens/compliance/ComplianceScreen';
import { RuleSetScreen } from '@/screens/compliance/RuleSetScreen';
import { RuleSetUpdateScreen } from '@/screens/compliance/RuleSetUpdateScreen';

import { Stack } from '../stack';

export type ComplianceParamList = {
  Compliance: { unitId?: string } | undefined;
  ComplianceFinding: { kind: FindingKind; unitId?: string };
  RuleSet: undefined;
  RuleSetUpdate: undefined;
  Checklists: undefined;
  /** Without a category it adds one. */
  ChecklistEditor: { category: string } | undefined;
};

export const complianceRoutes = (
  <>
    <Stack.Screen name="Compliance" component={ComplianceScreen} />
    <Stack.Screen name="ComplianceFinding" component={ComplianceFindingScreen} />
    <Stack.Screen name="RuleSet" component={RuleSetScreen} />
    <Stack.Screen name="RuleSetUpdate" component={RuleSetUpdateScreen} />
    <Stack.Screen name="Checklists" component={ChecklistsScreen} />
    <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
  </>
);
