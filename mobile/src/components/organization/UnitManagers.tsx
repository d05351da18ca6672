import { useTranslation } from 'react-i18next';

import { Avatar, Row, RowGroup, SectionLabel } from '@/components/ui';
import { useCompanyRecords, useCompanyView, useRole } from '@/hooks/data';
import { listResponsibleManagers } from '@/lib/organization/unitOverview';
import { canManageMembers } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function UnitManagers({ unitId }: { unitId: string }) {
  const { t } = useTranslation('organization');
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const canManage = canManageMembers(useRole());
  const unitManagers = useCompanyView((view) => view.scope.unitManagers);
  const entries = listResponsibleManagers(records, unitManagers, unitId);
  const membersAction = {
    label: t('detail.openMembers'),
    onPress: () => navigation.navigate('Members'),
  };
  return (
    <>
      <SectionLabel label={t('detail.managers')} action={canManage ? membersAction : undefined} />
      <RowGroup>
        {entries.map(({ manager, unit }) => (
          <Row
            key={manager.userId}
            leading={<Avatar name={manager.name} />}
            title={manager.name}
            subtitle={t('detail.managerOf', { name: unit.name })}
          />
        ))}
        {entries.length === 0 && (
          <Row
            icon="person-outline"
            title={t('detail.noManager')}
            subtitle={t('detail.noManagerHint')}
          />
        )}
      </RowGroup>
    </>
  );
}
