import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { Button, IconButton, Notice, SectionLabel } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useRemovePart } from '@/hooks/equipment/useRemovePart';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { listParts, PARENT_NAMESPACES, type ParentTarget } from '@/lib/equipment/parts';
import { getTargetShortLabel, joinDetails } from '@/lib/equipment/targetDisplay';

import { TargetRow } from './TargetRow';

/** The rows are not virtualized, so a long list grows by this many on request. */
const PAGE_SIZE = 20;

/** A kit's members or a system's components, worst first, with a mode for removing them. */
export function PartSection({ parent }: { parent: ParentTarget }) {
  const { t } = useTranslation([PARENT_NAMESPACES[parent.targetType], 'common']);
  const parts = listParts(useCompanyRecords(), parent, useStatusWindow());
  const removePart = useRemovePart(parent);
  const [isEditing, setIsEditing] = useState(false);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  if (isEditing && parts.length === 0) setIsEditing(false);

  function renderPart(record: Item) {
    const target = { targetType: 'item', record } as const;
    return (
      <TargetRow
        key={record.id}
        target={target}
        subtitle={record.serial}
        onPress={isEditing ? null : undefined}
        trailing={
          isEditing && (
            <IconButton
              icon="remove-circle-outline"
              accessibilityLabel={t('parts.remove.label', { name: getTargetShortLabel(target) })}
              onPress={() => removePart(record)}
            />
          )
        }
      />
    );
  }

  if (parts.length === 0) {
    return (
      <>
        <SectionLabel label={t('parts.title')} />
        <Notice title={t('parts.emptyTitle')} message={t('parts.emptyMessage')} />
      </>
    );
  }

  return (
    <>
      <SectionLabel
        label={joinDetails(t('parts.title'), String(parts.length))}
        action={{
          label: t(isEditing ? 'common:actions.done' : 'common:actions.edit'),
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      {parts.slice(0, rowLimit).map(renderPart)}
      {parts.length > rowLimit && (
        <Button
          variant="plain"
          label={t('parts.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
