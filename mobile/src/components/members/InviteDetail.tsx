import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import {
  ActionBar,
  Button,
  Header,
  Notice,
  Screen,
  StatusChip,
  SummaryCard,
  SummaryFacts,
  Text,
} from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompany } from '@/hooks/data';
import { useInviteState } from '@/hooks/members/useInviteState';
import { useRoleText } from '@/hooks/members/useRoleText';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { RemoveMembershipAction } from './RemoveMembershipAction';

interface InviteDetailProps {
  invite: Membership;
  /** Known only straight after an invite with an email was created. */
  isEmailSent: boolean | undefined;
}

export function InviteDetail({ invite, isEmailSent }: InviteDetailProps) {
  const { t } = useTranslation('members');
  const { sharing } = useDeviceAdapters();
  const navigation = useRootNavigation();
  const company = useCompany().name;
  const roleText = useRoleText(invite);
  const { isExpired, chip, expiryText } = useInviteState(invite);
  const { runAction, errorMessage } = useAction();
  const { email, inviteCode: code } = invite;
  const shareCode = () =>
    sharing.shareText(t('invite.shareText', { company, code, date: expiryText }));
  return (
    <Screen
      header={<Header label={t('invite.label')} title={email ?? t('invite.code')} />}
      footer={
        !isExpired && (
          <ActionBar errorMessage={errorMessage}>
            <Button
              label={t('invite.share')}
              icon="share-outline"
              onPress={() => runAction(shareCode)}
            />
          </ActionBar>
        )
      }
    >
      <SummaryCard tone={chip.tone}>
        <StatusChip {...chip} />
        <Text variant="title" selectable className="pt-2">
          {code}
        </Text>
        <Text variant="secondary">
          {t(isExpired ? 'invite.expiredMessage' : 'invite.instructions')}
        </Text>
        <SummaryFacts
          facts={[
            { label: t('role'), value: roleText },
            { label: t('invite.validUntil'), value: expiryText },
          ]}
        />
      </SummaryCard>
      {isEmailSent === true && <Notice tone="success" message={t('invite.emailSent', { email })} />}
      {isEmailSent === false && (
        <Notice tone="warning" message={t('invite.emailFailed', { email })} />
      )}
      <RemoveMembershipAction membership={invite} onRemoved={navigation.goBack} />
    </Screen>
  );
}
