import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DetailSkeleton,
  EmptyState,
  Header,
  Notice,
  ProgressBar,
  Screen,
  Text,
  useConfirm,
} from '@/components/ui';
import { useImportCommit, type ConfirmedImport } from '@/hooks/import/useImportCommit';
import { useFormats } from '@/i18n/useFormats';

import { CountsCard } from './CountsCard';
import { FailedRowsDownload } from './WorkbookRow';

interface CommitStepProps {
  confirmedImport: ConfirmedImport;
  /** False for an import that was confirmed on an earlier visit, which waits for "Resume". */
  shouldStart: boolean;
  /** Forgets the import, and returns to the choice of a file. */
  onClose: () => void;
  /** Forgets the import, and opens the imported records. */
  onOpenRecords: () => void;
}

export function CommitStep(props: CommitStepProps) {
  const { confirmedImport, shouldStart, onClose, onOpenRecords } = props;
  const { id, kind, fileName } = confirmedImport;
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormats();
  const confirm = useConfirm();
  const { progress, isComplete, isExpired, isRunning, errorMessage, commit } = useImportCommit(
    id,
    shouldStart,
  );
  const header = <Header label={fileName} title={t('import.title')} />;
  const state = isComplete ? 'complete' : isRunning ? 'running' : 'interrupted';

  async function confirmStop() {
    const isConfirmed = await confirm({
      title: t('import.commit.stopTitle'),
      message: t('import.commit.stopMessage'),
      confirmLabel: t('import.commit.stop'),
    });
    if (isConfirmed) onClose();
  }

  if (isExpired) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="time-outline"
          title={t('import.commit.expiredTitle')}
          message={t('import.commit.expiredMessage')}
          action={{ label: t('import.commit.startAgain'), icon: 'refresh', onPress: onClose }}
        />
      </Screen>
    );
  }

  const footer = isComplete ? (
    <ActionBar>
      <Button
        label={t(`import.commit.open.${kind}`)}
        icon="arrow-forward"
        onPress={onOpenRecords}
      />
    </ActionBar>
  ) : (
    <ActionBar
      errorMessage={errorMessage}
      secondary={
        !isRunning && (
          <Button variant="secondary" label={t('import.commit.stop')} onPress={confirmStop} />
        )
      }
    >
      <Button
        label={t(isRunning ? 'import.commit.running' : 'import.commit.resume')}
        icon="play"
        isLoading={isRunning}
        onPress={commit}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      {progress && (
        <CountsCard
          kind={kind}
          counts={progress.counts}
          label={t(`import.commit.${state}`)}
          headline={t('import.commit.headline', { count: progress.counts.newCount })}
          tone={isComplete ? 'success' : undefined}
        >
          <ProgressBar
            value={progress.processedRowCount}
            maximum={progress.rowCount}
            accessibilityLabel={t('import.commit.running')}
          />
          <Text variant="secondary">
            {t('import.commit.progress', {
              processed: formatNumber(progress.processedRowCount),
              total: formatNumber(progress.rowCount),
            })}
          </Text>
        </CountsCard>
      )}
      {!progress && isRunning && <DetailSkeleton />}
      {state === 'running' && <Notice message={t('import.commit.runningMessage')} />}
      {state === 'interrupted' && (
        <Notice
          tone="warning"
          title={t('import.commit.interruptedTitle')}
          message={t('import.commit.interruptedMessage')}
        />
      )}
      {isComplete && !!progress?.counts.failedCount && <FailedRowsDownload importId={id} />}
      {isComplete && (
        <Button variant="plain" label={t('import.commit.another')} onPress={onClose} />
      )}
    </Screen>
  );
}
