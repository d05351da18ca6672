import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, IconButton, Notice, SegmentBar } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { NfcTagRead } from '@/device/types';
import { useTagListener } from '@/hooks/nfc/useTagListener';
import { getTargetName, getTargetShortLabel, joinDetails } from '@/lib/equipment/targetDisplay';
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
  const [scanFailure, setScanFailure] = useState<{ message: string; step: Assessment }>();
  const name = getTargetName(target);
  const position = t(target.targetType === 'kit' ? 'steps.item' : 'steps.part', {
    number: steps.indexOf(step) + 1,
    total: steps.length,
  });

  const reader = useTagListener({
    promptMessage: t('steps.scanPrompt'),
    isStartedOnMount: !nfcReader.hasSystemPrompt,
    onRead: (read) => openScannedStep(read),
  });

  function selectStep(next: Assessment): void {
    setIsListOpen(false);
    setScanFailure(undefined);
    onSelect(next);
  }

  function openScannedStep(read: NfcTagRead): void {
    if (nfcReader.hasSystemPrompt) reader.stop();
    const isTag = read.outcome === 'tag';
    const scannedStep =
      isTag && steps.find((candidate) => candidate.target.record.tagUid === read.tagUid);
    haptics.play(scannedStep ? 'selection' : 'error');
    if (scannedStep) selectStep(scannedStep);
    else setScanFailure({ message: t(isTag ? 'steps.foreignTag' : 'readFailed', { name }), step });
  }

  return (
    <>
      <Header
        leading="close"
        label={joinDetails(step.target !== target && name, position)}
        title={getTargetShortLabel(step.target)}
        actions={
          <>
            {reader.state === 'idle' && (
              <IconButton icon="nfc" accessibilityLabel={t('steps.scan')} onPress={reader.start} />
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
      {scanFailure?.step === step && <Notice tone="warning" message={scanFailure.message} />}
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
