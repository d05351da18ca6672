import type { Role } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { resources } from '@/i18n';
import {
  canAssignEquipment,
  canEditChecklists,
  canManageMembers,
  canReadCompliance,
  canReadWorkwear,
} from '@/lib/permissions';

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
  {
    key: 'work',
    links: [
      { route: 'BatchSetup', icon: 'checkmark-done-outline' },
      { route: 'Handover', icon: 'document-text-outline', isAllowed: canAssignEquipment },
      { route: 'Workwear', icon: 'shirt-outline', isAllowed: canReadWorkwear },
      { route: 'Recalls', icon: 'megaphone-outline' },
    ],
  },
  {
    key: 'company',
    links: [
      { route: 'Compliance', icon: 'shield-checkmark-outline', isAllowed: canReadCompliance },
      { route: 'Organization', icon: 'git-network-outline' },
      { route: 'Workers', icon: 'people-outline' },
      { route: 'Members', icon: 'key-outline', isAllowed: canManageMembers },
      { route: 'Checklists', icon: 'list-outline', isAllowed: canEditChecklists },
      { route: 'RuleSet', icon: 'library-outline' },
      { route: 'Activity', icon: 'pulse-outline' },
      { route: 'Import', icon: 'document-attach-outline' },
      { route: 'Export', icon: 'share-outline' },
    ],
  },
  {
    key: 'app',
    links: [
      { route: 'Sync', icon: 'sync-outline' },
      { route: 'Settings', icon: 'settings-outline' },
      { route: 'Help', icon: 'help-circle-outline' },
    ],
  },
];

/** Returns the sections with the links that `role` has. */
export function listMoreSections(role: Role): MoreSection[] {
  return SECTIONS.map(({ key, links }) => ({
    key,
    links: links.filter(({ isAllowed }) => isAllowed?.(role) ?? true),
  }));
}
