import { useTranslation } from 'react-i18next';

import { useSessionActions } from '@/hooks/data';
import { resolveLanguage } from '@/i18n';

/** Returns a function that emails a sign-in code in the language that the app shows. */
export function useRequestCode(): (email: string) => Promise<void> {
  const { i18n } = useTranslation();
  const { requestCode } = useSessionActions();
  return (email) => requestCode(email, resolveLanguage([i18n.language]));
}
