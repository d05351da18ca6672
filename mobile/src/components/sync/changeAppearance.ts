import type { Mutation } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import type { ChangeState } from '@/sync/changes/waitingChanges';

export const STATE_APPEARANCES: Record<ChangeState, { icon: IconName; tone: Tone }> = {
  conflict: { icon: 'git-compare', tone: 'danger' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  blocked: { icon: 'pause-circle', tone: 'warning' },
  pending: { icon: 'time', tone: 'neutral' },
};

/** The first pattern that matches the mutation's type applies. */
const TYPE_ICONS: readonly [RegExp, IconName][] = [
  [/\.delete$/, 'trash-outline'],
  [/^inspection/, 'clipboard-outline'],
  [/^workwear/, 'shirt-outline'],
  [/^tag\./, 'nfc'],
  [/^recall\./, 'megaphone-outline'],
  [/^handover\.|\.(assign|return)$/, 'person-outline'],
  [/\.quarantine$/, 'ban-outline'],
  [/\.retire$/, 'archive-outline'],
  [/\.service$/, 'construct-outline'],
  [/\.create$/, 'add-circle-outline'],
];

export function getChangeIcon({ type }: Mutation): IconName {
  return TYPE_ICONS.find(([pattern]) => pattern.test(type))?.[1] ?? 'create-outline';
}
