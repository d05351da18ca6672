import { memo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DocumentsField } from '@/components/equipment/DocumentsField';
import { PhotoField } from '@/components/equipment/PhotoField';
import { SectionLabel, TextField } from '@/components/ui';
import type { ItemForm } from '@/lib/items/itemForm';

export const ItemAttachmentFields = memo(function ItemAttachmentFields({
  control,
}: {
  control: Control<ItemForm>;
}) {
  const { t } = useTranslation(['items', 'export']);
  return (
    <>
      <SectionLabel label={t('form.sections.attachments')} />
      <PhotoField control={control} name="photoRef" />
      <DocumentsField control={control} name="documents" />
      <TextField
        control={control}
        name="manufacturerContact"
        label={t('export:card.manufacturerContact')}
        hint={t('export:card.contactHint')}
        isOptional
      />
      <TextField control={control} name="notes" label={t('fields.notes')} isOptional multiline />
    </>
  );
});
