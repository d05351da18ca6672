import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, Input, QuantityStepper } from '@/components/ui';
import type { BulkRegistration } from '@/hooks/bulk/useBulkRegistration';
import { MAX_SERIAL_COUNT } from '@/lib/bulk/serialList';
import { MAX_SERIAL_LENGTH } from '@/lib/serial';

type TextName = 'firstSerial' | 'lastSerial' | 'pastedText' | 'batchNumber';

interface SerialFieldsProps {
  registration: BulkRegistration;
  /** Shown beside the last field. */
  error: string | undefined;
}

/** The fields of the methods that take typed text. */
export function SerialFields({ registration, error }: SerialFieldsProps) {
  const { t } = useTranslation('bulk');
  const { serialInput, updateSerialInput } = registration;

  function renderTextField(
    name: TextName,
    fieldError?: string,
    inputProps: Partial<ComponentProps<typeof Input>> = { maxLength: MAX_SERIAL_LENGTH },
  ) {
    const label = t(`serials.${name}.label`);
    return (
      <Field key={name} label={label} hint={t(`serials.${name}.hint`)} error={fieldError}>
        <Input
          accessibilityLabel={label}
          placeholder={t(`serials.${name}.placeholder`)}
          autoCapitalize="characters"
          autoCorrect={false}
          isInvalid={fieldError !== undefined}
          value={serialInput[name]}
          onChangeText={(text) => updateSerialInput(() => ({ [name]: text }))}
          {...inputProps}
        />
      </Field>
    );
  }

  if (serialInput.method === 'range')
    return [renderTextField('firstSerial'), renderTextField('lastSerial', error)];
  if (serialInput.method === 'list')
    return renderTextField('pastedText', error, { multiline: true, className: 'h-48' });
  const batchNumberField = renderTextField('batchNumber');
  return (
    <>
      {batchNumberField}
      <Field label={t('serials.itemCount')} error={error}>
        <QuantityStepper
          accessibilityLabel={t('serials.itemCount')}
          minimum={1}
          maximum={MAX_SERIAL_COUNT}
          value={serialInput.batchItemCount}
          onChange={(batchItemCount) => updateSerialInput(() => ({ batchItemCount }))}
        />
      </Field>
    </>
  );
}
