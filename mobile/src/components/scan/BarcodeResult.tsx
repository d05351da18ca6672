import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/equipment/TargetRow';
import { Button, List, Row, RowGroup } from '@/components/ui';
import type { Barcode } from '@/device/types';
import { useCompanyRecords } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { formatRawCode, toItemPrefill, type EquipmentCode } from '@/lib/scan/equipmentCode';
import { findItemsByBarcode } from '@/lib/scan/findItemsByBarcode';
import { toItemTarget } from '@/lib/scan/targetSearch';
import type { Target } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { ScanMessage } from './ScanMessage';

const ICONS = { choose: 'copy-outline', unknown: 'help', unreadable: 'alert' } as const;
const PULSE_SIZE = 132;

function CodeFacts({ code, rawText }: { code: EquipmentCode | undefined; rawText: string }) {
  const { t } = useTranslation(['scan', 'items']);
  const { formatDate } = useFormats();
  const { serial, batchNumber, manufacturedOn, expiresOn } = code ?? {};
  return (
    <RowGroup>
      {!!serial && <Row title={t('items:fields.serial')} value={serial} />}
      {!!batchNumber && <Row title={t('items:fields.batchNumber')} value={batchNumber} />}
      {!!manufacturedOn && (
        <Row title={t('items:fields.manufacturedOn')} value={formatDate(manufacturedOn)} />
      )}
      {!!expiresOn && <Row title={t('items:fields.expiresOn')} value={formatDate(expiresOn)} />}
      {rawText !== serial && <Row title={t('code.rawText')} subtitle={rawText} />}
    </RowGroup>
  );
}

interface BarcodeResultProps {
  barcode: Barcode;
  onOpen: (target: Target) => void;
  onScanAgain: () => void;
}

/** A code that fits several items or none, or that is not an equipment code. */
export function BarcodeResult({ barcode, onOpen, onScanAgain }: BarcodeResultProps) {
  const { t } = useTranslation('scan');
  const navigation = useRootNavigation();
  const { code, items } = findItemsByBarcode(useCompanyRecords(), barcode);
  const rawText = formatRawCode(barcode.text);
  const hasMatches = items.length > 0;
  const noMatchKind = code ? 'unknown' : 'unreadable';
  const kind = hasMatches ? 'choose' : noMatchKind;

  function createItem(itemCode: EquipmentCode) {
    const notes = rawText === itemCode.serial ? null : t('code.note', { text: rawText });
    navigation.replace('ItemForm', { prefill: { ...toItemPrefill(itemCode), notes } });
  }

  return (
    <List
      items={items.map(toItemTarget)}
      getKey={(target) => target.record.id}
      renderItem={(target) => <TargetRow target={target} onPress={() => onOpen(target)} />}
      emptyState={null}
      header={
        <ScanMessage
          isActive={false}
          icon={ICONS[kind]}
          tone={kind === 'unreadable' ? 'danger' : 'warning'}
          size={PULSE_SIZE}
          title={t(`code.${kind}.title`)}
          message={t(`code.${kind}.message`)}
        >
          {!hasMatches && <CodeFacts code={code} rawText={rawText} />}
        </ScanMessage>
      }
      footer={
        <>
          {code && (
            <Button
              variant={hasMatches ? 'secondary' : 'primary'}
              label={t('createItem')}
              icon="add"
              onPress={() => createItem(code)}
            />
          )}
          <Button
            variant={code ? 'plain' : 'primary'}
            label={t('scanAgain')}
            icon={code ? undefined : 'scan-outline'}
            onPress={onScanAgain}
          />
        </>
      }
    />
  );
}
