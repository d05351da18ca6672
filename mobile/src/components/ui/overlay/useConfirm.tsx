import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Text } from '../Text';
import { showDialog, useOverlayStore } from './overlay.store';
import { SheetModal } from './SheetModal';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` leaves only the confirm button, to explain a refusal. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Returns a function that asks a question and resolves with whether the user confirmed. */
export function useConfirm() {
  const store = useOverlayStore();
  return useCallback(
    (options: ConfirmOptions) =>
      showDialog(store, false, (close) => <ConfirmSheet {...options} onAnswer={close} />),
    [store],
  );
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <SheetModal title={title} onClose={() => onAnswer(false)}>
      <Text color="secondary" className="pb-3">
        {message}
      </Text>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      {cancelLabel !== null && (
        <Button
          variant="secondary"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={() => onAnswer(false)}
        />
      )}
    </SheetModal>
  );
}
