import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AttachedDocument } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { Button, Field, IconButton, Row, RowGroup } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useFiles } from '@/hooks/data';
import { getDocumentName, MAX_DOCUMENT_COUNT } from '@/lib/equipment/documents';
import { FileError } from '@/sync/files/fileTypes';

import type { EquipmentFieldProps } from './fieldProps';

/** Attaches PDFs. A file that is refused is named under the field, and the form value is unchanged. */
export function DocumentsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: EquipmentFieldProps<Values, AttachedDocument[]>) {
  const { t } = useTranslation('items');
  const { documentPicker } = useDeviceAdapters();
  const { importFile } = useFiles();
  const { runAction, isRunning, errorMessage } = useAction();
  const [fileError, setFileError] = useState<string>();
  const { field, fieldState } = useController({ control, name });
  const { onChange } = field;
  const documents: AttachedDocument[] = field.value;
  const isFull = documents.length >= MAX_DOCUMENT_COUNT;

  async function attachDocument() {
    setFileError(undefined);
    const picked = await documentPicker.pickDocument('pdf');
    if (!picked) return;
    try {
      const { fileRef } = await importFile(picked, { kind: 'pdf' });
      onChange([...documents, { fileRef, name: getDocumentName(picked.displayName) }]);
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      setFileError(t(`documents.${error.code}`, { name: picked.displayName }));
    }
  }

  return (
    <Field
      label={label ?? t('documents.label')}
      hint={
        isFull ? t('documents.limit', { limit: MAX_DOCUMENT_COUNT }) : (hint ?? t('documents.hint'))
      }
      isOptional
      error={fileError ?? errorMessage ?? fieldState.error?.message}
    >
      {documents.length > 0 && (
        <RowGroup>
          {documents.map((document) => (
            <Row
              key={document.fileRef}
              icon="document-text-outline"
              title={document.name}
              trailing={
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  accessibilityLabel={t('documents.remove', { name: document.name })}
                  disabled={isRunning}
                  onPress={() => onChange(documents.filter((other) => other !== document))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {!isFull && (
        <Button
          variant="secondary"
          icon="attach"
          label={t('documents.attach')}
          isLoading={isRunning}
          onPress={() => runAction(attachDocument)}
        />
      )}
    </Field>
  );
}
