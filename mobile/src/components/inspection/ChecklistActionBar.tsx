import { useTranslation } from 'react-i18next';

import { ActionBar, Button, type IconName } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { Assessment } from '@/lib/inspection/assessment';
import {
  countUnansweredPoints,
  passRemainingPoints,
  type FindingsUpdate,
} from '@/lib/inspection/findings';

interface ChecklistActionBarProps {
  assessment: Assessment;
  isDraftSaved: boolean;
  isBusy: boolean;
  errorMessage: string | null;
  /** Offered once nothing blocks the findings. */
  nextAction: { label: string; icon: IconName; onPress: () => void };
  /** When defined, the records have changed under the draft, and accepting that is the only action. */
  onAcceptChanges: (() => void) | undefined;
  onChange: (update: FindingsUpdate) => void;
}

export function ChecklistActionBar(props: ChecklistActionBarProps) {
  const { assessment, isDraftSaved, isBusy, errorMessage, nextAction, onAcceptChanges } = props;
  const { t } = useTranslation('inspection');
  const { haptics } = useDeviceAdapters();
  const { findings, blocker, serviceLifeEnd } = assessment;
  const unansweredCount = countUnansweredPoints(findings);
  const total = findings.points.length;
  const progress = joinDetails(
    !findings.isAbsent && t('progress', { answered: total - unansweredCount, total }),
    isDraftSaved && t('draftSaved'),
  );

  function passRemaining(): void {
    haptics.play('selection');
    props.onChange((current) => passRemainingPoints(current, serviceLifeEnd !== undefined));
  }

  if (onAcceptChanges) {
    return (
      <ActionBar errorMessage={errorMessage}>
        <Button
          label={t('changes.accept')}
          icon="arrow-forward"
          isLoading={isBusy}
          onPress={onAcceptChanges}
        />
      </ActionBar>
    );
  }
  if (blocker === 'unansweredPoint') {
    return (
      <ActionBar caption={progress} errorMessage={errorMessage}>
        <Button
          label={t('passRemaining', { count: unansweredCount })}
          icon="checkmark-done"
          onPress={passRemaining}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar caption={blocker ? t(`blocker.${blocker}`) : progress} errorMessage={errorMessage}>
      <Button {...nextAction} disabled={blocker !== undefined} isLoading={isBusy} />
    </ActionBar>
  );
}
