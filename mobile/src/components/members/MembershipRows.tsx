import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { Avatar, Icon, ListRow, Thumbnail } from '@/components/ui';
import { useUser } from '@/hooks/data';
import { useInviteState } from '@/hooks/members/useInviteState';
import { useRoleText } from '@/hooks/members/useRoleText';
import { getMemberName } from '@/lib/members/memberships';

interface MembershipRowProps {
  membership: Membership;
  onPress: () => void;
}

const CHEVRON = <Icon name="chevron-forward" size={18} />;

export function MemberRow({ membership, onPress }: MembershipRowProps) {
  const { t } = useTranslation('members');
  const isOwn = useUser().id === membership.userId;
  const name = getMemberName(membership);
  return (
    <ListRow
      title={isOwn ? t('you', { name }) : name}
      subtitle={useRoleText(membership)}
      leading={<Avatar name={name} variant={isOwn ? 'strong' : 'muted'} />}
      trailing={CHEVRON}
      onPress={onPress}
    />
  );
}

export function InviteRow({ membership, onPress }: MembershipRowProps) {
  const { t } = useTranslation('members');
  const { isExpired, chip, expiryText } = useInviteState(membership);
  return (
    <ListRow
      title={getMemberName(membership)}
      subtitle={useRoleText(membership)}
      leading={<Thumbnail icon="key-outline" size={48} />}
      status={chip}
      statusDetail={isExpired ? undefined : t('invite.until', { date: expiryText })}
      trailing={CHEVRON}
      onPress={onPress}
    />
  );
}
