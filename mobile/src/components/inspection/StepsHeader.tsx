import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Header,
  IconButton,
  joinLabelParts,
  Notice,
  SegmentBar,
  useAnnouncement,
} from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useTagScanner } from '@/hooks/scan/useTagScanner';
import { getTargetName, getTargetShortLabel, joinDetails } from '@/lib/equipment/targetDisplay';
import { getTargetTitle } from '@/lib/equipment/targetTitle';
import type { Assessment } from '@/lib/inspection/assessment';
import type { Target } from '@/lib/targets';

import { StepsSheet } from './StepsSheet';

interface StepsHeaderProps {
  target: Target;
  steps: readonly Assessment[];
  step: Assessment;
  onSelect: (step: Assessment) => void;
  onDiscard: (() => void) | undefined;
}

function getSegmentColor({ verdict, blocker }: Assessment) {
  if (verdict === 'unfit') return 'danger';
  return blocker ? undefined : 'success';
}

/** The header of a kit or system inspection. It moves between members by list and by tag. */
export function StepsHeader({ target, steps, step, onSelect, onDiscard }: StepsHeaderProps) {
  const { t } = useTranslation('inspection');
  const { nfcReader, haptics } = useDeviceAdapters();
  const [isListOpen, setIsListOpen] = useState(false);
  const isFocused = useIsFocused();
  const [isScanRequested, setIsScanRequested] = useState(false);
  const [foreignTagStepId, setForeignTagStepId] = useState<string>();
  const name = getTargetName(target);
  const position = t(target.targetType === 'kit' ? 'steps.item' : 'steps.part', {
    number: steps.indexOf(step) + 1,
    total: steps.length,
  });
  useAnnouncement(joinLabelParts(position, getTargetShortLabel(step.target)));

  // The system's scan sheet would cover the checklist, so it opens only on request, for one tag.
  const scanner = useTagScanner({
    isActive: isFocused && (isScanRequested || !nfcReader.hasSystemPrompt),
    isContinuous: !nfcReader.hasSystemPrompt,
    promptMessage: t('steps.scanPrompt'),
    onTag: openScannedStep,
  });
  const canRequestScan =
    isFocused && !scanner.isScanning && !['disabled', 'unsupported'].includes(scanner.status);

  function requestScan(): void {
    setIsScanRequested(true);
    scanner.restart();
  }

  function selectStep(next: Assessment): void {
    setIsListOpen(false);
    setForeignTagStepId(undefined);
    onSelect(next);
  }

  function openScannedStep(tagUid: string): void {
    const scannedStep = steps.find((candidate) => candidate.target.record.tagUid === tagUid);
    setIsScanRequested(false);
    haptics.play(scannedStep ? 'selection' : 'error');
    if (scannedStep) selectStep(scannedStep);
    else setForeignTagStepId(step.target.record.id);
  }

  return (
    <>
      <Header
        leading="close"
        label={joinDetails(position, step.target !== target && name)}
        {...getTargetTitle(step.target)}
        actions={
          <>
            {canRequestScan && (
              <IconButton icon="nfc" accessibilityLabel={t('steps.scan')} onPress={requestScan} />
            )}
            <IconButton
              icon="list"
              accessibilityLabel={t('steps.list')}
              onPress={() => setIsListOpen(true)}
            />
          </>
        }
      />
      <SegmentBar
        accessibilityLabel={position}
        segments={steps.map((candidate) => ({
          color: candidate === step ? 'primary' : getSegmentColor(candidate),
        }))}
      />
      {foreignTagStepId === step.target.record.id && (
        <Notice tone="warning" isAnnounced message={t('steps.foreignTag', { name })} />
      )}
      <StepsSheet
        isOpen={isListOpen}
        title={name}
        steps={steps}
        onSelect={selectStep}
        onDiscard={
          onDiscard &&
          (() => {
            setIsListOpen(false);
            onDiscard();
          })
        }
        onClose={() => setIsListOpen(false)}
      />
    </>
  );
}
