import { useTranslation } from 'react-i18next';

import { RoleFields } from '@/components/members/RoleFields';
import { ActionBar, Button, Header, NoPermissionState, Screen, TextField } from '@/components/ui';
import { useCompany, useRole } from '@/hooks/data';
import { useInviteForm } from '@/hooks/members/useInviteForm';
import { canManageMembers } from '@/lib/permissions';

export function InviteMemberScreen() {
  const { t } = useTranslation('members');
  const { control, submit, isSubmitting, errorMessage } = useInviteForm();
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
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={t('invite.submit')}
            icon="arrow-forward"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
      }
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
