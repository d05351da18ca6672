import type {
  InspectionCreatePayload,
  ItemCreatePayload,
  MemberInspection,
  MutationByType,
  MutationPayload,
  MutationType,
  Verdict,
} from '@/api/types';
import type { MutationContext } from '@/sync/reducers';

import {
  createTestId,
  TEST_COMPANY_ID,
  TEST_NOW,
  TEST_UNIT_ID,
  TEST_USER_ID,
  TEST_USER_NAME,
} from './records';

/** An admin at `TEST_NOW`. */
export function buildMutationContext(overrides: Partial<MutationContext> = {}): MutationContext {
  return {
    companyId: TEST_COMPANY_ID,
    userId: TEST_USER_ID,
    userName: TEST_USER_NAME,
    role: 'admin',
    branchUnitId: null,
    now: TEST_NOW,
    ...overrides,
  };
}

export function buildMutation<Type extends MutationType>(
  type: Type,
  recordId: string,
  payload: MutationPayload<Type>,
  occurredAt = TEST_NOW,
): MutationByType[Type] {
  return { id: createTestId(), type, recordId, occurredAt, payload } as MutationByType[Type];
}

export function buildItemCreatePayload(
  overrides: Partial<ItemCreatePayload> = {},
): ItemCreatePayload {
  return {
    unitId: TEST_UNIT_ID,
    type: 'ppe',
    category: 'fullBodyHarness',
    manufacturer: 'Altura',
    model: 'Summit Pro',
    serial: 'H-NEW',
    manufacturedOn: '2026-03-01',
    intervalMonths: 12,
    ...overrides,
  };
}

function buildFindings(targetId: string, verdict: Verdict): Omit<MemberInspection, 'id'> {
  const outcome = verdict === 'fit' ? 'pass' : 'fail';
  return {
    targetId,
    verdict,
    results: [{ key: 'stitching', text: 'Stitching is intact', outcome }],
    clearedDefectIds: [],
    photos: [],
  };
}

/** One point, which passes or fails according to `verdict`. */
export function buildMemberInspection(
  targetId: string,
  verdict: Verdict,
  overrides: Partial<MemberInspection> = {},
): MemberInspection {
  return { id: createTestId(), ...buildFindings(targetId, verdict), ...overrides };
}

/** An item inspection with one point, which passes or fails according to `verdict`. */
export function buildInspectionMutation(
  targetId: string,
  verdict: Verdict,
  overrides: Partial<InspectionCreatePayload> = {},
): MutationByType['inspection.create'] {
  return buildMutation('inspection.create', createTestId(), {
    ...buildFindings(targetId, verdict),
    targetType: 'item',
    doneOn: TEST_NOW,
    signatureRef: createTestId(),
    reportRef: createTestId(),
    ...overrides,
  });
}
