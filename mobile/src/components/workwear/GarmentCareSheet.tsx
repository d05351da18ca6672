import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { FormSheet } from '@/components/feedback/FormSheet';
import { useFormSubmit } from '@/components/feedback/useAction';
import { Notice, TextField, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { createFormResolver, toOptionalText } from '@/lib/forms/formRules';
import { getWashState } from '@/lib/workwear/washLimit';
import { CareForm } from '@/lib/workwear/workwearForms';

interface GarmentCareSheetProps {
  item: Item;
  reason: CareForm['reason'];
  onClose: () => void;
}

export function GarmentCareSheet({ item, reason, onClose }: GarmentCareSheetProps) {
  const { t } = useTranslation(['workwear', 'common']);
  const enqueue = useEnqueue();
  const showToast = useToast();
  const form = useForm<CareForm>({
    defaultValues: { reason, note: '' },
    resolver: createFormResolver(CareForm),
  });
  const submission = useFormSubmit(form, async ({ note }) => {
    const payload = { reason, note: toOptionalText(note) };
    await enqueue({ type: 'item.service', recordId: item.id, payload });
    onClose();
    showToast(t(`care.${reason}.done`));
  });
  const isWash = reason === 'wash';
  const stateAfterWash = getWashState({ ...item, washCount: item.washCount + 1 });
  return (
    <FormSheet
      label={joinDetails(item.model, item.serial)}
      title={t(`care.${reason}.action`)}
      submitLabel={t('common:actions.save')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      {isWash && stateAfterWash === 'limitReached' && (
        <Notice tone="warning" message={t('care.lastWash', { number: item.washCount + 1 })} />
      )}
      {isWash && stateAfterWash === 'limitExceeded' && (
        <Notice
          tone="danger"
          message={t('care.excessWash', { number: item.washCount + 1, limit: item.washLimit })}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t(`care.${reason}.note`)}
        isOptional={isWash}
        multiline
      />
    </FormSheet>
  );
}
