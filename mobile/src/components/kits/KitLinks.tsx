import { useTranslation } from 'react-i18next';

import type { Kit } from '@/api/types';
import { HolderRow } from '@/components/equipment/HolderRow';
import { Row, RowGroup } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { getUnitLabel } from '@/lib/unitTree';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Who holds the kit, and its unit. */
export function KitLinks({ kit }: { kit: Kit }) {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  const holder = useCompanyView((view) => view.records.workers.get(kit.holderWorkerId));
  const unit = useCompanyView((view) => view.records.units.get(kit.unitId));
  const unitLabel = useCompanyView((view) => getUnitLabel(view.records, kit.unitId));
  return (
    <RowGroup>
      {holder && <HolderRow holder={holder} />}
      {unit && (
        <Row
          icon="business-outline"
          title={unitLabel ?? unit.name}
          value={t('fields.unitId')}
          onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
        />
      )}
    </RowGroup>
  );
}
