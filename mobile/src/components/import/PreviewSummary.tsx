import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind, ImportPreview } from '@/api/types';
import { Notice, Row, RowGroup, SectionLabel, Sheet, Text } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { lacksResultColumn, listIgnoredHeaders } from '@/lib/import/importOptions';

import { CountsCard } from './CountsCard';

const ICONS_BY_GROUP = {
  newUnits: 'business-outline',
  newWorkers: 'people-outline',
  newKits: 'briefcase-outline',
  newFallSystems: 'git-commit-outline',
} as const;

type Group = keyof typeof ICONS_BY_GROUP;

const GROUPS_BY_KIND: Record<ImportKind, Group[]> = {
  items: ['newUnits', 'newWorkers', 'newKits', 'newFallSystems'],
  workers: ['newUnits'],
};

/** The counts, what the import leaves out, and the other records that it creates. */
export function PreviewSummary({ kind, preview }: { kind: ImportKind; preview: ImportPreview }) {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormats();
  const [openGroup, setOpenGroup] = useState<Group | null>(null);
  const groups = GROUPS_BY_KIND[kind].filter((group) => preview[group].count > 0);
  const ignoredHeaders = listIgnoredHeaders(preview);

  return (
    <>
      <CountsCard
        kind={kind}
        counts={preview.counts}
        label={t('import.preview.label')}
        headline={t('import.preview.headline', { count: preview.counts.newCount })}
      />
      {lacksResultColumn(preview) && (
        <Notice
          tone="warning"
          title={t('import.preview.noResultTitle')}
          message={t('import.preview.noResultMessage')}
        />
      )}
      {ignoredHeaders.length > 0 && (
        <Notice message={t('import.preview.ignored', { headers: ignoredHeaders.join(', ') })} />
      )}
      {groups.length > 0 && (
        <>
          <SectionLabel label={t('import.preview.alsoCreated')} />
          <RowGroup>
            {groups.map((group) => (
              <Row
                key={group}
                title={t(`import.preview.${group}`)}
                subtitle={preview[group].names[0]}
                icon={ICONS_BY_GROUP[group]}
                value={formatNumber(preview[group].count)}
                onPress={() => setOpenGroup(group)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {openGroup && (
        <Sheet isOpen title={t(`import.preview.${openGroup}`)} onClose={() => setOpenGroup(null)}>
          <RowGroup>
            {preview[openGroup].names.map((name, index) => (
              <Row key={index} title={name} />
            ))}
          </RowGroup>
          <OmittedCount count={preview[openGroup].count - preview[openGroup].names.length} />
        </Sheet>
      )}
    </>
  );
}

/** Ends a list of which the server sent only the start. */
export function OmittedCount({ count }: { count: number }) {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormats();
  return (
    count > 0 && (
      <Text variant="secondary" className="py-2 text-center">
        {t('import.preview.omitted', { number: formatNumber(count) })}
      </Text>
    )
  );
}
