import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { useRole } from '@/hooks/data';
import { useImportLink } from '@/hooks/import/useImportLink';
import { canEditWorkers } from '@/lib/permissions';

interface NoWorkersStateProps {
  onAdd: () => void;
  /** Defined inside a sheet, which would cover the screen that an action opens. */
  closeSheet?: () => void;
}

export function NoWorkersState({ onAdd, closeSheet }: NoWorkersStateProps) {
  const { t } = useTranslation('workers');
  const canAdd = canEditWorkers(useRole());
  const importLink = useImportLink('workers');

  function openScreen(navigate: () => void): void {
    closeSheet?.();
    navigate();
  }

  const addAction = {
    label: t('empty.action'),
    icon: 'add',
    onPress: () => openScreen(onAdd),
  } as const;
  const importAction = { ...importLink, onPress: () => openScreen(importLink.onPress) };
  return (
    <EmptyState
      icon="people-outline"
      helpTopic={closeSheet ? undefined : 'workers'}
      title={t('empty.title')}
      message={t(canAdd ? 'empty.message' : 'empty.askManager')}
      action={canAdd ? addAction : undefined}
      secondaryAction={canAdd ? importAction : undefined}
    />
  );
}
