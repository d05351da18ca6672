import { useTranslation } from 'react-i18next';

import { InviteDetail } from '@/components/members/InviteDetail';
import { MemberDetail } from '@/components/members/MemberDetail';
import { MembershipsFallback } from '@/components/members/MembershipsFallback';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useMemberships } from '@/hooks/members/useMemberships';
import { isLastAdmin } from '@/lib/members/memberships';
import type { RootScreenProps } from '@/navigation/types';

export function MemberDetailScreen({ route, navigation }: RootScreenProps<'MemberDetail'>) {
  const { t } = useTranslation(['members', 'common']);
  const { membershipId, isEmailSent } = route.params;
  const query = useMemberships();
  const memberships = query.isAllowed ? query.memberships : undefined;
  const membership = memberships?.find(({ id }) => id === membershipId);

  if (!memberships || !membership) {
    return (
      <Screen header={<Header title={t('member.label')} />}>
        {memberships ? (
          <EmptyState
            icon="person-outline"
            title={t('gone.title')}
            message={t('gone.message')}
            action={{
              label: t('common:actions.goBack'),
              icon: 'arrow-back',
              onPress: navigation.goBack,
            }}
          />
        ) : (
          <MembershipsFallback query={query} />
        )}
      </Screen>
    );
  }
  if (membership.status === 'invited')
    return <InviteDetail invite={membership} isEmailSent={isEmailSent} />;
  return <MemberDetail member={membership} isLastAdmin={isLastAdmin(memberships, membershipId)} />;
}
