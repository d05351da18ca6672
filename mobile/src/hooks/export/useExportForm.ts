import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExportQuery } from '@/api/modules/exports.api';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useApi, useCompany, useCompanyRecords, useToday } from '@/hooks/data';
import { useShareDownload } from '@/hooks/files/useShareDownload';
import { useLanguage } from '@/i18n/useLanguage';
import { ExportForm, getDateRange } from '@/lib/export/exportForm';
import { createFormResolver } from '@/lib/forms/formRules';

export function useExportForm() {
  const { t } = useTranslation('export');
  const language = useLanguage();
  const api = useApi();
  const company = useCompany();
  const { units } = useCompanyRecords();
  const today = useToday();
  const shareDownload = useShareDownload();
  const form = useForm<ExportForm>({
    defaultValues: { ...new ExportForm() },
    resolver: createFormResolver(ExportForm),
  });

  const submission = useFormSubmit(form, (values) => {
    const { content, format } = values;
    // A unit that was deleted meanwhile shows as "All units".
    const unit = units.get(values.unitId);
    const query: ExportQuery = {
      companyId: company.id,
      language,
      unitId: unit?.id,
      ...getDateRange(values, today),
    };
    const name = `${t(`kind.${content}.title`)} ${today} ${(unit ?? company).name}`;
    return shareDownload(
      content === 'auditPack'
        ? { format: 'zip', name, download: (path) => api.exportAuditPack(query, path) }
        : {
            format,
            name,
            download: (path) => api.exportTable(content, { ...query, format }, path),
          },
    );
  });

  return { form, submission };
}
