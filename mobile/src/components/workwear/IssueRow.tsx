import { useTranslation } from 'react-i18next';

import type { WorkwearIssue } from '@/api/types';
import { Icon, ListRow, Thumbnail, type StatusChipProps } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getGarmentLabel, getOutstandingQuantity } from '@/lib/workwear';

const STATE_APPEARANCE: Record<WorkwearIssue['state'], Omit<StatusChipProps, 'label'>> = {
  issued: { icon: 'person', tone: 'success' },
  returned: { icon: 'arrow-undo', tone: 'neutral' },
  dismissed: { icon: 'trash', tone: 'neutral' },
};

/** `onPress` applies while the worker still has a garment of `issue`. */
export function IssueRow({ issue, onPress }: { issue: WorkwearIssue; onPress: () => void }) {
  const { t } = useTranslation('workwear');
  const { formatDate } = useFormats();
  const { state, quantity, returnedQuantity, dismissedQuantity, returnedOn } = issue;
  const isOpen = state === 'issued';
  const isPartial = (count: number) => count > 0 && count < quantity;
  const stateLabel = isOpen
    ? t('history.held', { count: getOutstandingQuantity(issue) })
    : t(`history.state.${state}`);
  return (
    <ListRow
      title={getGarmentLabel(issue)}
      subtitle={t('history.issuedOn', { count: quantity, date: formatDate(issue.issuedOn) })}
      leading={<Thumbnail pictogram="garment" />}
      status={{ label: stateLabel, ...STATE_APPEARANCE[state] }}
      statusDetail={joinDetails(
        returnedOn && formatDate(returnedOn),
        isPartial(returnedQuantity) && t('history.returned', { count: returnedQuantity }),
        isPartial(dismissedQuantity) && t('history.dismissed', { count: dismissedQuantity }),
      )}
      trailing={isOpen && <Icon name="chevron-forward" size={18} />}
      onPress={isOpen ? onPress : undefined}
    />
  );
}
