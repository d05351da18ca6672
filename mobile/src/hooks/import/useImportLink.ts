import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/api/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The label and handler of a control that starts an import. */
export function useImportLink(kind: ImportKind) {
  const { t } = useTranslation('transfer');
  const navigation = useRootNavigation();
  return { label: t('import.link.action'), onPress: () => navigation.navigate('Import', { kind }) };
}
