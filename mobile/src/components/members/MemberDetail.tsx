import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { LeaveCompanyAction } from '@/components/settings/LeaveCompanyAction';
import { Avatar, Header, ListRow, Notice, Screen } from '@/components/ui';
import { useRoleForm } from '@/hooks/members/useRoleForm';
import { getMemberName } from '@/lib/members/memberships';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { RemoveMembershipAction } from './RemoveMembershipAction';
import { RoleFields } from './RoleFields';

export function MemberDetail({
  member,
  isLastAdmin,
}: {
  member: Membership;
  isLastAdmin: boolean;
}) {
  const { t } = useTranslation('members');
  const navigation = useRootNavigation();
  const { control, isDirty, releaseGuard, isOwn, submission } = useRoleForm(member);
  const name = getMemberName(member);
  const role = useWatch({ control, name: 'role' });
  const mayLoseAccess = isDirty && !isOwn && role !== 'admin';

  function closeScreen(): void {
    releaseGuard();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('member.label')} />}
      footer={isDirty && <SubmitBar label={t('member.save')} submission={submission} />}
    >
      <ListRow
        title={isOwn ? t('you', { name }) : name}
        subtitle={member.email ?? undefined}
        leading={<Avatar name={name} variant={isOwn ? 'strong' : 'muted'} />}
      />
      {isLastAdmin && <Notice message={t('member.lastAdmin')} />}
      <RoleFields control={control} isLocked={isLastAdmin} />
      {mayLoseAccess && <Notice tone="warning" message={t('member.syncFirst')} />}
      {isOwn && !isLastAdmin && <LeaveCompanyAction />}
      {!isOwn && <RemoveMembershipAction membership={member} onRemoved={closeScreen} />}
    </Screen>
  );
}
