import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionLabel, SelectField, TextField } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { findBuiltInCategory, getCategoryName } from '@/lib/categories';
import { listCategoryKeys } from '@/lib/checklists';
import { ITEM_TYPES, type ItemForm } from '@/lib/items/itemForm';

/** `initialCategory` stays on offer even when the company has no checklist for it. */
function useCategoryOptions(initialCategory: string | null | undefined) {
  const { t } = useTranslation('catalog');
  const records = useCompanyRecords();
  return useMemo(() => {
    const keys = new Set(listCategoryKeys(records));
    if (initialCategory) keys.add(initialCategory);
    return Array.from(keys, (key) => ({
      value: key,
      label: getCategoryName(t, key),
      description: findBuiltInCategory(key)?.standard ?? undefined,
      pictogram: key,
    }));
  }, [records, initialCategory, t]);
}

/** What all items of one model have in common. */
export function ItemProductFields({ form }: { form: UseFormReturn<ItemForm> }) {
  const { t } = useTranslation(['items', 'catalog']);
  const { control, setValue, formState } = form;
  const categoryOptions = useCategoryOptions(formState.defaultValues?.category);

  function applyCategoryType(category: string) {
    const itemType = findBuiltInCategory(category)?.itemType;
    if (itemType) setValue('type', itemType, { shouldDirty: true });
  }

  return (
    <>
      <SectionLabel label={t('form.sections.product')} />
      <TextField
        control={control}
        name="manufacturer"
        label={t('fields.manufacturer')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="model"
        label={t('fields.model')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="category"
        label={t('fields.category')}
        hint={t('form.hints.category')}
        options={categoryOptions}
        onSelect={applyCategoryType}
      />
      <SelectField
        control={control}
        name="type"
        label={t('fields.type')}
        options={ITEM_TYPES.map((type) => ({ value: type, label: t(`catalog:itemType.${type}`) }))}
      />
    </>
  );
}
