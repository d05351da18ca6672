import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EquipmentFieldProps } from '@/components/equipment/fieldProps';
import { Button, Field, PickerControl } from '@/components/ui';
import type { TagBinding } from '@/hooks/scan/useTagBinding';

/** The form value is the tag's UID, or null. Save it with `binding.listMutations`. */
export function TagField<Values extends FieldValues>({
  control,
  name,
  hint,
  binding,
}: Omit<EquipmentFieldProps<Values, string | null>, 'label'> & { binding: TagBinding }) {
  const { t } = useTranslation('scan');
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const label = t('field.label');

  async function chooseTag() {
    const tagUid = await binding.chooseTag();
    if (tagUid) onChange(tagUid);
  }

  return (
    <Field
      label={label}
      hint={hint ?? t(value ? 'field.boundHint' : 'field.hint')}
      isOptional
      error={fieldState.error?.message}
    >
      {value ? (
        <PickerControl
          ref={ref}
          label={label}
          valueText={value}
          placeholder={t('bind.action')}
          icon="nfc"
          isInvalid={fieldState.invalid}
          onPress={chooseTag}
          onClear={() => onChange(null)}
        />
      ) : (
        <Button variant="secondary" label={t('bind.action')} icon="nfc" onPress={chooseTag} />
      )}
    </Field>
  );
}
