import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/feedback/SubmitBar';
import { RoleFields } from '@/components/members/RoleFields';
import { Header, NoPermissionState, Screen, TextField } from '@/components/ui';
import { useCompany, useRole } from '@/hooks/data';
import { useInviteForm } from '@/hooks/members/useInviteForm';
import { canManageMembers } from '@/lib/permissions';

export function InviteMemberScreen() {
  const { t } = useTranslation('members');
  const { control, submission } = useInviteForm();
  const header = <Header leading="close" label={useCompany().name} title={t('invite.title')} />;
  if (!canManageMembers(useRole())) {
    return (
      <Screen header={header}>
        <NoPermissionState />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<SubmitBar label={t('invite.submit')} icon="arrow-forward" submission={submission} />}
    >
      <RoleFields control={control} />
      <TextField
        control={control}
        name="email"
        label={t('invite.email')}
        hint={t('invite.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        isOptional
      />
    </Screen>
  );
}
