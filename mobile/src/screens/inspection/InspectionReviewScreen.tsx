import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChangesNotice } from '@/components/inspection/ChangesNotice';
import { ReasonSheet } from '@/components/inspection/ReasonSheet';
import { ReviewSummary } from '@/components/inspection/ReviewSummary';
import { SigningScreen } from '@/components/inspection/SigningScreen';
import { TargetGate } from '@/components/inspection/TargetGate';
import { Header, SegmentedControl } from '@/components/ui';
import { useInspectionDraft } from '@/hooks/inspection/useInspectionDraft';
import { useSignAndSave } from '@/hooks/inspection/useSignAndSave';
import { getTargetTitle } from '@/lib/equipment/targetTitle';
import type { Assessment } from '@/lib/inspection/assessment';
import { buildInspectionPayload } from '@/lib/inspection/payload';
import type { Target } from '@/lib/targets';
import type { RootScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function InspectionReviewScreen({ route }: RootScreenProps<'InspectionReview'>) {
  return (
    <TargetGate targetId={route.params.targetId}>
      {(target) => <Review target={target} />}
    </TargetGate>
  );
}

function Review({ target }: { target: Target }) {
  const { t } = useTranslation(['inspection', 'catalog']);
  const navigation = useRootNavigation();
  const { assessment, address, updateFindings, writeErrorMessage } = useInspectionDraft(target);
  const { errorMessage, ...saving } = useSignAndSave({
    completedDrafts: [address],
    buildMutations: (context, recordId) => [
      { type: 'inspection.create', recordId, payload: buildInspectionPayload(context, assessment) },
    ],
    openResult: (inspectionId) =>
      navigation.navigate('InspectionDetail', { inspectionId, isJustSaved: true }),
  });
  const [isAskingReason, setIsAskingReason] = useState(false);
  const { own, members, steps, changes, verdict } = assessment;
  const blocker = changes.length > 0 ? 'changed' : steps.find((step) => step.blocker)?.blocker;
  const canChooseVerdict =
    target.targetType !== 'kit' &&
    members.every((member) => member.verdict === 'fit') &&
    (!own.unfitReason || own.unfitReason === 'marked');

  function openStep(step: Assessment): void {
    const { targetType, record } = target;
    navigation.popTo('Inspection', {
      targetType,
      targetId: record.id,
      stepId: step.target.record.id,
    });
  }

  return (
    <SigningScreen
      {...saving}
      header={<Header label={t('review.title')} {...getTargetTitle(target)} />}
      saveLabel={t('review.save')}
      blockerMessage={blocker && t(`blocker.${blocker}`)}
      errorMessage={errorMessage ?? writeErrorMessage}
    >
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-3">
        <ChangesNotice changes={changes} />
        <ReviewSummary
          assessment={assessment}
          isBlocked={blocker !== undefined}
          onOpenStep={openStep}
        >
          {canChooseVerdict && (
            <SegmentedControl
              accessibilityLabel={t('review.verdict.item')}
              options={(['fit', 'unfit'] as const).map((value) => ({
                value,
                label: t(`catalog:verdict.${value}`),
              }))}
              value={verdict}
              onChange={(value) => {
                if (value === 'unfit') setIsAskingReason(true);
                else updateFindings(own, (findings) => ({ ...findings, isMarkedUnfit: false }));
              }}
            />
          )}
        </ReviewSummary>
      </ScrollView>
      {isAskingReason && (
        <ReasonSheet
          title={t('markUnfit.title')}
          message={t('markUnfit.message')}
          confirmLabel={t('markUnfit.confirm')}
          initialReason={own.findings.note}
          onSubmit={(note) =>
            updateFindings(own, (findings) => ({ ...findings, note, isMarkedUnfit: true }))
          }
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </SigningScreen>
  );
}
