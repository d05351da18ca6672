import { useState } from 'react';

/**
 * The record as it was when its form first saw it. A sync must neither replace what is being typed
 * nor change the version that the edit is based on.
 */
export function useEditedRecord<Record>(currentRecord: Record | undefined): Record | undefined {
  const [record, setRecord] = useState(currentRecord);
  if (!record && currentRecord) setRecord(currentRecord);
  return record;
}
