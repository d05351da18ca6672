import type { TFunction } from 'i18next';

import type { Defect, Verdict } from '@/api/types';
import { findServiceLifeEnd, type ServiceLifeEnd } from '@/lib/status';
import type { Target } from '@/lib/targets';
import { isBlank } from '@/lib/text';
import { findFitBlocker, requiresClearanceNote } from '@/lib/verdict';

import {
  countUnansweredPoints,
  hasFailure,
  listFailedPoints,
  listRecordChanges,
  type Findings,
  type InspectionContext,
  type RecordChange,
} from './findings';
import { describeFailedPoints } from './remarks';

type UnfitReason =
  'absent' | 'failedPoint' | 'retired' | ServiceLifeEnd | 'defectPresent' | 'marked';

/** What must be done before the findings can be signed. */
type SaveBlocker =
  | 'changed'
  | 'unansweredPoint'
  | 'undecidedDefect'
  | 'clearanceNoteMissing'
  | 'unfitNoteMissing'
  | 'noPassedPoint';

/** What one record's findings amount to, judged against the record as it is now. */
export interface Assessment {
  target: Target;
  findings: Findings;
  openDefects: readonly Defect[];
  serviceLifeEnd: ServiceLifeEnd | undefined;
  changes: RecordChange[];
  unfitReason: UnfitReason | undefined;
  /** Provisional while there is a `blocker`. */
  verdict: Verdict;
  blocker: SaveBlocker | undefined;
}

type AssessmentFacts = Omit<Assessment, 'unfitReason' | 'verdict' | 'blocker'>;

function findUnfitReason(facts: AssessmentFacts): UnfitReason | undefined {
  const { target, findings, openDefects } = facts;
  if (findings.isAbsent) return 'absent';
  if (listFailedPoints(findings).length > 0) return 'failedPoint';
  if (target.targetType !== 'kit' && target.record.retiredOn) return 'retired';
  if (facts.serviceLifeEnd) return facts.serviceLifeEnd;
  if (openDefects.some(({ id }) => findings.defectDecisions[id] === 'present'))
    return 'defectPresent';
  return findings.isMarkedUnfit ? 'marked' : undefined;
}

function findSaveBlocker(
  { target, findings, openDefects, changes }: AssessmentFacts,
  unfitReason: UnfitReason | undefined,
): SaveBlocker | undefined {
  if (changes.length > 0) return 'changed';
  if (findings.isAbsent || target.targetType === 'kit') return undefined;
  if (countUnansweredPoints(findings) > 0) return 'unansweredPoint';
  if (unfitReason === 'marked' && isBlank(findings.note)) return 'unfitNoteMissing';
  const undecidedDefects = openDefects.filter(({ id }) => !findings.defectDecisions[id]);
  // The checklist asks about unresolved falls, so an unfit report needs that decision too.
  if (undecidedDefects.some(({ kind }) => kind === 'fallArrest')) return 'undecidedDefect';
  if (unfitReason) return undefined;
  if (undecidedDefects.length > 0) return 'undecidedDefect';
  if (openDefects.some(requiresClearanceNote) && isBlank(findings.note))
    return 'clearanceNoteMissing';
  const outcomes = findings.points.map(({ outcome }) => outcome ?? undefined);
  return findFitBlocker(outcomes) && 'noPassedPoint';
}

/** A fit verdict needs every open defect resolved, so that no report says "fit" of equipment that is out of service. */
export function assessFindings(
  { records, today }: InspectionContext,
  target: Target,
  findings: Findings,
): Assessment {
  const facts = {
    target,
    findings,
    openDefects: target.targetType === 'kit' ? [] : target.record.openDefects,
    serviceLifeEnd:
      target.targetType === 'item' ? findServiceLifeEnd(target.record, today) : undefined,
    changes: listRecordChanges(records, target, findings),
  };
  const unfitReason = findUnfitReason(facts);
  return {
    ...facts,
    unfitReason,
    verdict: unfitReason ? 'unfit' : 'fit',
    blocker: findSaveBlocker(facts, unfitReason),
  };
}

/** Whether the findings hold a fault while nothing keeps the record out of service. */
export function needsQuarantine({ findings, openDefects }: Assessment): boolean {
  return hasFailure(findings) && openDefects.length === 0;
}

/** Why the record is unfit, in the inspector's words where there are any. Empty for a fit one. */
export function describeUnfitReason(
  t: TFunction<'inspection'>,
  { unfitReason, findings }: Assessment,
): string {
  if (!unfitReason) return '';
  if (unfitReason === 'marked') return findings.note.trim();
  if (unfitReason !== 'failedPoint') return t(`reason.${unfitReason}`);
  return describeFailedPoints(t, listFailedPoints(findings));
}

function getReviewRank({ blocker, verdict }: Assessment): number {
  if (verdict === 'unfit') return 0;
  return blocker ? 1 : 2;
}

/** Failures first, then unfinished records. Otherwise the order is kept. */
export function sortForReview(assessments: readonly Assessment[]): Assessment[] {
  return [...assessments].sort((left, right) => getReviewRank(left) - getReviewRank(right));
}
