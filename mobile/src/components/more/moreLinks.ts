import type { Role } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { resources } from '@/i18n';
import { canManageMembers } from '@/lib/permissions';

type MoreTexts = typeof resources.en.home.more;

interface MoreLink {
  /** A route without required parameters, whose texts are at `home:more.<route>`. */
  route: Exclude<keyof MoreTexts, 'sections'>;
  icon: IconName;
  /** Omitted for a link that every role has. */
  isAllowed?: (role: Role) => boolean;
}

interface MoreSection {
  key: keyof MoreTexts['sections'];
  links: MoreLink[];
}

const SECTIONS: readonly MoreSection[] = [
  { key: 'work', links: [] },
  {
    key: 'company',
    links: [{ route: 'Members', icon: 'key-outline', isAllowed: canManageMembers }],
  },
  { key: 'app', links: [{ route: 'Settings', icon: 'settings-outline' }] },
];

/** Returns the sections in which `role` has a link. */
export function listMoreSections(role: Role): MoreSection[] {
  return SECTIONS.map(({ key, links }) => ({
    key,
    links: links.filter(({ isAllowed }) => isAllowed?.(role) ?? true),
  })).filter(({ links }) => links.length > 0);
}
