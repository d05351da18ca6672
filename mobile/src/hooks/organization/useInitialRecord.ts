import { useState } from 'react';

/**
 * Returns the first defined value of `currentRecord`. A sync must neither replace what is being
 * typed in a form nor change the version that the edit is based on.
 */
export function useInitialRecord<T extends object>(currentRecord: T | undefined): T | undefined {
  const [record, setRecord] = useState(currentRecord);
  if (!record && currentRecord) setRecord(currentRecord);
  return record;
}
