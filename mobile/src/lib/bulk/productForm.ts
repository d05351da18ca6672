import type { Resolver } from 'react-hook-form';

import type { CalendarDate } from '@/lib/calendarDate';
import { createFormResolver } from '@/lib/forms/formRules';
import { ItemForm } from '@/lib/items/itemForm';

/** Validates the item form except for the serial, which each item of a bulk registration gets later. */
export function createProductResolver(today: CalendarDate): Resolver<ItemForm> {
  const validateItem = createFormResolver(ItemForm, today);
  return async (values, context, options) => {
    const result = await validateItem(values, context, options);
    const { serial: _serialError, ...errors } = result.errors;
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}
