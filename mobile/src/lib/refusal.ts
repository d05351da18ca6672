import type { TFunction } from 'i18next';

import type {
  ErrorCode,
  FieldErrorCode,
  FieldErrors,
  PushErrorDetail,
  UnitContents,
} from '@/api/types';

import { getTargetLabel, type Target } from './targets';

/** Why a mutation cannot be applied, in the same shape whether the phone or the server found it. */
export type Refusal = Pick<
  PushErrorDetail,
  'code' | 'fields' | 'relatedRecord' | 'unitContents' | 'availableQuantity'
>;

/** The result of each field's rule; undefined where the field is valid. */
export type FieldChecks = Record<string, FieldErrorCode | undefined>;

export function toFieldRefusal(checks: FieldChecks): Refusal | undefined {
  const fields: FieldErrors = {};
  for (const [field, code] of Object.entries(checks)) {
    if (code) fields[field] = code;
  }
  return Object.keys(fields).length > 0 ? { code: 'validationFailed', fields } : undefined;
}

/** A refusal whose message names `target`. */
export function refuseTarget(code: ErrorCode, target: Target): Refusal {
  return {
    code,
    relatedRecord: {
      targetType: target.targetType,
      id: target.record.id,
      label: getTargetLabel(target),
    },
  };
}

const UNIT_CONTENT_KEYS: readonly (keyof UnitContents)[] = [
  'unitCount',
  'workerCount',
  'itemCount',
  'kitCount',
  'fallSystemCount',
  'managerCount',
];

function describeUnitContents(t: TFunction<'errors'>, contents: UnitContents): string {
  return UNIT_CONTENT_KEYS.filter((key) => contents[key] > 0)
    .map((key) => t(`unitContents.${key}`, { count: contents[key] }))
    .join(', ');
}

/** Returns the user's message, naming the related record or quantity when the refusal has one. */
export function getRefusalMessage(t: TFunction<'errors'>, refusal: Refusal): string {
  const { code, relatedRecord, unitContents, availableQuantity } = refusal;
  // A newer server may send a code that this release has no message for.
  const message = t(code, { defaultValue: t('unknown') });
  if (unitContents)
    return t('detailed.unitNotEmpty', { contents: describeUnitContents(t, unitContents) });
  if (code === 'insufficientStock' && availableQuantity !== undefined) {
    const stockMessage = t('detailed.insufficientStock', { count: availableQuantity });
    return relatedRecord ? `${relatedRecord.label}: ${stockMessage}` : stockMessage;
  }
  return relatedRecord
    ? t(`detailed.${code}`, { label: relatedRecord.label, defaultValue: message })
    : message;
}
