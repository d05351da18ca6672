import type { TFunction } from 'i18next';

import type {
  InspectionCreatePayload,
  InspectionResult,
  MemberInspection,
  Verdict,
} from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import { buildInspectionSnapshot, type InspectionSnapshotInput } from '@/lib/inspectionSnapshot';
import { buildTargetQuarantine } from '@/lib/safety/quarantine';

import { describeUnfitReason, type Assessment } from './assessment';
import { listFailedPoints, type PointFinding } from './findings';
import { OVERALL_CONDITION_KEY } from './remarks';
import type { InspectionAssessment } from './inspectionDraft';

export interface SigningContext extends Pick<
  InspectionSnapshotInput,
  'company' | 'inspector' | 'language'
> {
  records: CompanyRecords;
  signatureRef: string;
  signedAt: string;
  t: TFunction<'inspection'>;
  createUuid(): string;
}

function toResult({ key, text, outcome, note, photos }: PointFinding): InspectionResult {
  if (!outcome) throw new Error('A point must have an outcome before signing, got null');
  return { key, text, outcome, note: note.trim() || null, photos };
}

/** The note of an unfit inspection becomes that of its defect, so it also says what failed. */
function buildNote(t: TFunction<'inspection'>, assessment: Assessment): string | null {
  const texts = new Set([assessment.findings.note.trim(), describeUnfitReason(t, assessment)]);
  return [...texts].filter(Boolean).join('\n').slice(0, MAX_NOTE_LENGTH) || null;
}

function buildResults(t: TFunction<'inspection'>, { target, findings }: Assessment) {
  const results = findings.points.map(toResult);
  // Beside an unfit component, a system gets a defect of its own only for a failed point.
  if (target.targetType === 'fallSystem' && findings.isMarkedUnfit)
    results.push({ key: OVERALL_CONDITION_KEY, text: t('overallCondition'), outcome: 'fail' });
  return results;
}

function buildPart(
  context: SigningContext,
  assessment: Assessment,
  part: { verdict: Verdict; doneOn: string; absentMemberIds: string[] },
): Omit<MemberInspection, 'id'> {
  const { target, findings, openDefects } = assessment;
  const clearedDefectIds = openDefects
    .filter(({ id }) => part.verdict === 'fit' && findings.defectDecisions[id] === 'resolved')
    .map(({ id }) => id);
  return {
    targetId: target.record.id,
    results: buildResults(context.t, assessment),
    verdict: part.verdict,
    note: buildNote(context.t, assessment),
    clearedDefectIds,
    photos: [],
    snapshot: buildInspectionSnapshot(context.records, {
      ...context,
      ...part,
      target,
      clearedDefectIds,
    }),
  };
}

/** None of the assessments may have a blocker. */
export function buildInspectionPayload(
  context: SigningContext,
  { own, members, verdict }: Pick<InspectionAssessment, 'own' | 'members' | 'verdict'>,
  doneOn = context.signedAt,
): InspectionCreatePayload {
  const absentMemberIds = members
    .filter(({ findings }) => findings.isAbsent)
    .map(({ target }) => target.record.id);
  const memberInspections = members
    .filter(({ findings }) => !findings.isAbsent)
    .map((member) => ({
      id: context.createUuid(),
      ...buildPart(context, member, { verdict: member.verdict, doneOn, absentMemberIds: [] }),
    }));
  return {
    ...buildPart(context, own, { verdict, doneOn, absentMemberIds }),
    targetType: own.target.targetType,
    doneOn,
    signatureRef: context.signatureRef,
    reportRef: context.createUuid(),
    members: memberInspections,
    absentMemberIds,
  };
}

/** Takes a failed item or system out of service before its inspection is signed. */
export function buildQuarantineMutation(
  t: TFunction<'inspection'>,
  records: CompanyRecords,
  assessment: Assessment,
) {
  return buildTargetQuarantine(records, assessment.target, {
    reason: 'damage',
    note: buildNote(t, assessment),
    photoRef: listFailedPoints(assessment.findings).flatMap(({ photos }) => photos)[0] ?? null,
  });
}
