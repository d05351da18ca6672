import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';
import type { ChangeActions } from '@/hooks/sync/useChangeActions';

interface ChangeActionBarProps {
  isConflict: boolean;
  actions: ChangeActions;
}

export function ChangeActionBar({ isConflict, actions }: ChangeActionBarProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { isRunning, errorMessage } = actions;
  return (
    <ActionBar
      errorMessage={errorMessage}
      secondary={
        <Button
          variant="secondary"
          label={t(isConflict ? 'decision.keepTheirs.label' : 'decision.discard.label')}
          disabled={isRunning}
          onPress={isConflict ? actions.keepTheirs : actions.discard}
        />
      }
    >
      <Button
        label={t(isConflict ? 'decision.keepMine.label' : 'common:actions.retry')}
        icon={isConflict ? 'checkmark' : 'refresh'}
        disabled={isRunning}
        onPress={isConflict ? actions.keepMine : actions.retry}
      />
    </ActionBar>
  );
}
