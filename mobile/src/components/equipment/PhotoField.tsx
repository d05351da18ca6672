import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@/components/feedback/useAction';
import { Button, Field, IconButton, Thumbnail } from '@/components/ui';
import { useAddPhoto } from '@/hooks/equipment/useAddPhoto';

import type { EquipmentFieldProps } from './fieldProps';
import { PhotoView } from './PhotoView';

const PHOTO_SIZE = 72;

/** The form value is the photo's `fileRef`, or null. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: EquipmentFieldProps<Values, string | null>) {
  const { t } = useTranslation('items');
  const addPhoto = useAddPhoto();
  const { runAction, isRunning } = useAction();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;

  async function choosePhoto() {
    const fileRef = await addPhoto();
    if (fileRef) onChange(fileRef);
  }

  return (
    <Field
      label={label ?? t('photo.label')}
      hint={hint}
      isOptional
      error={fieldState.error?.message}
    >
      <View className="flex-row items-center gap-3">
        {value ? (
          <PhotoView fileRef={value} accessibilityLabel={t('photo.view')} size={PHOTO_SIZE} />
        ) : (
          <View className="rounded-control border border-dashed border-borderControl">
            <Thumbnail icon="image-outline" size={PHOTO_SIZE} />
          </View>
        )}
        <Button
          variant="secondary"
          size="small"
          icon="camera-outline"
          label={t(value ? 'photo.replace' : 'photo.add')}
          isLoading={isRunning}
          className="shrink"
          onPress={() => runAction(choosePhoto)}
        />
        {!!value && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            accessibilityLabel={t('photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}
