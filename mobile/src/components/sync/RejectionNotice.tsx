import { useTranslation } from 'react-i18next';

import type { ServerFailure } from '@/api/ApiError';
import { Notice } from '@/components/ui';
import { useChangeTextContext } from '@/hooks/sync/useChangeTextContext';
import { getRefusalMessage } from '@/lib/refusal';
import { getFieldLabel } from '@/sync/changes/changeFields';

interface RejectionNoticeProps {
  companyId: string;
  failure: ServerFailure;
}

/** Why the server refused a change, with one line for each field at fault. */
export function RejectionNotice({ companyId, failure }: RejectionNoticeProps) {
  const { t } = useTranslation('errors');
  const context = useChangeTextContext(companyId);
  // Every other code names its field in its own message.
  const fields = failure.code === 'validationFailed' ? failure.fields : undefined;
  const fieldLines = Object.entries(fields ?? {}).map(
    ([name, code]) => `${getFieldLabel(context, name) || name}: ${t(`field.${code}`)}`,
  );
  return (
    <Notice
      tone="danger"
      title={context.t('rejected.title')}
      message={[getRefusalMessage(t, failure), ...fieldLines].join('\n')}
    />
  );
}
