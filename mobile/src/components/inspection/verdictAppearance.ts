import type { Verdict } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/tokens';

export type VerdictState = Verdict | 'unfinished' | 'void';

export const VERDICT_APPEARANCES: Record<VerdictState, { icon: IconName; tone: Tone }> = {
  fit: { icon: 'checkmark-circle', tone: 'success' },
  unfit: { icon: 'close-circle', tone: 'danger' },
  unfinished: { icon: 'ellipsis-horizontal-circle', tone: 'warning' },
  void: { icon: 'remove-circle', tone: 'neutral' },
};
