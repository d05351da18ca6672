import { useTranslation } from 'react-i18next';

import { ProductStep } from '@/components/bulk/ProductStep';
import { ReviewStep } from '@/components/bulk/ReviewStep';
import { SerialsStep } from '@/components/bulk/SerialsStep';
import { TargetFormGate } from '@/components/equipment/TargetFormGate';
import { useBulkRegistration } from '@/hooks/bulk/useBulkRegistration';
import { useCompanyView } from '@/hooks/data';
import { toModelTemplate } from '@/lib/bulk/modelTemplates';
import { getOnlyUnitId, toItemFormValues, type ItemForm } from '@/lib/items/itemForm';
import type { RootScreenProps } from '@/navigation/types';

const STEP_COMPONENTS = { product: ProductStep, serials: SerialsStep, review: ReviewStep };

interface BulkStepsProps {
  defaultValues: ItemForm;
  onSaved: (itemIds: string[]) => void;
}

function BulkSteps({ defaultValues, onSaved }: BulkStepsProps) {
  const registration = useBulkRegistration(defaultValues, onSaved);
  const Step = STEP_COMPONENTS[registration.step];
  return <Step registration={registration} />;
}

export function BulkRegisterScreen({ route, navigation }: RootScreenProps<'BulkRegister'>) {
  const { t } = useTranslation('bulk');
  const { templateItemId, unitId } = route.params ?? {};
  const units = useCompanyView((view) => view.records.units);
  const templateItem = useCompanyView((view) => view.records.items.get(templateItemId));

  const defaultValues = toItemFormValues({
    ...(templateItem && toModelTemplate(templateItem)),
    unitId: unitId ?? templateItem?.unitId ?? getOnlyUnitId(units),
  });
  return (
    <TargetFormGate title={t('product.title')}>
      <BulkSteps
        defaultValues={defaultValues}
        onSaved={(itemIds) => navigation.replace('BindTags', { itemIds })}
      />
    </TargetFormGate>
  );
}
