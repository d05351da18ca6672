import { useTranslation } from 'react-i18next';

import { Icon, ListRow, Thumbnail } from '@/components/ui';
import { useSignedInSession } from '@/hooks/data';
import { useChangeTextContext } from '@/hooks/sync/useChangeTextContext';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { describeChange } from '@/sync/changes/changeText';
import type { WaitingChange } from '@/sync/changes/waitingChanges';

import { getChangeIcon, STATE_APPEARANCES } from './changeAppearance';

interface ChangeRowProps {
  change: WaitingChange;
  /** Omitted on the change's own screen. */
  onPress?: () => void;
}

export function ChangeRow({ change: { entry, state }, onPress }: ChangeRowProps) {
  const { t } = useTranslation('sync');
  const context = useChangeTextContext(entry.companyId);
  const isOtherCompany = useSignedInSession().companyId !== entry.companyId;
  const { title, subject, summary } = describeChange(context, entry);
  return (
    <ListRow
      title={joinDetails(title, summary)}
      subtitle={subject}
      leading={<Thumbnail icon={getChangeIcon(entry.mutation)} size={48} />}
      status={{ label: t(`state.${state}`), ...STATE_APPEARANCES[state] }}
      statusDetail={joinDetails(
        isOtherCompany && entry.companyName,
        context.formats.formatRecentInstant(entry.mutation.occurredAt),
      )}
      trailing={onPress && <Icon name="chevron-forward" size={18} />}
      onPress={onPress}
    />
  );
}
