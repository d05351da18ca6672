import type { EventKind, HistoryEvent } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/tokens';

const EVENT_ICONS: Record<EventKind, IconName> = {
  created: 'add',
  edited: 'create-outline',
  tagged: 'nfc',
  assigned: 'person',
  returned: 'return-down-back',
  inspected: 'clipboard-outline',
  retired: 'archive-outline',
  movedKit: 'briefcase-outline',
  deleted: 'trash-outline',
  quarantined: 'ban',
  serviced: 'construct-outline',
  voided: 'arrow-undo-outline',
  issued: 'shirt-outline',
  dismissed: 'remove-circle-outline',
};

/** Only an event that decides whether equipment may be used has a colour. */
export function getEventAppearance(event: HistoryEvent): { marker: IconName; tone: Tone } {
  const { kind, inspection } = event;
  if (kind === 'inspected' && inspection && !inspection.isVoid) {
    return inspection.verdict === 'fit'
      ? { marker: 'checkmark', tone: 'success' }
      : { marker: 'close', tone: 'danger' };
  }
  return { marker: EVENT_ICONS[kind], tone: kind === 'quarantined' ? 'danger' : 'neutral' };
}
