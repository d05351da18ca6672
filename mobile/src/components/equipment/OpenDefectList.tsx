import { useTranslation } from 'react-i18next';

import type { Defect } from '@/api/types';
import { Row, RowGroup } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { groupDefects } from '@/lib/defectGroups';

export function OpenDefectList({ defects }: { defects: readonly Defect[] }) {
  const { t } = useTranslation('catalog');
  const { formatShortDate, getInstantDate } = useFormats();
  if (defects.length === 0) return null;
  return (
    <RowGroup>
      {groupDefects(defects).map(({ defect: { id, kind, note, at } }) => (
        <Row
          key={id}
          icon="ban"
          isDestructive
          title={t(`defectKind.${kind}`)}
          subtitle={note ?? undefined}
          value={formatShortDate(getInstantDate(at))}
        />
      ))}
    </RowGroup>
  );
}
