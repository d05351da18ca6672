import { memo, useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { ItemType } from '@/api/types';
import { ModelSuggestions } from '@/components/bulk/ModelSuggestions';
import { SectionLabel, SelectField, TextField } from '@/components/ui';
import { useIntervalRule } from '@/hooks/compliance/useIntervalRule';
import { useRuleSet } from '@/hooks/compliance/useRuleSet';
import { useCompanyView } from '@/hooks/data';
import { findBuiltInCategory, getCategoryName } from '@/lib/categories';
import { listCategoryKeys } from '@/lib/checklists';
import { findProductStandard } from '@/lib/compliance/ruleSets';
import { ITEM_TYPES, type ItemForm } from '@/lib/items/itemForm';

/** The form's initial and current category stay on offer even when the company has no checklist for them. */
function useCategoryOptions({ control, formState }: UseFormReturn<ItemForm>) {
  const { t } = useTranslation('catalog');
  const companyKeys = useCompanyView(useShallow((view) => listCategoryKeys(view.records)));
  const ruleSet = useRuleSet();
  const initialCategory = formState.defaultValues?.category;
  const currentCategory = useWatch({ control, name: 'category' });
  return useMemo(() => {
    const keys = new Set(companyKeys);
    if (initialCategory) keys.add(initialCategory);
    if (currentCategory) keys.add(currentCategory);
    return Array.from(keys, (key) => ({
      value: key,
      label: getCategoryName(t, key),
      description: findProductStandard(ruleSet, key),
      pictogram: key,
    }));
  }, [companyKeys, initialCategory, currentCategory, ruleSet, t]);
}

interface ItemProductFieldsProps {
  form: UseFormReturn<ItemForm>;
  /** New items are offered known models and the default interval of their category. */
  isNew: boolean;
  /** Limits the offered models. Pass a constant. */
  suggestedTypes?: readonly ItemType[];
}

/** What all items of one model have in common. */
export const ItemProductFields = memo(function ItemProductFields({
  form,
  isNew,
  suggestedTypes,
}: ItemProductFieldsProps) {
  const { t } = useTranslation(['items', 'catalog']);
  const { control, getValues, setValue } = form;
  const categoryOptions = useCategoryOptions(form);
  const { getIntervalForCategory } = useIntervalRule();
  const shownCategory = useWatch({ control, name: 'category' });

  function applyCategoryDefaults(category: string) {
    const itemType = findBuiltInCategory(category)?.itemType;
    if (itemType) setValue('type', itemType, { shouldDirty: true });
    if (!isNew) return;
    const previous = { category: shownCategory, intervalMonths: getValues('intervalMonths') };
    setValue('intervalMonths', getIntervalForCategory(previous, category), { shouldDirty: true });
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
      {isNew && <ModelSuggestions form={form} itemTypes={suggestedTypes} />}
      <SelectField
        control={control}
        name="category"
        label={t('fields.category')}
        hint={t('form.hints.category')}
        options={categoryOptions}
        onSelect={applyCategoryDefaults}
      />
      <SelectField
        control={control}
        name="type"
        label={t('fields.type')}
        options={ITEM_TYPES.map((type) => ({ value: type, label: t(`catalog:itemType.${type}`) }))}
      />
    </>
  );
});
