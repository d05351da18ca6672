import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/equipment/TargetRow';
import { BarcodePanel } from '@/components/scan/BarcodePanel';
import { LastScanned } from '@/components/scan/LastScanned';
import { NfcPanel } from '@/components/scan/NfcPanel';
import { ScanModeControl } from '@/components/scan/ScanModeControl';
import { TargetSearchField } from '@/components/scan/TargetSearchField';
import { TargetSearchList } from '@/components/scan/TargetSearchList';
import { UnresolvedScanResult } from '@/components/scan/UnresolvedScanResult';
import { EmptyState, Header, Notice, Screen } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { useScanMode, type ScanMode } from '@/hooks/scan/useScanMode';
import { useScanResult } from '@/hooks/scan/useScanResult';
import { useTagScanner } from '@/hooks/scan/useTagScanner';
import { ALL_TARGET_TYPES } from '@/lib/scan/targetSearch';
import type { RootScreenProps } from '@/navigation/types';

const LAYOUTS = { nfc: 'scroll', camera: 'fixed', serial: 'list' } as const;

export function ScanScreen({ navigation }: RootScreenProps<'Scan'>) {
  const { t } = useTranslation('scan');
  const isFocused = useIsFocused();
  const companyName = useCompanyView((view) => view.company.name);
  const { mode, setMode, isNfcUnsupported } = useScanMode();
  const { unresolvedScan, handleScan, openTarget, clearScan } = useScanResult();
  const [query, setQuery] = useState('');
  const scanner = useTagScanner({
    isActive: isFocused && mode === 'nfc' && !unresolvedScan,
    onTag: (tagUid) => handleScan({ tagUid }),
  });

  function changeMode(newMode: ScanMode) {
    setMode(newMode);
    clearScan();
  }

  const header = (
    <>
      <Header leading="close" label={companyName} title={t(`title.${mode}`)} helpTopic="scan" />
      <ScanModeControl value={mode} onChange={changeMode} />
      {mode === 'serial' && <TargetSearchField autoFocus value={query} onChangeText={setQuery} />}
    </>
  );

  if (unresolvedScan) {
    return (
      <UnresolvedScanResult
        scan={unresolvedScan}
        header={header}
        onOpen={openTarget}
        onScanAgain={clearScan}
      />
    );
  }
  return (
    <Screen surface="inverse" layout={LAYOUTS[mode]} header={header}>
      {mode === 'nfc' && (
        <>
          <NfcPanel scanner={scanner} onSearch={() => changeMode('serial')} />
          <LastScanned onOpen={openTarget} />
        </>
      )}
      {mode === 'camera' && isFocused && (
        <BarcodePanel onBarcode={(barcode) => handleScan({ barcode })} />
      )}
      {mode === 'serial' && (
        <TargetSearchList
          query={query}
          targetTypes={ALL_TARGET_TYPES}
          renderRow={(target) => <TargetRow target={target} />}
          header={isNfcUnsupported && !query && <Notice message={t('search.noNfc')} />}
          noMatchState={
            <EmptyState
              icon="search-outline"
              title={t('search.noMatch.title')}
              message={t('search.noMatch.message')}
              action={{
                label: t('createItem'),
                icon: 'add',
                onPress: () =>
                  navigation.replace('ItemForm', { prefill: { serial: query.trim() } }),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
