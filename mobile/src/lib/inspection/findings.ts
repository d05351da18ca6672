import type { TFunction } from 'i18next';

import type { Outcome } from '@/api/types';
import { getChecklistPoints, getPointText } from '@/lib/checklists';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { DefectGroup } from '@/lib/defectGroups';
import { getTargetLabel, type Target } from '@/lib/targets';

export const MAX_POINT_PHOTO_COUNT = 10;

const SERVICE_LIFE_POINT_KEY = 'withinServiceLife';
const NO_FALL_POINT_KEY = 'historyClear';

export interface PointFinding {
  key: string;
  /** As shown to the inspector. */
  text: string;
  outcome: Outcome | null;
  note: string;
  photos: string[];
}

export type DefectDecision = 'resolved' | 'present';

/** What the record was when the inspector last saw it. */
interface FindingsBasis {
  label: string;
  checklistJson: string;
  lastInspectionId: string | null;
}

/** The unsigned answers for one item, kit or system. Drafts store this shape. */
export interface Findings {
  basis: FindingsBasis;
  points: PointFinding[];
  /** By defect id, so that a decision never covers a defect that was opened later. */
  defectDecisions: Partial<Record<string, DefectDecision>>;
  note: string;
  isMarkedUnfit: boolean;
  isAbsent: boolean;
}

export type FindingsUpdate = (findings: Findings) => Findings;

export type RecordChange = 'identity' | 'checklist' | 'inspected';

export interface InspectionContext {
  records: CompanyRecords;
  today: string;
  translateCatalog: TFunction<'catalog'>;
}

function getChecklist(records: CompanyRecords, { targetType, record }: Target) {
  if (targetType === 'kit') return { category: '', points: [] };
  const category = targetType === 'item' ? record.category : record.kind;
  return { category, points: getChecklistPoints(records, category) };
}

function getBasis(records: CompanyRecords, target: Target): FindingsBasis {
  return {
    label: getTargetLabel(target),
    checklistJson: JSON.stringify(getChecklist(records, target)),
    lastInspectionId: target.record.lastInspection?.id ?? null,
  };
}

export function createFindings(
  { records, translateCatalog }: InspectionContext,
  target: Target,
): Findings {
  const { category, points } = getChecklist(records, target);
  return {
    basis: getBasis(records, target),
    points: points.map((point) => ({
      key: point.key,
      text: getPointText(translateCatalog, category, point),
      outcome: null,
      note: '',
      photos: [],
    })),
    defectDecisions: {},
    note: '',
    isMarkedUnfit: false,
    isAbsent: false,
  };
}

export function listRecordChanges(
  records: CompanyRecords,
  target: Target,
  { basis }: Findings,
): RecordChange[] {
  const current = getBasis(records, target);
  const changes: RecordChange[] = [];
  if (current.label !== basis.label) changes.push('identity');
  if (current.checklistJson !== basis.checklistJson) changes.push('checklist');
  if (current.lastInspectionId !== basis.lastInspectionId) changes.push('inspected');
  return changes;
}

/**
 * Moves `findings` onto the record as it is now. A reworded point must be answered again. A point that has
 * left the checklist stays if it failed or has a note or a photo.
 */
export function rebaseFindings(
  context: InspectionContext,
  target: Target,
  findings: Findings,
): Findings {
  const { basis, points } = createFindings(context, target);
  if (basis.checklistJson === findings.basis.checklistJson) return { ...findings, basis };
  const currentPoints = points.map(
    (point) =>
      findings.points.find(({ key, text }) => key === point.key && text === point.text) ?? point,
  );
  const retainedPoints = findings.points
    .filter((point) => !currentPoints.includes(point))
    .filter(({ outcome, note, photos }) => outcome === 'fail' || note !== '' || photos.length > 0)
    .map((point, index) => ({ ...point, key: `retained.${index}` }));
  return { ...findings, basis, points: [...currentPoints, ...retainedPoints] };
}

export function updatePoint(
  findings: Findings,
  key: string,
  getChanges: (point: PointFinding) => Partial<PointFinding>,
): Findings {
  const points = findings.points.map((point) =>
    point.key === key ? { ...point, ...getChanges(point) } : point,
  );
  return { ...findings, points };
}

/** Undefined until every defect of the group has the same decision. */
export function getDefectDecision(
  { defectDecisions }: Findings,
  { defect, defectIds }: DefectGroup,
): DefectDecision | undefined {
  const decision = defectDecisions[defect.id];
  return defectIds.every((id) => defectDecisions[id] === decision) ? decision : undefined;
}

/** A fall that is not resolved also fails the point that says there is none. */
export function decideDefects(
  findings: Findings,
  { defect, defectIds }: DefectGroup,
  decision: DefectDecision,
): Findings {
  const decisions = Object.fromEntries(defectIds.map((id) => [id, decision]));
  const decided = { ...findings, defectDecisions: { ...findings.defectDecisions, ...decisions } };
  return defect.kind === 'fallArrest' && decision === 'present'
    ? updatePoint(decided, NO_FALL_POINT_KEY, () => ({ outcome: 'fail' }))
    : decided;
}

/** Decides no defect, and never states that an item past its service life is within it. */
export function passRemainingPoints(findings: Findings, isPastServiceLife: boolean): Findings {
  const points = findings.points.map((point): PointFinding => {
    const isContradicted = isPastServiceLife && point.key === SERVICE_LIFE_POINT_KEY;
    return { ...point, outcome: point.outcome ?? (isContradicted ? 'fail' : 'pass') };
  });
  return { ...findings, points };
}

export function countUnansweredPoints({ points }: Findings): number {
  return points.filter(({ outcome }) => outcome === null).length;
}

export function listFailedPoints({ points }: Findings): PointFinding[] {
  return points.filter(({ outcome }) => outcome === 'fail');
}

/** Whether the inspector found a fault that the record's status does not show yet. */
export function hasFailure(findings: Findings): boolean {
  return findings.isMarkedUnfit || listFailedPoints(findings).length > 0;
}
