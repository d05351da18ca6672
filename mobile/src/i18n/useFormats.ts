import { createContext, useContext } from 'react';

import type { Formats } from './formats';

export const FormatsContext = createContext<Formats | null>(null);

/** Returns date and number formats for the app's language and the active company's time zone. */
export function useFormats(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) throw new Error('useFormats requires an enclosing FormatsContext');
  return formats;
}
