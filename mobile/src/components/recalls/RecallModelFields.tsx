import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SelectSheet, TextField } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { groupItemsByModel } from '@/lib/lookups';
import type { RecallForm } from '@/lib/recalls/recallForm';
import { getModelName } from '@/lib/targets';
import { sortByText } from '@/lib/text';

const MODEL_FIELDS = ['manufacturer', 'model'] as const;

/** A recall matches by exact name, so the company's own spellings are offered before typing. */
export function RecallModelFields({ form }: { form: UseFormReturn<RecallForm> }) {
  const { t } = useTranslation(['safety', 'items']);
  const records = useCompanyRecords();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => {
    const modelOptions = [...groupItemsByModel(records).values()].flatMap((items) =>
      items.slice(0, 1).map((item) => ({
        value: item.id,
        label: getModelName(item),
        description: t('items:itemCount', { count: items.length }),
        pictogram: item.category,
      })),
    );
    return sortByText(modelOptions, (option) => option.label);
  }, [records, t]);

  function copyModel(itemId: string) {
    const item = records.items.get(itemId);
    if (!item) return;
    for (const name of MODEL_FIELDS)
      form.setValue(name, item[name], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      {options.length > 0 && (
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('recall.form.chooseModel')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {MODEL_FIELDS.map((name) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(`items:fields.${name}`)}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
      <SelectSheet
        isOpen={isOpen}
        title={t('recall.form.chooseModel')}
        options={options}
        value={null}
        onSelect={copyModel}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
