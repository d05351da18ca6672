import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';

/** The company, the units above a manager's branch, then `unitNames`. */
export function Breadcrumbs({ unitNames = [] }: { unitNames?: readonly string[] }) {
  const { t } = useTranslation('organization');
  const companyName = useCompanyView((view) => view.company.name);
  const ancestorUnits = useCompanyView((view) => view.scope.ancestorUnits);
  const names = [companyName, ...ancestorUnits.map(({ name }) => name), ...unitNames];
  return (
    <Text
      variant="secondary"
      numberOfLines={2}
      aria-label={t('breadcrumbs', { names: names.join(', ') })}
    >
      {names.join(' › ')}
    </Text>
  );
}
