import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { HELP_GROUPS } from '@/help/topics';

/** A sketched button takes its label from the real button's translation, so the two stay equal. */
export const NAMESPACES = [
  'assignment',
  'auth',
  'batch',
  'bulk',
  'compliance',
  'deadlines',
  'export',
  'handover',
  'inspection',
  'items',
  'kits',
  'members',
  'organization',
  'safety',
  'scan',
  'sync',
  'systems',
  'transfer',
  'workers',
  'workwear',
] as const;

type HelpGroup = (typeof HELP_GROUPS)[number];

/** The illustrations of each topic of the help group `Key`. */
export type GroupIllustrations<Key extends HelpGroup['key']> = Record<
  Extract<HelpGroup, { key: Key }>['topics'][number],
  (t: TFunction<typeof NAMESPACES>) => ReactNode[]
>;
