import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { groupDefects } from '@/lib/defectGroups';
import { sortForReview, type Assessment } from '@/lib/inspection/assessment';
import { listFailedPoints } from '@/lib/inspection/findings';
import type { InspectionAssessment } from '@/lib/inspection/inspectionDraft';

import { AssessmentRow } from './AssessmentRow';
import { VerdictCard } from './VerdictCard';

interface ReviewSummaryProps {
  assessment: InspectionAssessment;
  isBlocked: boolean;
  onOpenStep: (step: Assessment) => void;
  /** Shown under the verdict. */
  children: ReactNode;
}

/** The verdict that is about to be signed, and what led to it, failures first. */
export function ReviewSummary({ assessment, isBlocked, onOpenStep, children }: ReviewSummaryProps) {
  const { t } = useTranslation('inspection');
  const { own, members, steps, verdict } = assessment;
  const state = isBlocked && verdict === 'fit' ? 'unfinished' : verdict;
  const failedMemberCount = members.filter((member) => member.verdict === 'unfit').length;
  const staysOutOfService = state === 'unfit' && own.openDefects.length > 0;
  const message =
    failedMemberCount > 0
      ? t('review.failedMembers', { count: failedMemberCount, total: members.length })
      : t(`review.message.${staysOutOfService ? 'stillUnfit' : state}`);
  return (
    <>
      <VerdictCard
        label={t(`review.verdict.${own.target.targetType}`)}
        state={state}
        message={message}
      />
      {children}
      {members.length === 0 ? (
        <FindingRows assessment={own} onPress={() => onOpenStep(own)} />
      ) : (
        <RowGroup>
          {sortForReview(steps).map((step) => (
            <AssessmentRow
              key={step.target.record.id}
              assessment={step}
              onPress={() => onOpenStep(step)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function FindingRows({ assessment, onPress }: { assessment: Assessment; onPress: () => void }) {
  const { t } = useTranslation(['inspection', 'catalog']);
  const { findings, openDefects, verdict, unfitReason } = assessment;
  const countPoints = (outcome: string) =>
    findings.points.filter((point) => point.outcome === outcome).length;
  const notApplicableCount = countPoints('na');
  const failure = { icon: 'close-circle', iconColor: 'danger', onPress } as const;
  const success = { icon: 'checkmark-circle', iconColor: 'success', onPress } as const;
  return (
    <RowGroup>
      {listFailedPoints(findings).map(({ key, text, note }) => (
        <Row key={key} {...failure} title={text} subtitle={note} />
      ))}
      {unfitReason && unfitReason !== 'failedPoint' && (
        <Row {...failure} title={t(`reason.${unfitReason}`)} />
      )}
      {groupDefects(openDefects).map(({ defect: { id, kind } }) => {
        const isClosing = verdict === 'fit' && findings.defectDecisions[id] === 'resolved';
        return (
          <Row
            key={id}
            {...(isClosing ? success : failure)}
            title={t(`catalog:defectKind.${kind}`)}
            subtitle={t(isClosing ? 'review.defectCloses' : 'review.defectStays')}
          />
        );
      })}
      <Row
        {...success}
        title={t('review.passedPoints', { count: countPoints('pass') })}
        subtitle={
          notApplicableCount > 0
            ? t('review.notApplicable', { count: notApplicableCount })
            : undefined
        }
      />
      {findings.note !== '' && (
        <Row
          icon="create-outline"
          title={t('remarks.label')}
          subtitle={findings.note}
          onPress={onPress}
        />
      )}
    </RowGroup>
  );
}
