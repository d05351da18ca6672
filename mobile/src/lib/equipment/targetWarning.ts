import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';
import { findServiceLifeEnd, isUsable, type StatusSummary } from '@/lib/status';
import type { Target } from '@/lib/targets';

import { getTargetShortLabel } from './targetDisplay';

interface TargetWarning {
  title: string;
  message: string;
  /** The related record at fault. */
  cause?: Target;
}

/** Says why `target` must not be used and what to do about it; undefined when it may be used. */
export function getTargetWarning(
  t: TFunction<'items'>,
  formats: Formats,
  target: Target,
  { status, cause }: StatusSummary,
): TargetWarning | undefined {
  if (status === undefined || isUsable(status)) return undefined;
  if (status === 'retired')
    return { title: t('warning.retiredTitle'), message: t('warning.retired') };

  const title = t('warning.title');
  const serviceLifeEnd =
    target.targetType === 'item' && findServiceLifeEnd(target.record, formats.today);
  if (serviceLifeEnd) return { title, message: t(`warning.${serviceLifeEnd}`) };
  if (cause) {
    const isRetired = cause.targetType === 'fallSystem' && cause.record.retiredOn !== null;
    const message = t(`warning.cause.${target.targetType}.${status}`, {
      name: getTargetShortLabel(cause),
    });
    return { title, cause, message: isRetired ? t('warning.systemRetired') : message };
  }
  return { title, message: t(`warning.${status}`) };
}
