import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

const INITIAL_ROW_COUNT = 8;
const ROWS_PER_STEP = 20;

interface IncrementalRowsProps<T> {
  values: readonly T[];
  renderRows: (visibleValues: readonly T[]) => ReactNode;
}

/** Keeps a section of a scroll view short: the first rows, and a button for more. */
export function IncrementalRows<T>({ values, renderRows }: IncrementalRowsProps<T>) {
  const { t } = useTranslation('organization');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = values.length - visibleCount;
  return (
    <>
      {renderRows(values.slice(0, visibleCount))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('showMore', { count: Math.min(hiddenCount, ROWS_PER_STEP) })}
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_STEP)}
        />
      )}
    </>
  );
}
