import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { ClassConstructor } from 'class-transformer';
import { registerDecorator } from 'class-validator';
import type { FieldValues, Resolver } from 'react-hook-form';

import type { FieldErrorCode } from '@/api/types';
import type { CalendarDate } from '@/lib/calendarDate';
import { isBlank } from '@/lib/text';

/** What a rule reads: the form's values, and the `today` that was given to `createFormResolver`. */
type RuleInput<Form> = Form & { today?: CalendarDate };

/** Decorates a form property. `getError` returns a translation key, or undefined when the value is valid. */
export function Rule<Form, Value = unknown>(
  getError: (value: Value, form: RuleInput<Form>) => string | undefined,
) {
  return (prototype: object, propertyName: string): void =>
    registerDecorator({
      target: prototype.constructor,
      propertyName,
      validator: {
        validate: (value, input) => !getError(value, input?.object as RuleInput<Form>),
        defaultMessage: (input) => getError(input?.value, input?.object as RuleInput<Form>) ?? '',
      },
    });
}

/** Turns the result of a check of `fieldRules` into the translation key that `Rule` expects. */
export function toFieldError(code: FieldErrorCode | undefined): string | undefined {
  return code && `errors:field.${code}`;
}

function checkLength(text: string, maxLength: number): FieldErrorCode | undefined {
  // The API counts code points, not UTF-16 units.
  return Array.from(text.trim()).length > maxLength ? 'tooLong' : undefined;
}

export function RequiredText(maxLength: number) {
  return Rule((text: string) =>
    toFieldError(isBlank(text) ? 'required' : checkLength(text, maxLength)),
  );
}

export function OptionalText(maxLength: number) {
  return Rule((text: string) => toFieldError(checkLength(text, maxLength)));
}

/** For a select, whose value is null while nothing is chosen. */
export function RequiredChoice() {
  return Rule((value) => toFieldError(value === null ? 'required' : undefined));
}

/** Validates against the decorators of `formClass`, and passes the values on unchanged. */
export function createFormResolver<Form extends FieldValues>(
  formClass: ClassConstructor<Form>,
  today?: CalendarDate,
): Resolver<Form> {
  const validate = classValidatorResolver(formClass, {}, { raw: true });
  return async (values, context, options) => {
    const { errors } = await validate({ ...values, today }, context, options);
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}

/** The API stores a blank optional text as null. */
export function toOptionalText(text: string): string | null {
  return text.trim() || null;
}
