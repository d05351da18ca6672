import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { HelpTopic } from '@/help/topics';
import { useRole } from '@/hooks/data';
import { useImportLink } from '@/hooks/import/useImportLink';
import { canEditWorkers } from '@/lib/permissions';

interface NoWorkersStateProps {
  onAdd: () => void;
  helpTopic?: HelpTopic;
}

export function NoWorkersState({ onAdd, helpTopic }: NoWorkersStateProps) {
  const { t } = useTranslation('workers');
  const canAdd = canEditWorkers(useRole());
  const importLink = useImportLink('workers');
  return (
    <EmptyState
      icon="people-outline"
      helpTopic={helpTopic}
      title={t('empty.title')}
      message={t(canAdd ? 'empty.message' : 'empty.askManager')}
      action={canAdd ? { label: t('empty.action'), icon: 'add', onPress: onAdd } : undefined}
      secondaryAction={canAdd ? importLink : undefined}
    />
  );
}
