import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { suggestExpiresOn, type ItemForm } from '@/lib/items/itemForm';

/** Keeps the expiry date at the end of the service life, unless the user has chosen another date. */
export function useSuggestedExpiry({ getValues, setValue, subscribe }: UseFormReturn<ItemForm>) {
  useEffect(() => {
    let previousSuggestion = suggestExpiresOn(getValues());
    return subscribe({
      name: ['manufacturedOn', 'serviceLifeYears'],
      formState: { values: true },
      callback: ({ values }) => {
        const suggestion = suggestExpiresOn(values);
        if (!suggestion || suggestion === previousSuggestion) return;
        const isUserChoice = values.expiresOn !== null && values.expiresOn !== previousSuggestion;
        previousSuggestion = suggestion;
        if (!isUserChoice)
          setValue('expiresOn', suggestion, { shouldDirty: true, shouldValidate: true });
      },
    });
  }, [getValues, setValue, subscribe]);
}
