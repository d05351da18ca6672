import { useState } from 'react';

import { useCompanyView } from '@/hooks/data';
import type { CompanyRecords } from '@/lib/companyRecords';

/**
 * The record as it was when its form first saw it. A sync must neither replace what is being typed
 * nor change the version that the edit is based on.
 */
export function useEditedRecord<Record>(
  findRecord: (records: CompanyRecords) => Record | undefined,
): Record | undefined {
  const [record, setRecord] = useState<Record>();
  const records = useCompanyView((view) => (record ? undefined : view.records));
  const foundRecord = records && findRecord(records);
  if (foundRecord) setRecord(foundRecord);
  return record ?? foundRecord;
}
