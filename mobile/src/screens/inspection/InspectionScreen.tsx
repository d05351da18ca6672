import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { ChangesNotice } from '@/components/inspection/ChangesNotice';
import { ChecklistActionBar } from '@/components/inspection/ChecklistActionBar';
import { FindingsForm } from '@/components/inspection/FindingsForm';
import { StepsHeader } from '@/components/inspection/StepsHeader';
import { TargetGate } from '@/components/inspection/TargetGate';
import { Header, IconButton, Notice, RowGroup, Screen, SwitchRow } from '@/components/ui';
import { useDiscardInspection } from '@/hooks/inspection/useDiscardInspection';
import { useInspectionDraft } from '@/hooks/inspection/useInspectionDraft';
import { useQuarantineOnLeave } from '@/hooks/inspection/useQuarantineOnLeave';
import { useFormats } from '@/i18n/useFormats';
import { getTargetTitle } from '@/lib/equipment/targetTitle';
import type { Assessment } from '@/lib/inspection/assessment';
import type { FindingsUpdate } from '@/lib/inspection/findings';
import type { Target } from '@/lib/targets';
import { PausedWhileCovered } from '@/navigation/PausedWhileCovered';
import type { RootScreenProps } from '@/navigation/types';

type InspectionScreenProps = RootScreenProps<'Inspection'>;

export function InspectionScreen(props: InspectionScreenProps) {
  const { targetId } = props.route.params;
  const discardInspection = useDiscardInspection(targetId);
  return (
    <TargetGate targetId={targetId} onDiscardDraft={discardInspection}>
      {(target) => <Checklists {...props} target={target} onDiscard={discardInspection} />}
    </TargetGate>
  );
}

interface ChecklistsProps extends InspectionScreenProps {
  target: Target;
  onDiscard: (() => void) | undefined;
}

function Checklists({ route, navigation, target, onDiscard }: ChecklistsProps) {
  const { t } = useTranslation('inspection');
  const formats = useFormats();
  const { draft, address, assessment, updateFindings, acceptChanges, writeErrorMessage } =
    useInspectionDraft(target);
  const { runAction, isRunning, errorMessage } = useAction();
  const { own, members, steps, changes } = assessment;
  useQuarantineOnLeave(address, steps);

  const [resumedStepId] = useState(() => steps.find(({ blocker }) => blocker)?.target.record.id);
  const stepId = route.params.stepId ?? resumedStepId;
  const step = steps.find((candidate) => candidate.target.record.id === stepId) ?? steps[0] ?? own;
  const stepIndex = steps.indexOf(step);
  const otherSteps = [...steps.slice(stepIndex + 1), ...steps.slice(0, stepIndex)];
  const nextStep = otherSteps.find(({ blocker }) => blocker);
  const startedOn = draft && formats.getInstantDate(draft.startedAt);

  const openStep = (next: Assessment) => navigation.setParams({ stepId: next.target.record.id });
  const openReview = () => navigation.navigate('InspectionReview', { targetId: target.record.id });
  const changeFindings = (update: FindingsUpdate) => updateFindings(step, update);

  const header =
    members.length > 0 ? (
      <StepsHeader
        target={target}
        steps={steps}
        step={step}
        onSelect={openStep}
        onDiscard={onDiscard}
      />
    ) : (
      <Header
        leading="close"
        label={t('title')}
        {...getTargetTitle(target)}
        // A second button would rewrap the title, and move the answers while the user taps them.
        helpTopic={onDiscard ? undefined : 'inspection'}
        actions={
          onDiscard && (
            <IconButton
              icon="trash-outline"
              accessibilityLabel={t('discard.action')}
              onPress={onDiscard}
            />
          )
        }
      />
    );

  // `scrollKey` returns to the top for each step, and for a change or defect that appears there.
  return (
    <PausedWhileCovered>
      <Screen
        scrollKey={`${step.target.record.id}/${changes.length}/${step.openDefects.length}`}
        header={header}
        footer={
          <ChecklistActionBar
            assessment={step}
            isDraftSaved={draft !== undefined && !writeErrorMessage}
            isBusy={isRunning}
            errorMessage={errorMessage ?? writeErrorMessage}
            nextAction={{
              label: t(nextStep ? 'nextItem' : 'reviewAndSign'),
              icon: 'arrow-forward',
              onPress: nextStep ? () => openStep(nextStep) : openReview,
            }}
            onAcceptChanges={changes.length > 0 ? () => runAction(acceptChanges) : undefined}
            onChange={changeFindings}
          />
        }
      >
        <ChangesNotice changes={changes} />
        {!!startedOn && startedOn < formats.today && (
          <Notice
            tone="warning"
            icon="time"
            message={t('startedEarlier', { date: formats.formatShortDate(startedOn) })}
          />
        )}
        {step !== own && (
          <RowGroup>
            <SwitchRow
              title={t('absent.title')}
              isChecked={step.findings.isAbsent}
              onChange={(isAbsent) => changeFindings((findings) => ({ ...findings, isAbsent }))}
            />
          </RowGroup>
        )}
        {step.findings.isAbsent ? (
          <Notice tone="danger" message={t('absent.message')} />
        ) : (
          <FindingsForm key={step.target.record.id} assessment={step} onChange={changeFindings} />
        )}
      </Screen>
    </PausedWhileCovered>
  );
}
