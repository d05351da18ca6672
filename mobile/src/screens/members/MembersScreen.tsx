import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { InviteRow, MemberRow } from '@/components/members/MembershipRows';
import { MembershipsFallback } from '@/components/members/MembershipsFallback';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  Notice,
  Screen,
  SectionList,
} from '@/components/ui';
import { useCompany } from '@/hooks/data';
import { useMemberships } from '@/hooks/members/useMemberships';
import { groupMemberships } from '@/lib/members/memberships';
import type { RootScreenProps } from '@/navigation/types';

const STATUSES = ['active', 'invited'] as const;

export function MembersScreen({ navigation }: RootScreenProps<'Members'>) {
  const { t } = useTranslation('members');
  const query = useMemberships();
  const header = <Header label={useCompany().name} title={t('title')} helpTopic="account" />;
  const { memberships } = query;
  if (!query.isAllowed || !memberships) {
    return (
      <Screen header={header}>
        <MembershipsFallback query={query} />
      </Screen>
    );
  }

  const groups = groupMemberships(memberships);
  const sections = STATUSES.filter((status) => groups[status].length > 0).map((status) => ({
    key: status,
    label: t(`sections.${status}`, { total: groups[status].length }),
    items: groups[status],
  }));

  function renderMembership(membership: Membership) {
    const MembershipRow = membership.status === 'invited' ? InviteRow : MemberRow;
    const openDetail = () => navigation.navigate('MemberDetail', { membershipId: membership.id });
    return <MembershipRow membership={membership} onPress={openDetail} />;
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          {header}
          {query.error && (
            <Notice tone="warning" icon="cloud-offline-outline" message={t('stale')} />
          )}
        </>
      }
      footer={
        <ActionBar>
          <Button
            label={t('invite.title')}
            icon="person-add-outline"
            onPress={() => navigation.navigate('InviteMember')}
          />
        </ActionBar>
      }
    >
      <SectionList
        sections={sections}
        getKey={({ id }) => id}
        renderItem={renderMembership}
        onRefresh={query.refetch}
        emptyState={null}
        footer={
          memberships.length === 1 && (
            <EmptyState
              icon="people-outline"
              helpTopic="account"
              title={t('alone.title')}
              message={t('alone.message')}
            />
          )
        }
      />
    </Screen>
  );
}
