import { useTranslation } from 'react-i18next';

import { useCompanyViews } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { createCompanyRecords } from '@/lib/companyRecords';
import type { ChangeTextContext } from '@/sync/changes/changeFields';

const NO_RECORDS = createCompanyRecords({});

/** Works for any company, also for one that the user no longer belongs to. */
export function useChangeTextContext(companyId: string): ChangeTextContext {
  const { t } = useTranslation(['sync', 'history']);
  const { t: translateHistory } = useTranslation(['history', 'catalog']);
  const { t: translateCatalog } = useTranslation('catalog');
  const formats = useFormats();
  const view = useCompanyViews().find((candidate) => candidate.companyId === companyId);
  return { t, translateHistory, translateCatalog, formats, records: view?.records ?? NO_RECORDS };
}
