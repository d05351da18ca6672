import type { TFunction } from 'i18next';

import type { Inspection, InspectionResult } from '@/api/types';
import { i18n } from '@/i18n';

/** The key of the result that stands for a fall system marked unfit. It is not a checklist point. */
export const OVERALL_CONDITION_KEY = 'overallCondition';

/** The last line of the note of an inspection that is unfit for `failedPoints`. */
export function describeFailedPoints(
  t: TFunction<'inspection'>,
  failedPoints: readonly Pick<InspectionResult, 'text' | 'note'>[],
): string {
  return failedPoints
    .map(({ text, note }) => note?.trim() || t('reason.failedPoint', { text }))
    .join('; ');
}

/** The note of `inspection` without what its points already say, to show beside those points. */
export function getRemarks({ note, results, snapshot }: Inspection): string {
  const failedPoints = results.filter(
    ({ key, outcome }) => outcome === 'fail' && key !== OVERALL_CONDITION_KEY,
  );
  if (!note || failedPoints.length === 0) return note ?? '';
  const reason = describeFailedPoints(
    i18n.getFixedT(snapshot.language, 'inspection'),
    failedPoints,
  );
  if (note === reason) return '';
  const reasonSuffix = `\n${reason}`;
  return note.endsWith(reasonSuffix) ? note.slice(0, -reasonSuffix.length) : note;
}
