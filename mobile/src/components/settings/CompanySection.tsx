import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionLabel } from '@/components/ui';
import { useCompany, useCompanyView } from '@/hooks/data';
import { useRoleText } from '@/hooks/members/useRoleText';
import { getTimeZoneLabel } from '@/lib/auth/regions';
import { canEditCompany, canManageMembers } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { LeaveCompanyAction } from './LeaveCompanyAction';

export function CompanySection() {
  const { t } = useTranslation(['settings', 'home']);
  const navigation = useRootNavigation();
  const { name, address, timeZone } = useCompany();
  const scope = useCompanyView((view) => view.scope);
  const roleText = useRoleText(scope);
  return (
    <>
      <SectionLabel label={name} />
      <RowGroup>
        <Row
          icon="business-outline"
          title={t('company.details')}
          subtitle={[address, getTimeZoneLabel(timeZone)].filter(Boolean).join('\n')}
          onPress={
            canEditCompany(scope.role) ? () => navigation.navigate('EditCompany') : undefined
          }
        />
        {canManageMembers(scope.role) && (
          <Row
            icon="key-outline"
            title={t('home:more.Members.title')}
            subtitle={t('home:more.Members.subtitle')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        <Row icon="id-card-outline" title={t('company.role')} value={roleText} />
      </RowGroup>
      <LeaveCompanyAction />
    </>
  );
}
