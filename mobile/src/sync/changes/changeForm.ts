import type { Mutation } from '@/api/types';
import { toOptionalText } from '@/lib/forms/formRules';

import type { FieldValues } from './changeFields';

const REQUIRED_TEXT_FIELDS = [
  'name',
  'fullName',
  'manufacturer',
  'model',
  'serial',
  'garmentType',
  'size',
] as const;
const OPTIONAL_TEXT_FIELDS = [
  'code',
  'employeeCode',
  'batchNumber',
  'manufacturerContact',
  'address',
  'locationNote',
  'note',
  'notes',
] as const;
const REQUIRED_DATE_FIELDS = ['manufacturedOn', 'installedOn'] as const;
const OPTIONAL_DATE_FIELDS = [
  'purchasedOn',
  'firstUseOn',
  'priorInspectedOn',
  'expiresOn',
] as const;

type TextFieldName = (typeof REQUIRED_TEXT_FIELDS | typeof OPTIONAL_TEXT_FIELDS)[number];
type DateFieldName = (typeof REQUIRED_DATE_FIELDS | typeof OPTIONAL_DATE_FIELDS)[number];

/** The form that corrects a rejected change. It has a value only for the fields of that change. */
export type ChangeForm = Record<TextFieldName, string> &
  Record<DateFieldName | 'unitId' | 'parentId' | 'workerId', string | null>;

export type EditableField = { isOptional: boolean } & (
  | { kind: 'text'; name: TextFieldName }
  | { kind: 'date'; name: DateFieldName }
  | { kind: 'unit'; name: 'unitId' | 'parentId' }
  | { kind: 'worker'; name: 'workerId' }
);

const EDITABLE_FIELDS: readonly EditableField[] = [
  ...REQUIRED_TEXT_FIELDS.map((name) => ({ kind: 'text', name, isOptional: false }) as const),
  { kind: 'unit', name: 'unitId', isOptional: false },
  { kind: 'unit', name: 'parentId', isOptional: true },
  { kind: 'worker', name: 'workerId', isOptional: false },
  ...REQUIRED_DATE_FIELDS.map((name) => ({ kind: 'date', name, isOptional: false }) as const),
  ...OPTIONAL_DATE_FIELDS.map((name) => ({ kind: 'date', name, isOptional: true }) as const),
  ...OPTIONAL_TEXT_FIELDS.map((name) => ({ kind: 'text', name, isOptional: true }) as const),
];

/** What was signed is never altered, so it has no editable field. */
export function listEditableFields({ payload }: Mutation): EditableField[] {
  if ('signatureRef' in payload) return [];
  return EDITABLE_FIELDS.filter(({ name }) => name in payload);
}

export function toChangeFormValues(mutation: Mutation): Partial<ChangeForm> {
  const payload: FieldValues = { ...mutation.payload };
  return Object.fromEntries(
    listEditableFields(mutation).map(({ kind, name }) => [
      name,
      payload[name] ?? (kind === 'text' ? '' : null),
    ]),
  );
}

function toPayloadValue(field: EditableField, values: ChangeForm): string | null {
  if (field.kind !== 'text') return values[field.name];
  const text = values[field.name];
  return field.isOptional ? toOptionalText(text) : text.trim();
}

/** The reducers validate the result when it replaces the payload. */
export function toEditedPayload(mutation: Mutation, values: ChangeForm): Mutation['payload'] {
  const edits = listEditableFields(mutation).map((field) => [
    field.name,
    toPayloadValue(field, values),
  ]);
  return { ...mutation.payload, ...Object.fromEntries(edits) };
}
