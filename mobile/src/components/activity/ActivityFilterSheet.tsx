import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, DateField, SelectField, Sheet } from '@/components/ui';
import { useToday } from '@/hooks/data';
import { ActivityFilterForm } from '@/lib/activity/activity';
import { createFormResolver } from '@/lib/forms/formRules';

const DATE_FIELDS = ['fromOn', 'toOn'] as const;

interface ActivityFilterSheetProps {
  filters: ActivityFilterForm;
  userOptions: readonly { value: string; label: string }[];
  onApply: (filters: ActivityFilterForm) => void;
  onClose: () => void;
}

export function ActivityFilterSheet({
  filters,
  userOptions,
  onApply,
  onClose,
}: ActivityFilterSheetProps) {
  const { t } = useTranslation(['activity', 'common']);
  const today = useToday();
  const { control, handleSubmit } = useForm({
    defaultValues: filters,
    resolver: createFormResolver(ActivityFilterForm),
  });

  function applyFilters(values: ActivityFilterForm) {
    onApply(values);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('common:actions.filter')}
      onClose={onClose}
      footer={
        <ActionBar
          secondary={
            <Button
              variant="secondary"
              label={t('common:actions.clear')}
              onPress={() => applyFilters({ ...new ActivityFilterForm() })}
            />
          }
        >
          <Button
            label={t('common:actions.apply')}
            icon="checkmark"
            onPress={() => handleSubmit(applyFilters)()}
          />
        </ActionBar>
      }
    >
      <SelectField
        control={control}
        name="userId"
        label={t('filters.userId')}
        placeholder={t('filters.anyone')}
        options={userOptions}
        isOptional
      />
      {DATE_FIELDS.map((name) => (
        <DateField
          key={name}
          control={control}
          name={name}
          label={t(`filters.${name}`)}
          maximumDate={today}
          isOptional
        />
      ))}
    </Sheet>
  );
}
