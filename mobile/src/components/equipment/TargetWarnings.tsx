import { useTranslation } from 'react-i18next';

import { UnsignedFaultNotice } from '@/components/inspection/UnsignedFaultNotice';
import { Notice } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useFormats } from '@/i18n/useFormats';
import { getTargetWarning } from '@/lib/equipment/targetWarning';
import { summarizeTargetStatus } from '@/lib/status';
import type { Target } from '@/lib/targets';

import { OpenDefectList } from './OpenDefectList';

/** Why the record must not be used, and its open defects. Renders nothing for a usable record. */
export function TargetWarnings({ target }: { target: Target }) {
  const { t } = useTranslation('items');
  const formats = useFormats();
  const records = useCompanyRecords();
  const statusWindow = useStatusWindow();
  const openTarget = useOpenTarget();
  const summary = summarizeTargetStatus(records, target, statusWindow);
  const warning = getTargetWarning(t, formats, target, summary);
  if (!warning) return <UnsignedFaultNotice recordId={target.record.id} />;
  const { title, message, cause } = warning;
  return (
    <>
      <Notice
        tone="danger"
        icon="hand-left"
        title={title}
        message={message}
        onPress={cause && (() => openTarget(cause.targetType, cause.record.id))}
      />
      {target.targetType !== 'kit' && <OpenDefectList defects={target.record.openDefects} />}
    </>
  );
}
