import { useTranslation } from 'react-i18next';

import { TargetFormGate } from '@/components/equipment/TargetFormGate';
import { RecallModelFields } from '@/components/recalls/RecallModelFields';
import { RecallReviewSheet } from '@/components/recalls/RecallReviewSheet';
import {
  ActionBar,
  Button,
  DateField,
  Header,
  NoPermissionState,
  Screen,
  SectionLabel,
  Text,
  TextField,
} from '@/components/ui';
import { useRole } from '@/hooks/data';
import { useRecallForm } from '@/hooks/recalls/useRecallForm';
import { canCreateRecall } from '@/lib/permissions';

const SERIAL_FIELDS = ['serialFrom', 'serialTo'] as const;

export function RecallFormScreen() {
  const { t } = useTranslation('safety');
  const { form, reviewedRecall, openReview, closeReview, submission } = useRecallForm();
  const { submit, isSubmitting, errorMessage } = submission;
  const { control } = form;
  const title = t('recall.form.title');
  const header = <Header leading="close" title={title} />;

  if (!canCreateRecall(useRole())) {
    return (
      <Screen header={header}>
        <NoPermissionState />
      </Screen>
    );
  }
  return (
    <TargetFormGate title={title}>
      <Screen
        header={header}
        footer={
          <ActionBar>
            <Button label={t('recall.form.review')} icon="arrow-forward" onPress={openReview} />
          </ActionBar>
        }
      >
        <RecallModelFields form={form} />
        <SectionLabel label={t('recall.form.ranges')} />
        <Text variant="secondary">{t('recall.form.rangesHint')}</Text>
        {SERIAL_FIELDS.map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`recall.form.${name}`)}
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ))}
        <DateField
          control={control}
          name="manufacturedFrom"
          label={t('recall.form.manufacturedFrom')}
          hint={t('recall.form.monthOnlyHint')}
          isOptional
          allowsMonthOnly
        />
        <DateField
          control={control}
          name="manufacturedTo"
          label={t('recall.form.manufacturedTo')}
          isOptional
        />
        <TextField
          control={control}
          name="note"
          label={t('note')}
          placeholder={t('recall.form.notePlaceholder')}
          isOptional
          multiline
        />
        {reviewedRecall && (
          <RecallReviewSheet
            recall={reviewedRecall}
            isSaving={isSubmitting}
            errorMessage={errorMessage}
            onSave={submit}
            onClose={closeReview}
          />
        )}
      </Screen>
    </TargetFormGate>
  );
}
