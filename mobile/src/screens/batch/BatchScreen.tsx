import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { BatchList } from '@/components/batch/BatchList';
import { BatchProgressCard } from '@/components/batch/BatchProgressCard';
import { ReaderStatus } from '@/components/batch/ReaderStatus';
import { ScanProblemNotice } from '@/components/batch/ScanProblemNotice';
import { BarcodePanel } from '@/components/scan/BarcodePanel';
import { ActionBar, Button, Header, IconButton, Screen, SearchField } from '@/components/ui';
import { useBatch } from '@/hooks/batch/useBatch';
import { useBatchScanning } from '@/hooks/batch/useBatchScanning';
import { useDiscardBatch } from '@/hooks/batch/useDiscardBatch';
import { useCompanyRecords } from '@/hooks/data';
import { getScopeLabel } from '@/lib/batch/batchScope';
import type { RootScreenProps } from '@/navigation/types';

export function BatchScreen({ navigation }: RootScreenProps<'Batch'>) {
  const { t } = useTranslation('batch');
  const isFocused = useIsFocused();
  const records = useCompanyRecords();
  const batch = useBatch();
  const discardBatch = useDiscardBatch(batch);
  const [query, setQuery] = useState('');
  const [isCameraOn, setIsCameraOn] = useState(false);
  const { scanner, problem, ...scanning } = useBatchScanning(batch, isCameraOn);
  const candidates = problem?.kind === 'ambiguousCode' ? problem.items : undefined;

  function pickItem(item: Item): void {
    setQuery('');
    void scanning.pickItem(item);
  }

  function restartReader(): void {
    scanning.dismissProblem();
    scanner.restart();
  }

  function toggleCamera(): void {
    scanning.dismissProblem();
    setQuery('');
    setIsCameraOn(!isCameraOn);
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          <Header
            leading="close"
            label={batch.scope.kind === 'none' ? undefined : getScopeLabel(t, records, batch.scope)}
            title={t('title')}
            actions={
              <IconButton
                icon="trash-outline"
                accessibilityLabel={t('discard.action')}
                onPress={discardBatch}
              />
            }
          />
          {problem && (
            <ScanProblemNotice
              problem={problem}
              onOpenItem={scanning.openItem}
              onRegister={scanning.registerItem}
              onDismiss={scanning.dismissProblem}
            />
          )}
          <SearchField
            placeholder={t('search')}
            value={query}
            onChangeText={setQuery}
            action={
              <IconButton
                icon="qr-code-outline"
                variant={isCameraOn ? 'primary' : 'secondary'}
                accessibilityLabel={t(isCameraOn ? 'reader.closeCamera' : 'reader.openCamera')}
                onPress={toggleCamera}
              />
            }
          />
        </>
      }
      footer={
        <ActionBar>
          <Button
            label={t('reviewAndSign')}
            icon="arrow-forward"
            disabled={batch.entries.length === 0}
            onPress={() => navigation.navigate('BatchReview')}
          />
        </ActionBar>
      }
    >
      {isCameraOn && query === '' && !candidates ? (
        <View className="flex-1 gap-3 px-gutter pb-3">
          {!problem && <BatchProgressCard batch={batch} />}
          {isFocused && <BarcodePanel isCompact onBarcode={scanning.handleBarcode} />}
        </View>
      ) : (
        <BatchList
          batch={batch}
          query={query}
          candidates={candidates}
          isBindingTag={problem?.kind === 'unknownTag'}
          onPick={pickItem}
          header={
            <BatchProgressCard batch={batch}>
              <ReaderStatus scanner={scanner} onRestart={restartReader} />
            </BatchProgressCard>
          }
        />
      )}
    </Screen>
  );
}
