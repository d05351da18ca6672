import { useTranslation } from 'react-i18next';

import { UnitField } from '@/components/equipment/UnitField';
import { ItemAttachmentFields } from '@/components/items/ItemAttachmentFields';
import { ItemProductFields } from '@/components/items/ItemProductFields';
import { ItemScheduleFields } from '@/components/items/ItemScheduleFields';
import { ActionBar, Button, Screen } from '@/components/ui';
import type { BulkRegistration } from '@/hooks/bulk/useBulkRegistration';

import { BulkHeader } from './BulkHeader';

export function ProductStep({ registration }: { registration: BulkRegistration }) {
  const { t } = useTranslation(['bulk', 'common']);
  const { form, submitProduct } = registration;
  return (
    <Screen
      header={<BulkHeader registration={registration} />}
      footer={
        <ActionBar caption={t('product.caption')}>
          <Button
            label={t('common:actions.continue')}
            icon="arrow-forward"
            onPress={() => submitProduct()}
          />
        </ActionBar>
      }
    >
      <ItemProductFields form={form} isNew />
      <UnitField control={form.control} name="unitId" />
      <ItemScheduleFields control={form.control} item={undefined} />
      <ItemAttachmentFields control={form.control} />
    </Screen>
  );
}
