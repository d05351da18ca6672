import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { FilterChips, NumberField, Sheet, useToast } from '@/components/ui';
import { useSessionActions, useUser } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import { ReminderForm } from '@/lib/settings/reminderForm';

const PRESET_OPTIONS = ['7', '14', '30', '60', '90'].map((value) => ({ value, label: value }));

export function ReminderSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const { updateProfile } = useSessionActions();
  const showToast = useToast();
  const form = useForm<ReminderForm>({
    defaultValues: { reminderDays: useUser().reminderDays },
    resolver: createFormResolver(ReminderForm),
  });
  const dayCount = useWatch({ control: form.control, name: 'reminderDays' });
  const submission = useFormSubmit(form, async ({ reminderDays }) => {
    await updateProfile({ reminderDays: reminderDays ?? undefined });
    onClose();
    showToast(t('common:saved'));
  });
  return (
    <Sheet
      isOpen
      title={t('reminders.title')}
      onClose={onClose}
      footer={<SubmitBar label={t('common:actions.save')} submission={submission} />}
    >
      <NumberField
        control={form.control}
        name="reminderDays"
        label={t('reminders.label')}
        hint={t('reminders.hint')}
      />
      <FilterChips
        accessibilityLabel={t('reminders.presets')}
        layout="wrap"
        options={PRESET_OPTIONS}
        value={String(dayCount)}
        onChange={(value) => form.setValue('reminderDays', Number(value), { shouldValidate: true })}
      />
    </Sheet>
  );
}
