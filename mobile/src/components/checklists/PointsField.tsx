import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChecklistPoint } from '@/api/types';
import { Button, Field, RowGroup, Text } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import {
  buildPoint,
  MAX_POINT_COUNT,
  movePoint,
  putPoint,
  type ChecklistForm,
} from '@/lib/checklistForm';
import { getPointText } from '@/lib/checklists';

import { PointRow } from './PointRow';
import { PointSheet } from './PointSheet';

interface PointsFieldProps {
  control: Control<ChecklistForm>;
  category: string;
}

export function PointsField({ control, category }: PointsFieldProps) {
  const { t } = useTranslation('compliance');
  const { t: translateCatalog } = useTranslation('catalog');
  const { uuidGenerator } = useDeviceAdapters();
  const { field, fieldState } = useController({ control, name: 'points' });
  const { value: points, onChange } = field;
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const editedPoint = points.find(({ key }) => key === editedKey);
  const isFull = points.length >= MAX_POINT_COUNT;

  function finishEdit(changedPoints: ChecklistPoint[]): void {
    onChange(changedPoints);
    setEditedKey(null);
  }

  return (
    <>
      <Field
        label={t('checklists.pointCount', { count: points.length })}
        hint={isFull ? t('editor.full', { limit: MAX_POINT_COUNT }) : undefined}
        error={fieldState.error?.message}
      >
        <Text variant="caption">{t('editor.pointsHint')}</Text>
        {points.length > 0 && (
          <RowGroup>
            {points.map((point, index) => (
              <PointRow
                key={point.key}
                index={index}
                text={getPointText(translateCatalog, category, point)}
                isLast={index === points.length - 1}
                onEdit={() => setEditedKey(point.key)}
                onMove={(toIndex) => onChange(movePoint(points, index, toIndex))}
              />
            ))}
          </RowGroup>
        )}
      </Field>
      <Button
        variant="secondary"
        icon="add"
        label={t('editor.addPoint')}
        disabled={isFull}
        onPress={() => setEditedKey(uuidGenerator.createUuid())}
      />
      {editedKey !== null && (
        <PointSheet
          text={editedPoint && getPointText(translateCatalog, category, editedPoint)}
          onSubmit={(text) =>
            finishEdit(putPoint(points, buildPoint(translateCatalog, category, editedKey, text)))
          }
          onRemove={() => finishEdit(points.filter(({ key }) => key !== editedKey))}
          onClose={() => setEditedKey(null)}
        />
      )}
    </>
  );
}
