import type { ReactNode } from 'react';

import type { Worker } from '@/api/types';
import { Avatar, ListRow } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getUnitLabel } from '@/lib/unitTree';

export function WorkerCard({ worker, trailing }: { worker: Worker; trailing?: ReactNode }) {
  const unitName = useCompanyView((view) => getUnitLabel(view.records, worker.unitId));
  return (
    <ListRow
      title={worker.fullName}
      subtitle={joinDetails(worker.employeeCode, unitName)}
      leading={<Avatar name={worker.fullName} variant="strong" />}
      trailing={trailing}
    />
  );
}
