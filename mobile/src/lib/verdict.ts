import type { Defect, Outcome, Verdict } from '@/api/types';

type FitBlocker = 'failedPoint' | 'expired' | 'unansweredPoint' | 'noPassedPoint';

/**
 * Returns why a checklist cannot end in a fit verdict; an unanswered point is undefined in `outcomes`.
 * Unfit is always allowed, also without a failed point.
 */
export function findFitBlocker(
  outcomes: readonly (Outcome | undefined)[],
  isTargetExpired = false,
): FitBlocker | undefined {
  if (outcomes.includes('fail')) return 'failedPoint';
  if (isTargetExpired) return 'expired';
  if (outcomes.includes(undefined)) return 'unansweredPoint';
  return outcomes.includes('pass') ? undefined : 'noPassedPoint';
}

/** Whether the members of a kit or system let it be fit: all were presented, and all are fit. */
export function areAllMembersFit(
  memberVerdicts: readonly Verdict[],
  absentMemberCount: number,
): boolean {
  return absentMemberCount === 0 && !memberVerdicts.includes('unfit');
}

/** Whether closing `defect` needs a note that says why the equipment is safe again. */
export function requiresClearanceNote(defect: Pick<Defect, 'kind'>): boolean {
  return defect.kind === 'fallArrest' || defect.kind === 'recall';
}
