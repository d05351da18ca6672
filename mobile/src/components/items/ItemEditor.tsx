import { useTranslation } from 'react-i18next';

import { UnitField } from '@/components/equipment/UnitField';
import { FormScreen } from '@/components/feedback/FormScreen';
import { TagField } from '@/components/scan/TagField';
import { Deferred } from '@/components/ui';
import { useItemForm, type ItemFormOptions } from '@/hooks/items/useItemForm';
import { isItemUnitReadOnly } from '@/lib/assignment';
import { COMPONENT_ITEM_TYPES } from '@/lib/items/itemForm';

import { ItemAttachmentFields } from './ItemAttachmentFields';
import { ItemIdentityFields } from './ItemIdentityFields';
import { ItemProductFields } from './ItemProductFields';
import { ItemScheduleFields } from './ItemScheduleFields';

export function ItemEditor(props: ItemFormOptions) {
  const { item, fallSystemId } = props;
  const { t } = useTranslation(['items', 'common']);
  const { form, tagBinding, submission } = useItemForm(props);
  const { control } = form;
  const isUnitReadOnly = item ? isItemUnitReadOnly(item) : fallSystemId !== undefined;
  return (
    <FormScreen
      label={item?.serial}
      title={t(item ? 'form.editTitle' : 'form.newTitle')}
      submission={submission}
    >
      <ItemProductFields
        form={form}
        isNew={!item}
        suggestedTypes={fallSystemId ? COMPONENT_ITEM_TYPES : undefined}
      />
      <ItemIdentityFields form={form} />
      <TagField control={control} name="tagUid" binding={tagBinding} />
      <UnitField
        control={control}
        name="unitId"
        disabled={isUnitReadOnly}
        hint={isUnitReadOnly ? t('form.hints.unitReadOnly') : undefined}
      />
      <Deferred>
        <ItemScheduleFields control={control} item={item} />
        <ItemAttachmentFields control={control} />
      </Deferred>
    </FormScreen>
  );
}
