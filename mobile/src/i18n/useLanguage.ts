import { useTranslation } from 'react-i18next';

import { resolveLanguage, type Language } from './index';

export function useLanguage(): Language {
  return resolveLanguage([useTranslation().i18n.language]);
}
