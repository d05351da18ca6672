import type { IconName } from '@/components/ui';
import type { HelpTopic } from '@/help/topics';

export type SymbolProps = { icon: IconName } | { pictogram: string };

export const TOPIC_SYMBOLS: Record<HelpTopic, SymbolProps> = {
  account: { icon: 'key-outline' },
  organization: { icon: 'git-network-outline' },
  tags: { icon: 'pricetag-outline' },
  scan: { icon: 'nfc' },
  items: { pictogram: 'fullBodyHarness' },
  bulk: { icon: 'copy-outline' },
  kits: { pictogram: 'kit' },
  systems: { pictogram: 'horizontalLifeline' },
  inspection: { icon: 'clipboard-outline' },
  batch: { icon: 'checkmark-done-outline' },
  deadlines: { icon: 'calendar-outline' },
  safety: { icon: 'ban-outline' },
  workers: { icon: 'people-outline' },
  workwear: { pictogram: 'garment' },
  handover: { icon: 'document-text-outline' },
  sync: { icon: 'sync-outline' },
  compliance: { icon: 'shield-checkmark-outline' },
  export: { icon: 'share-outline' },
  import: { icon: 'grid-outline' },
};
