import { useSessionActions } from '@/hooks/data';
import { useLanguage } from '@/i18n/useLanguage';

/** Returns a function that emails a sign-in code in the language that the app shows. */
export function useRequestCode(): (email: string) => Promise<void> {
  const language = useLanguage();
  const { requestCode } = useSessionActions();
  return (email) => requestCode(email, language);
}
