import type { IconName } from '@/components/ui';
import type { FindingKind } from '@/lib/compliance/findings';

export const FINDING_APPEARANCE: Record<
  FindingKind,
  { icon: IconName; tone: 'danger' | 'warning' | 'neutral' }
> = {
  unsafeHeld: { icon: 'hand-left-outline', tone: 'danger' },
  expired: { icon: 'hourglass-outline', tone: 'danger' },
  neverInspected: { icon: 'eye-off-outline', tone: 'warning' },
  longInterval: { icon: 'calendar-outline', tone: 'warning' },
  qualification: { icon: 'ribbon-outline', tone: 'warning' },
  noManual: { icon: 'document-outline', tone: 'neutral' },
  noTag: { icon: 'nfc', tone: 'neutral' },
};
