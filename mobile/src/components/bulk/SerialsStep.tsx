import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Row, RowGroup, Screen, SegmentedControl } from '@/components/ui';
import type { BulkRegistration } from '@/hooks/bulk/useBulkRegistration';
import type { BulkPreview } from '@/lib/bulk/bulkPreview';
import { SERIAL_METHODS, type SerialInput } from '@/lib/bulk/serialInput';

import { BulkHeader } from './BulkHeader';
import { SerialFields } from './SerialFields';
import { SerialScanner } from './SerialScanner';

function PreviewSummary({ preview: { newRows, skippedRows } }: { preview: BulkPreview }) {
  const { t } = useTranslation('bulk');
  const [first, last] = [newRows[0]?.payload.serial, newRows.at(-1)?.payload.serial];
  return (
    <RowGroup>
      {newRows.length > 0 && (
        <Row
          icon="checkmark-circle"
          iconColor="success"
          title={t('newCount', { count: newRows.length })}
          subtitle={first === last ? first : t('serials.span', { first, last })}
        />
      )}
      {skippedRows[0] && (
        <Row
          icon="warning"
          iconColor="warning"
          title={t('skippedCount', { count: skippedRows.length })}
          subtitle={t('serials.skippedHint')}
        />
      )}
    </RowGroup>
  );
}

export function SerialsStep({ registration }: { registration: BulkRegistration }) {
  const { t } = useTranslation('bulk');
  const { serialInput, updateSerialInput, serialError, preview, setStep } = registration;
  // A range is reversed or mismatched during most of its typing.
  const [showsError, setShowsError] = useState(false);
  const isScanning = serialInput.method === 'scan';
  const error = showsError && serialError ? t(`serials.errors.${serialError}`) : undefined;

  function changeMethod(method: SerialInput['method']) {
    updateSerialInput(() => ({ method }));
    setShowsError(false);
  }

  return (
    <Screen
      layout={isScanning ? 'fixed' : 'scroll'}
      header={
        <>
          <BulkHeader registration={registration} />
          <SegmentedControl
            accessibilityLabel={t('serials.methodLabel')}
            options={SERIAL_METHODS.map((value) => ({
              value,
              label: t(`serials.method.${value}`),
            }))}
            value={serialInput.method}
            onChange={changeMethod}
          />
        </>
      }
      footer={
        <ActionBar
          errorMessage={isScanning ? error : undefined}
          caption={isScanning ? t('newCount', { count: preview?.newRows.length ?? 0 }) : undefined}
        >
          <Button
            label={t('serials.review')}
            icon="arrow-forward"
            onPress={() => (serialError ? setShowsError(true) : setStep('review'))}
          />
        </ActionBar>
      }
    >
      {isScanning ? (
        <SerialScanner registration={registration} />
      ) : (
        <>
          <SerialFields registration={registration} error={error} />
          {preview && <PreviewSummary preview={preview} />}
        </>
      )}
    </Screen>
  );
}
