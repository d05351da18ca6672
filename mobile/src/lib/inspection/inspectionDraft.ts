import type { TargetType, Verdict } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findKitMembers, findSystemComponents } from '@/lib/lookups';
import { getItemLabel, getTargetLabel, type Target } from '@/lib/targets';
import { sortByText } from '@/lib/text';

import { assessFindings, type Assessment } from './assessment';
import {
  createFindings,
  hasFailure,
  rebaseFindings,
  type Findings,
  type InspectionContext,
  type RecordChange,
} from './findings';

/** An unsigned inspection of an item, a kit or a fall system. */
export interface InspectionDraft {
  targetType: TargetType;
  startedAt: string;
  /** By record id: the target, and the members that it had when the inspector last saw it. */
  findingsById: Record<string, Findings>;
}

export interface DraftChange {
  kind: RecordChange | 'memberAdded' | 'memberRemoved' | 'failedMemberRemoved';
  label: string;
}

export interface InspectionAssessment {
  own: Assessment;
  members: Assessment[];
  /** The checklists to work through. A kit has none of its own. */
  steps: Assessment[];
  /** Members that have left since the inspector found a fault in them. */
  failedFormerMembers: Assessment[];
  /** The inspector must accept these before signing. */
  changes: DraftChange[];
  verdict: Verdict;
}

function listMembers(records: CompanyRecords, { targetType, record }: Target): Target[] {
  if (targetType === 'item') return [];
  const items =
    targetType === 'kit'
      ? findKitMembers(records, record)
      : findSystemComponents(records, record.id);
  return sortByText(items, getItemLabel).map((item) => ({ targetType: 'item', record: item }));
}

/** Returns the findings of the target and of its current members, starting from those of `draft`. */
export function rebaseDraftFindings(
  context: InspectionContext,
  target: Target,
  draft?: InspectionDraft,
): InspectionDraft['findingsById'] {
  const entries = [target, ...listMembers(context.records, target)].map((part) => {
    const findings = draft?.findingsById[part.record.id];
    const rebased = findings
      ? rebaseFindings(context, part, findings)
      : createFindings(context, part);
    return [part.record.id, rebased] as const;
  });
  return Object.fromEntries(entries);
}

export function assessInspection(
  context: InspectionContext,
  target: Target,
  draft: InspectionDraft | undefined,
): InspectionAssessment {
  const findingsById = draft?.findingsById ?? rebaseDraftFindings(context, target);
  const assessPart = (part: Target) =>
    assessFindings(context, part, findingsById[part.record.id] ?? createFindings(context, part));
  const own = assessPart(target);
  const members = listMembers(context.records, target).map(assessPart);
  const parts = [own, ...members];

  const changes = parts.flatMap((part): DraftChange[] => {
    const label = getTargetLabel(part.target);
    if (!findingsById[part.target.record.id]) return [{ kind: 'memberAdded', label }];
    return part.changes.map((kind) => ({ kind, label }));
  });
  const failedFormerMembers: Assessment[] = [];
  for (const [id, findings] of Object.entries(findingsById)) {
    if (parts.some((part) => part.target.record.id === id)) continue;
    const item = context.records.items.get(id);
    const isFailedMember = item !== undefined && !item.retiredOn && hasFailure(findings);
    if (isFailedMember) failedFormerMembers.push(assessPart({ targetType: 'item', record: item }));
    const kind = isFailedMember ? 'failedMemberRemoved' : 'memberRemoved';
    changes.push({ kind, label: findings.basis.label });
  }

  return {
    own,
    members,
    steps: target.targetType === 'kit' ? members : parts,
    failedFormerMembers,
    changes,
    verdict: parts.some(({ verdict }) => verdict === 'unfit') ? 'unfit' : 'fit',
  };
}
