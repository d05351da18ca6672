import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { DocumentRows } from '@/components/equipment/DocumentRows';
import { HolderRow } from '@/components/equipment/HolderRow';
import { Row } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';

/** The item's documents, and who or what it belongs to. */
export function ItemLinks({ item }: { item: Item }) {
  const { t } = useTranslation(['items', 'catalog']);
  const records = useCompanyRecords();
  const openTarget = useOpenTarget();
  const holder = records.workers.get(item.holderWorkerId);
  const kit = records.kits.get(item.kitId);
  const system = records.fallSystems.get(item.systemId);
  return (
    <DocumentRows documents={item.documents}>
      {holder && <HolderRow holder={holder} />}
      {kit && (
        <Row
          icon="briefcase-outline"
          title={kit.name}
          value={t('catalog:targetType.kit')}
          onPress={() => openTarget('kit', kit.id)}
        />
      )}
      {system && (
        <Row
          icon="git-commit-outline"
          title={system.name}
          value={t('catalog:targetType.fallSystem')}
          onPress={() => openTarget('fallSystem', system.id)}
        />
      )}
    </DocumentRows>
  );
}
