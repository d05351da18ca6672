import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import type { StatusChipProps } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useFormats } from '@/i18n/useFormats';
import { isInviteExpired } from '@/lib/members/memberships';

export function useInviteState(invite: Membership) {
  const { t } = useTranslation('members');
  const { clock } = useDeviceAdapters();
  const { formatDate, getInstantDate } = useFormats();
  const isExpired = isInviteExpired(invite, clock.now());
  const chip: StatusChipProps = isExpired
    ? { label: t('invite.expired'), icon: 'hourglass', tone: 'warning' }
    : { label: t('invite.open'), icon: 'mail-outline', tone: 'neutral' };
  const { inviteExpiresAt } = invite;
  const expiryText = inviteExpiresAt ? formatDate(getInstantDate(inviteExpiresAt), 'medium') : '';
  return { isExpired, chip, expiryText };
}
