import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportKind } from '@/api/types';
import { PromptCard } from '@/components/home/PromptCard';
import {
  ActionBar,
  Button,
  Card,
  Header,
  NoPermissionState,
  Notice,
  Screen,
  SegmentedControl,
  TimelineEntry,
} from '@/components/ui';
import { useApi, useRole, useSyncStatus } from '@/hooks/data';
import { useLanguage } from '@/i18n/useLanguage';
import { canEditWorkers } from '@/lib/permissions';

import { WorkbookRow } from './WorkbookRow';

const KINDS = ['items', 'workers'] as const;
const STEPS = ['choose', 'check', 'confirm'] as const;

interface PickFileStepProps {
  initialKind: ImportKind;
  isLoading: boolean;
  errorMessage: string | null;
  onPickFile: (kind: ImportKind) => void;
}

export function PickFileStep({
  initialKind,
  isLoading,
  errorMessage,
  onPickFile,
}: PickFileStepProps) {
  const { t } = useTranslation('transfer');
  const language = useLanguage();
  const api = useApi();
  const { isOffline } = useSyncStatus();
  const canImportWorkers = canEditWorkers(useRole());
  const [kind, setKind] = useState(initialKind);
  const header = <Header title={t('import.title')} helpTopic="import" />;

  if (kind === 'workers' && !canImportWorkers) {
    return (
      <Screen header={header}>
        <NoPermissionState />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <>
          {header}
          {canImportWorkers && (
            <SegmentedControl
              accessibilityLabel={t('import.pick.kindLabel')}
              options={KINDS.map((value) => ({ value, label: t(`import.kind.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          )}
        </>
      }
      footer={
        <ActionBar
          caption={t(isLoading ? 'import.pick.reading' : 'import.pick.limits')}
          errorMessage={errorMessage}
        >
          <Button
            label={t('import.pick.action')}
            icon="document-attach-outline"
            isLoading={isLoading}
            disabled={isOffline}
            onPress={() => onPickFile(kind)}
          />
        </ActionBar>
      }
    >
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('import.offline.title')}
          message={t('import.offline.message')}
        />
      )}
      <PromptCard
        title={t(`import.pick.${kind}.title`)}
        message={t(`import.pick.${kind}.message`)}
      />
      <Card>
        <View>
          {STEPS.map((step, index) => (
            <TimelineEntry
              key={step}
              title={t(`import.pick.steps.${step}.title`)}
              subtitle={t(`import.pick.steps.${step}.subtitle`)}
              marker={index + 1}
              tone={index === 0 ? 'current' : 'neutral'}
              isLast={index === STEPS.length - 1}
            />
          ))}
        </View>
      </Card>
      <WorkbookRow
        title={t('import.template.title')}
        subtitle={t('import.template.subtitle')}
        fileName={t(`import.template.${kind}`)}
        download={(path) => api.downloadImportTemplate(kind, language, path)}
      />
    </Screen>
  );
}
