import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { useCompany, useRole } from '@/hooks/data';
import { useMemberships } from '@/hooks/members/useMemberships';
import { useFormats } from '@/i18n/useFormats';
import { countDaysBetween } from '@/lib/calendarDate';
import { canManageMembers } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** After this, an admin who still works alone is no longer asked. */
const MAX_COMPANY_AGE_DAYS = 7;

/** The last first-run step, until someone is invited. */
export function InviteTeamRow() {
  const { today, getInstantDate } = useFormats();
  const role = useRole();
  const ageDays = countDaysBetween(getInstantDate(useCompany().createdAt), today);
  return canManageMembers(role) && ageDays <= MAX_COMPANY_AGE_DAYS && <SoleMemberRow />;
}

function SoleMemberRow() {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const { memberships } = useMemberships();
  if (memberships?.length !== 1) return null;
  return (
    <RowGroup>
      <Row
        icon="person-add-outline"
        title={t('setup.team.title')}
        subtitle={t('setup.team.summary')}
        onPress={() => navigation.navigate('InviteMember')}
      />
    </RowGroup>
  );
}
