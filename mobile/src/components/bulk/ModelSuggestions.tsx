import { useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ItemType } from '@/api/types';
import { Icon, Notice, Row, RowGroup, Text, Thumbnail } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { mergeAttachments, suggestModels, type ModelTemplate } from '@/lib/bulk/modelTemplates';
import { getCategoryName } from '@/lib/categories';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { ItemForm } from '@/lib/items/itemForm';
import { getModelKey } from '@/lib/serial';
import { getModelName } from '@/lib/targets';

const THUMBNAIL_SIZE = 40;

interface ModelSuggestionsProps {
  form: UseFormReturn<ItemForm>;
  /** Undefined offers models of every type. */
  itemTypes: readonly ItemType[] | undefined;
}

/** Offers the company's models that match what is typed. Choosing one fills in the form. */
export function ModelSuggestions({ form, itemTypes }: ModelSuggestionsProps) {
  const { t } = useTranslation('bulk');
  const { t: translateCatalog } = useTranslation('catalog');
  const { control, getValues, setValue } = form;
  const records = useCompanyRecords();
  const [manufacturer, model] = useWatch({ control, name: ['manufacturer', 'model'] });
  const [initialValues] = useState(() => ({ ...getValues() }));
  const [appliedTemplate, setAppliedTemplate] = useState<ModelTemplate | null>(null);
  const suggestions = useMemo(
    () => suggestModels(records, { manufacturer, model }, itemTypes),
    [records, manufacturer, model, itemTypes],
  );
  const source = appliedTemplate ?? initialValues;

  function applyTemplate(template: ModelTemplate) {
    const attachments = mergeAttachments(getValues(), template, records.items.toArray());
    const values = { ...template, ...attachments };
    for (const name of Object.keys(values) as (keyof ModelTemplate)[])
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
    setAppliedTemplate(template);
  }

  if (source.model && getModelKey(source) === getModelKey({ manufacturer, model }))
    return appliedTemplate && <Notice tone="success" message={t('models.applied')} />;
  if (suggestions.length === 0) return null;
  return (
    <>
      <Text variant="caption">{t('models.hint')}</Text>
      <RowGroup>
        {suggestions.map(({ template, itemCount }) => (
          <Row
            key={getModelKey(template)}
            title={getModelName(template)}
            subtitle={joinDetails(
              getCategoryName(translateCatalog, template.category),
              t('models.itemCount', { count: itemCount }),
            )}
            leading={<Thumbnail pictogram={template.category} size={THUMBNAIL_SIZE} />}
            trailing={<Icon name="add-circle-outline" />}
            onPress={() => applyTemplate(template)}
          />
        ))}
      </RowGroup>
    </>
  );
}
