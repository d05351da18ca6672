import type { Kit, KitCreatePayload } from '@/api/types';

import { OptionalText, RequiredChoice, RequiredText, toOptionalText } from '../forms/formRules';

/** The kit form's values and rules. */
export class KitForm {
  @RequiredText(120)
  name = '';

  @OptionalText(60)
  code = '';

  @RequiredChoice()
  unitId: string | null = null;

  tagUid: string | null = null;

  photoRef: string | null = null;
}

/** Fills the form from a stored kit, or from what is already known about a new one. */
export function toKitFormValues(source: Partial<Kit>): KitForm {
  return {
    name: source.name ?? '',
    code: source.code ?? '',
    unitId: source.unitId ?? null,
    tagUid: source.tagUid ?? null,
    photoRef: source.photoRef ?? null,
  };
}

/** The values must have passed validation. The tag has its own mutation, and is left out. */
export function toKitPayload({ name, code, unitId, photoRef }: KitForm): KitCreatePayload {
  if (unitId === null) throw new Error('unitId must not be null');
  return { name: name.trim(), code: toOptionalText(code), unitId, photoRef };
}
