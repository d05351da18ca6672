import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductStep } from '@/components/bulk/ProductStep';
import { ReviewStep } from '@/components/bulk/ReviewStep';
import { SerialsStep } from '@/components/bulk/SerialsStep';
import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { NoUnitState } from '@/components/items/NoUnitState';
import { DetailSkeleton, Header, Screen } from '@/components/ui';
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
  const isReady = useCompanyView((view) => view.status === 'ready');
  const units = useCompanyView((view) => view.records.units);
  const templateItem = useCompanyView((view) => view.records.items.get(templateItemId));

  function renderState(state: ReactNode) {
    return <Screen header={<Header leading="close" title={t('product.title')} />}>{state}</Screen>;
  }

  if (!isReady) return renderState(<RecordsPendingState skeleton={<DetailSkeleton />} />);
  if (units.size === 0) return renderState(<NoUnitState />);

  const defaultValues = toItemFormValues({
    ...(templateItem && toModelTemplate(templateItem)),
    unitId: unitId ?? templateItem?.unitId ?? getOnlyUnitId(units),
  });
  return (
    <BulkSteps
      defaultValues={defaultValues}
      onSaved={(itemIds) => navigation.replace('BindTags', { itemIds })}
    />
  );
}
